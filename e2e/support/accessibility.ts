import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

export async function expectNoAxeViolations(page: Page): Promise<void> {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const findings = violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.html.slice(0, 200)}\n${node.failureSummary}`),
  );
  expect(findings).toEqual([]);
}

interface FontScaleLimit {
  fontFamily: string;
  fontSize: number;
  maxScale: number;
}

/** Doubles font size and line height, or applies a matching entry of `limits`. Not idempotent. */
export async function doubleTextSize(page: Page, limits: FontScaleLimit[] = []): Promise<void> {
  await page.evaluate(scaleLimits => {
    const elements = [...document.body.querySelectorAll<HTMLElement>('*')];
    const fonts = elements.map(element => {
      const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontFamily, fontSize, lineHeight };
    });
    for (const { element, fontFamily, fontSize, lineHeight } of fonts) {
      const scale =
        scaleLimits.find(
          limit => limit.fontFamily === fontFamily && `${limit.fontSize}px` === fontSize,
        )?.maxScale ?? 2;
      element.style.fontSize = `calc(${fontSize} * ${scale})`;
      element.style.lineHeight =
        lineHeight === 'normal' ? lineHeight : `calc(${lineHeight} * ${scale})`;
    }
  }, limits);
}

/** Fails on text that an ancestor cuts off and that no scrolling can bring into view. */
export async function expectNothingClipped(page: Page): Promise<void> {
  const clippedTexts = await page.evaluate(() => {
    const TOLERANCE = 2;
    const AXES = [
      { overflow: 'overflowX', start: 'left', end: 'right' },
      { overflow: 'overflowY', start: 'top', end: 'bottom' },
    ] as const;
    const MIN_SCROLL_VIEWPORT_SIZE = 48;

    function isClipped(element: Element, rect: DOMRect, axis: (typeof AXES)[number]): boolean {
      const overflow = getComputedStyle(element)[axis.overflow];
      const bounds = element.getBoundingClientRect();
      if (overflow === 'auto' || overflow === 'scroll') {
        const isTooSmall = bounds[axis.end] - bounds[axis.start] < MIN_SCROLL_VIEWPORT_SIZE;
        return isTooSmall || isClipped(element.parentElement!, bounds, axis);
      }
      const exceedsBounds =
        rect[axis.start] < bounds[axis.start] - TOLERANCE ||
        rect[axis.end] > bounds[axis.end] + TOLERANCE;
      if (!element.parentElement) {
        // The page itself may scroll vertically, but not horizontally.
        return axis.start === 'left' && exceedsBounds;
      }
      return (
        (overflow !== 'visible' && exceedsBounds) || isClipped(element.parentElement, rect, axis)
      );
    }

    // Measured by word: the trailing space of a wrapped line overflows its box invisibly.
    function hasClippedWord(node: Node): boolean {
      return [...node.textContent!.matchAll(/\S+/g)].some(({ 0: word, index }) => {
        const range = document.createRange();
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        const rect = range.getBoundingClientRect();
        return AXES.some(axis => isClipped(node.parentElement!, rect, axis));
      });
    }

    const texts: string[] = [];
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    for (let node = walker.nextNode(); node; node = walker.nextNode()) {
      const parent = node.parentElement!;
      // Text for screen readers only is clipped to one pixel on purpose.
      const isVisible = parent.checkVisibility() && parent.getBoundingClientRect().width > 1;
      if (isVisible && hasClippedWord(node)) {
        texts.push(node.textContent!.trim().slice(0, 80));
      }
    }
    return texts;
  });
  expect(clippedTexts).toEqual([]);
}

import type { Page } from '@playwright/test';

import { MAX_FONT_SCALES, typography, type TextVariant } from '../../src/components/theme/tokens';
import { doubleTextSize } from '../support/accessibility';
import { saveScreenshot } from '../support/screenshots';
import { SMALL_PHONE_VIEWPORT } from '../support/viewports';
import { test } from './fixtures';
import { APP_STATES, openState } from './states';

const MAX_EXPANDED_HEIGHT = 3000;

// The limits that a phone applies. The clipping tests double all text instead, as the worst case.
const FONT_SCALE_LIMITS = Object.entries(MAX_FONT_SCALES).map(([variant, maxScale]) => ({
  ...typography[variant as TextVariant],
  maxScale,
}));

/** Makes the viewport tall enough to show the screen without scrolling. */
async function expandViewport(page: Page): Promise<void> {
  const hiddenHeight = await page.evaluate(() =>
    Math.max(
      0,
      ...[...document.querySelectorAll('div')]
        .filter(
          div => !div.closest('[aria-hidden="true"]') && getComputedStyle(div).overflowY === 'auto',
        )
        .map(div => div.scrollHeight - div.clientHeight),
    ),
  );
  const { width, height } = page.viewportSize()!;
  await page.setViewportSize({
    width,
    height: Math.min(height + hiddenHeight, MAX_EXPANDED_HEIGHT),
  });
}

test.describe('English', () => {
  test.use({ deviceScaleFactor: 2 });

  for (const [name, state] of Object.entries(APP_STATES)) {
    test(`${name} in light and dark`, async ({ app, page }) => {
      await openState(app, state, { hasSystemBars: true });
      await saveScreenshot(page, `light/${name}`);
      await page.emulateMedia({ colorScheme: 'dark' });
      await saveScreenshot(page, `dark/${name}`);
      await page.emulateMedia({ colorScheme: 'light' });
      await expandViewport(page);
      await saveScreenshot(page, `full-length/${name}`);
    });
  }
});

test.describe('German', () => {
  test.use({ locale: 'de-DE', viewport: SMALL_PHONE_VIEWPORT });

  for (const [name, state] of Object.entries(APP_STATES)) {
    test(`${name} on a small phone`, async ({ app, page }) => {
      await openState(app, state);
      await expandViewport(page);
      await saveScreenshot(page, `german-small/${name}`);
    });

    test(`${name} with large text`, async ({ app, page }) => {
      await openState(app, state, { fontScale: 2 });
      await doubleTextSize(page, FONT_SCALE_LIMITS);
      await expandViewport(page);
      await saveScreenshot(page, `german-large-text/${name}`);
    });
  }
});

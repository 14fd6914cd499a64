import type { Page } from '@playwright/test';

import { doubleTextSize } from '../support/accessibility';
import { saveScreenshot } from '../support/screenshots';
import { test } from './fixtures';
import { APP_STATES, showState } from './states';

const MAX_EXPANDED_HEIGHT = 3000;

/** Makes the viewport tall enough to show the screen without scrolling. */
async function expandViewport(page: Page): Promise<void> {
  const hiddenHeight = await page.evaluate(() =>
    Math.max(
      0,
      ...[...document.querySelectorAll('div')]
        .filter(div => div.checkVisibility() && getComputedStyle(div).overflowY === 'auto')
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
      await showState(app, state, { hasSystemBars: true });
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
  test.use({ locale: 'de-DE', viewport: { width: 320, height: 568 } });

  for (const [name, state] of Object.entries(APP_STATES)) {
    test(`${name} on a small phone and with large text`, async ({ app, page }) => {
      await showState(app, state);
      await expandViewport(page);
      await saveScreenshot(page, `german-small/${name}`);
      await doubleTextSize(page);
      await expandViewport(page);
      await saveScreenshot(page, `german-large-text/${name}`);
    });
  }
});

import type { Page } from '@playwright/test';

/** Writes build/screenshots/<name>.png. `name` may contain directories. */
export async function saveScreenshot(page: Page, name: string): Promise<void> {
  await page.evaluate(() => document.fonts.ready);
  await page.screenshot({ path: `build/screenshots/${name}.png`, fullPage: true });
}

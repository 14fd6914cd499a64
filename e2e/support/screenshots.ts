import type { Page } from '@playwright/test';

const OUTPUT_DIRECTORY = 'build/screenshots';

/** `name` has no extension, and may contain directories. */
export async function saveScreenshot(page: Page, name: string): Promise<void> {
  await page.evaluate(() => document.fonts.ready);
  await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}.png`, fullPage: true });
}

export async function savePdf(page: Page, name: string): Promise<void> {
  await page.pdf({ path: `${OUTPUT_DIRECTORY}/${name}.pdf`, preferCSSPageSize: true });
}

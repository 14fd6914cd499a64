import { test } from '@playwright/test';

import { SERVER_URL } from '../support/environment';
import { savePdf, saveScreenshot } from '../support/screenshots';
import { DESKTOP_VIEWPORT, PHONE_VIEWPORT } from '../support/viewports';
import { openState, PAGE_STATES, VARIANTS } from './states';

const PRINTABLE_STATES = ['invitation', 'overview', 'team-report', 'research-aggregate'];

for (const variant of VARIANTS) {
  test.describe(variant.name, () => {
    test.use({ ...variant.options, baseURL: SERVER_URL, viewport: DESKTOP_VIEWPORT });

    for (const state of PAGE_STATES) {
      test(state.name, async ({ page }) => {
        const name = `reports/${variant.name}/${state.name}`;
        await openState(page, state);
        await page.mouse.move(0, 0);
        await saveScreenshot(page, name);
        if (PRINTABLE_STATES.includes(state.name)) {
          await savePdf(page, name);
        }

        await page.setViewportSize(PHONE_VIEWPORT);
        await saveScreenshot(page, `${name}-phone`);
      });
    }
  });
}

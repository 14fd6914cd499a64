import { test } from '@playwright/test';

import {
  doubleTextSize,
  expectNoAxeViolations,
  expectNothingClipped,
} from '../support/accessibility';
import { SERVER_URL } from '../support/environment';
import { DESKTOP_VIEWPORT, openState, PAGE_STATES, VARIANTS } from './states';

const SMALL_PHONE_VIEWPORT = { width: 320, height: 568 };

for (const variant of VARIANTS) {
  test.describe(variant.name, () => {
    test.use({ ...variant.options, baseURL: SERVER_URL, viewport: DESKTOP_VIEWPORT });

    for (const state of PAGE_STATES) {
      test(`${state.name} is accessible`, async ({ page }) => {
        await openState(page, state);
        await expectNoAxeViolations(page);

        await page.setViewportSize(SMALL_PHONE_VIEWPORT);
        await expectNothingClipped(page);

        await doubleTextSize(page);
        await expectNothingClipped(page);
      });
    }
  });
}

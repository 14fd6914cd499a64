import { test } from '@playwright/test';

import {
  doubleTextSize,
  expectNoAxeViolations,
  expectNothingClipped,
} from '../support/accessibility';
import { SERVER_URL } from '../support/environment';
import { DESKTOP_VIEWPORT, SMALL_PHONE_VIEWPORT } from '../support/viewports';
import { openState, PAGE_STATES, VARIANTS } from './states';

for (const variant of VARIANTS) {
  test.describe(variant.name, () => {
    test.use({ ...variant.options, baseURL: SERVER_URL, viewport: DESKTOP_VIEWPORT });

    for (const state of PAGE_STATES) {
      test(`${state.name} has no axe violation`, async ({ page }) => {
        await openState(page, state);

        await expectNoAxeViolations(page);
      });

      test(`${state.name} clips no text on a small phone at 100% or 200%`, async ({ page }) => {
        await openState(page, state);

        await page.setViewportSize(SMALL_PHONE_VIEWPORT);
        await expectNothingClipped(page);

        await doubleTextSize(page);
        await expectNothingClipped(page);
      });
    }
  });
}

import {
  doubleTextSize,
  expectNoAxeViolations,
  expectNothingClipped,
} from '../support/accessibility';
import { SMALL_PHONE_VIEWPORT } from '../support/viewports';
import { test } from './fixtures';
import { APP_STATES, openState } from './states';

for (const [name, state] of Object.entries(APP_STATES)) {
  test(`${name} has no axe violation in light or dark`, async ({ app, page }) => {
    await openState(app, state);
    await expectNoAxeViolations(page);

    await page.emulateMedia({ colorScheme: 'dark' });
    await expectNoAxeViolations(page);
  });
}

test.describe('in German at 320 × 568', () => {
  test.use({ locale: 'de-DE', viewport: SMALL_PHONE_VIEWPORT });

  for (const [name, state] of Object.entries(APP_STATES)) {
    test(`${name} clips no text`, async ({ app, page }) => {
      await openState(app, state);

      await expectNothingClipped(page);
    });

    test(`${name} clips no text at 200%`, async ({ app, page }) => {
      await openState(app, state, { fontScale: 2 });

      await doubleTextSize(page);

      await expectNothingClipped(page);
    });
  }
});

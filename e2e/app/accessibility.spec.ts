import {
  doubleTextSize,
  expectNoAxeViolations,
  expectNothingClipped,
} from '../support/accessibility';
import { test } from './fixtures';
import { APP_STATES, showState } from './states';

for (const [name, state] of Object.entries(APP_STATES)) {
  test(`${name} has no axe violation in light or dark`, async ({ app, page }) => {
    await showState(app, state);
    await expectNoAxeViolations(page);

    await page.emulateMedia({ colorScheme: 'dark' });
    await expectNoAxeViolations(page);
  });
}

test.describe('in German at 320 × 568', () => {
  test.use({ locale: 'de-DE', viewport: { width: 320, height: 568 } });

  for (const [name, state] of Object.entries(APP_STATES)) {
    test(`${name} clips no text`, async ({ app, page }) => {
      await showState(app, state);

      await expectNothingClipped(page);
    });

    test(`${name} clips no text at 200%`, async ({ app, page }) => {
      await showState(app, state, { fontScale: 2 });

      await doubleTextSize(page);

      await expectNothingClipped(page);
    });
  }
});

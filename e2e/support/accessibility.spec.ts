import { expect, test } from '@playwright/test';

import { expectNothingClipped } from './accessibility';

test('the clipping check finds a word that its container cuts off', async ({ page }) => {
  await page.setContent('<div style="width: 40px; overflow: hidden">Entwicklungsfeld</div>');

  await expect(expectNothingClipped(page)).rejects.toThrow('Entwicklungsfeld');
});

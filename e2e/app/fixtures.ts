import { test as baseTest } from '@playwright/test';

import { AppPage } from './AppPage';

export const test = baseTest.extend<{ app: AppPage }>({
  app: async ({ page, locale }, provide) => {
    await provide(await AppPage.create(page, locale?.startsWith('de') ? 'de' : 'en'));
  },
});

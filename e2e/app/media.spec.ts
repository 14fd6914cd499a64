import { expect } from '@playwright/test';

import { startStubServer, type StubServer } from '../../dev/stubServer/stubServer';
import { getById, type Clip } from '../../src/utils/content';
import type { AppPage } from './AppPage';
import { test } from './fixtures';

const FAILURE_MESSAGE = 'Media needs a connection; text content is available.';

function getPositionSeconds({ page }: AppPage): Promise<number> {
  return page.locator('video').evaluate((video: HTMLVideoElement) => video.currentTime);
}

test.beforeEach(({ app }) => app.launch('completed'));

for (const clipId of ['evening_breathing', 'shoulder_stretch']) {
  test(`${clipId} plays from the Django server`, async ({ app }) => {
    await app.openMeasure(clipId);

    await app.press('Play');

    await expect.poll(() => getPositionSeconds(app)).toBeGreaterThan(0.5);
  });

  test(`${clipId} continues to play after a seek to its midpoint`, async ({ app, page }) => {
    const clip = getById(app.content.measures, clipId) as Clip;
    await app.openMeasure(clipId);
    await app.press('Play');
    await expect.poll(() => getPositionSeconds(app)).toBeGreaterThan(0.5);

    await page.getByRole('slider').click();

    await expect
      .poll(() => getPositionSeconds(app))
      .toBeGreaterThan(clip.durationSeconds / 2 + 0.5);
  });
}

test.describe('against the stub server', () => {
  const stubTest = test.extend<{ stub: StubServer }>({
    stub: async ({ app, page }, provide) => {
      const stub = await startStubServer();
      await page.route('**/media/*', route =>
        route.continue({ url: stub.url + new URL(route.request().url()).pathname }),
      );
      await app.openMeasure('evening_breathing');
      await provide(stub);
      await stub.close();
    },
  });

  for (const mode of ['notFound', 'dropConnection', 'hang'] as const) {
    stubTest(`mode ${mode} shows the connection message`, async ({ app, stub }) => {
      stub.setMediaMode(mode);

      await app.press('Play');

      await expect(app.findByText(FAILURE_MESSAGE)).toBeVisible({ timeout: 30_000 });
      expect(stub.requests).not.toEqual([]);
    });
  }

  stubTest('a slow response shows buffering', async ({ app, stub }) => {
    stub.setMediaMode('slow');

    await app.press('Play');

    await expect(app.findByText('Loading…')).toBeVisible();
  });

  stubTest('a retry plays once the server responds again', async ({ app, stub }) => {
    stub.setMediaMode('notFound');
    await app.press('Play');
    await app.findByText(FAILURE_MESSAGE).waitFor();
    stub.setMediaMode('normal');

    await app.press('Try again');

    await expect.poll(() => getPositionSeconds(app)).toBeGreaterThan(0);
  });
});

test('playing offline shows the connection message and the cues as text', async ({
  app,
  context,
}) => {
  await app.openMeasure('evening_breathing');
  await context.setOffline(true);

  await app.press('Play');

  await expect(app.findByText(FAILURE_MESSAGE)).toBeVisible();
  await expect(app.findByRole('Read instead', 'heading')).toBeVisible();
});

import { expect } from '@playwright/test';

import demo from '../../dev/server/demo.json';
import { PREVIEW_URL } from '../support/environment';
import { SMALL_PHONE_VIEWPORT } from '../support/viewports';
import { test } from './fixtures';

test('the Django server accepts both targets, with lowercase codes and trailing spaces', async ({
  app,
  page,
}) => {
  const statusCodes: number[] = [];
  await app.launch('completed');
  page.on('response', response => {
    if (response.url().endsWith('/submissions')) {
      statusCodes.push(response.status());
    }
  });
  await app.openShare();
  await app.consentToResearch();
  await app.consentToCompany(
    `${demo.organizationCode.toLowerCase()} `,
    `${demo.teamCode.toLowerCase()} `,
  );

  await app.sendSubmissions();

  await expect(page.getByText('Sent', { exact: true })).toHaveCount(2);
  expect(statusCodes).toEqual([201, 201]);
});

test('the Django server rejects an unknown code', async ({ app }) => {
  await app.launch('completed');
  await app.openShare();
  await app.consentToCompany(demo.organizationCode, 'nonsense');

  await app.sendSubmissions();

  await expect(app.findByText('Code not recognised')).toBeVisible();
});

for (const [teamCode, expectedError] of [
  ['', 'Enter the team code.'],
  ['nonsense', 'Code not recognised'],
] as const) {
  test(`a small phone scrolls to the error "${expectedError}"`, async ({ app, page }) => {
    await page.setViewportSize(SMALL_PHONE_VIEWPORT);
    await app.launch('completed');
    await app.openShare();
    await app.consentToCompany(demo.organizationCode, teamCode);

    await app.sendSubmissions();

    await expect(app.findByText(expectedError)).toBeInViewport({ ratio: 1 });
    await expect(page.getByRole('textbox', { name: 'Team code' })).toBeInViewport({ ratio: 1 });
  });
}

test('visiting every screen makes no request (acceptance check 8)', async ({ app, context }) => {
  const urls: string[] = [];
  context.on('request', request => urls.push(request.url()));
  await app.launch('yearOfHistory');

  await app.openBlock('work_content');
  await app.press('Back to overview');
  await app.press('Start new analysis');
  await app.press('Often', 'radio');
  await app.goBack();
  await app.openTab('Measures');
  for (const measureId of ['plan_your_day', 'workload_talk', 'evening_breathing', 'eye_break']) {
    await app.openMeasure(measureId);
    await app.findByRole('Why it helps', 'heading').waitFor();
    await app.goBack();
    await app.goBack();
  }
  await app.press('Compare');
  await app.goBack();
  await app.openShare();
  await app.consentToResearch();
  await app.consentToCompany(demo.organizationCode, demo.teamCode);
  await app.goBack();
  for (const row of ['Resources and demands', 'The five sides', 'Privacy', 'Past analyses']) {
    await app.openInfoRow(row);
    await app.goBack();
  }
  await app.openInfoRow('Settings');
  await app.press('Licences');
  await app.goBack();
  await app.goBack();
  await app.press('Delete all data');
  await app.page.getByRole('dialog').getByRole('button', { name: 'Delete all data' }).click();
  await app.findByRole('Get started').waitFor();

  // The preview itself loads its page and bundle, which a phone has installed.
  const bundlePrefixes = [`${PREVIEW_URL}/?scenario=`, `${PREVIEW_URL}/assets/`];
  expect(urls.filter(url => !bundlePrefixes.some(prefix => url.startsWith(prefix)))).toEqual([]);
});

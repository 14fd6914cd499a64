import { expect, test } from '@playwright/test';

import demo from '../../dev/server/demo.json';
import { SERVER_URL } from '../support/environment';
import { openInvitationLink, signIn, submitNewPassword, VALID_PASSWORD } from './actions';
import { SUPPRESSED_TEAM_NAME } from './states';

test.use({ baseURL: SERVER_URL });

// This is the only test of these pages that changes the demo data.
test('a coordinator creates the reports of a closed survey and reads one', async ({ page }) => {
  await signIn(page, 'coordinator');
  const closedText = await page.getByRole('heading', { name: /^Survey closed/ }).innerText();

  await page.getByRole('button', { name: 'Create reports' }).click();
  await expect(page.getByRole('status')).toContainText('its submissions are deleted');
  await expect(page.getByRole('row', { name: SUPPRESSED_TEAM_NAME })).toContainText('Fewer than 5');

  await page.getByRole('link', { name: demo.teamName }).click();
  await expect(page.getByText(`${closedText} · 14 submissions`)).toBeVisible();
  await expect(page.getByText('Main focus: High time pressure')).toBeVisible();
  await expect(page.getByText('Compare planned work with the hours')).toBeVisible();

  await page.getByRole('link', { name: 'Surveys' }).click();
  await expect(page.getByRole('heading', { name: 'Earlier surveys' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Create reports' })).toBeHidden();
});

test('an invited user sets a password and is signed in', async ({ page }) => {
  await openInvitationLink(page);

  await submitNewPassword(page, VALID_PASSWORD);

  await expect(page.getByRole('status')).toHaveText('Your password is set.');
  await expect(page.getByRole('button', { name: 'Sign out' })).toBeVisible();
});

test('a report makes no request to another origin', async ({ page }) => {
  const origins = new Set<string>();
  page.on('request', request => origins.add(new URL(request.url()).origin));

  await signIn(page, 'teamReader');
  await page.evaluate(() => document.fonts.ready);

  expect([...origins]).toEqual([SERVER_URL]);
});

test('the chosen language applies to later pages', async ({ page }) => {
  await page.goto('/sign-in/');

  await page.getByRole('button', { name: 'Deutsch' }).click();
  await page.getByRole('link', { name: 'Passwort vergessen?' }).click();

  await expect(page.getByRole('heading', { name: 'Passwort zurücksetzen' })).toBeVisible();
});

test('the Print button opens the print dialog', async ({ page }) => {
  await signIn(page, 'teamReader');
  await page.evaluate(() => {
    window.print = () => document.body.setAttribute('data-printed', '');
  });

  await page.getByRole('button', { name: 'Print' }).click();

  await expect(page.locator('body')).toHaveAttribute('data-printed');
});

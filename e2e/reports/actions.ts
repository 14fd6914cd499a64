import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { Page } from '@playwright/test';

import demo from '../../dev/server/demo.json';
import { SERVER_DATA_DIRECTORY } from '../support/environment';

export type Role = keyof typeof demo.logins;

export const VALID_PASSWORD = 'compass meadow tide';

const MAIL_DIRECTORY = path.join(SERVER_DATA_DIRECTORY, 'mail');

export function createUniqueEmail(): string {
  return `${randomUUID().slice(0, 8)}@example.org`;
}

/** Submits the sign-in form. Its selectors work in both languages. */
export async function submitSignIn(page: Page, email: string, password: string): Promise<void> {
  await page.goto('/sign-in/');
  await page.locator('[name=username]').fill(email);
  await page.locator('[name=password]').fill(password);
  await navigateByClick(page, 'main button');
}

export async function signIn(page: Page, role: Role): Promise<void> {
  const { email, password } = demo.logins[role];
  await submitSignIn(page, email, password);
}

/** Creates a user without a membership in the admin site, then opens the emailed invitation link. */
export async function openInvitationLink(page: Page): Promise<void> {
  const email = createUniqueEmail();
  await signIn(page, 'operator');
  await page.goto('/admin/accounts/user/add/');
  await page.locator('[name=email]').fill(email);
  await navigateByClick(page, '[name=_save]');
  await page.context().clearCookies();
  await page.goto(readFirstLink(email));
}

export async function submitNewPassword(page: Page, password: string): Promise<void> {
  await page.locator('[name=new_password1]').fill(password);
  await page.locator('[name=new_password2]').fill(password);
  await navigateByClick(page, 'main button');
}

function readFirstLink(recipient: string): string {
  const mail = readdirSync(MAIL_DIRECTORY)
    .map(filename => readFileSync(path.join(MAIL_DIRECTORY, filename), 'utf8'))
    .join('\n');
  const link = mail.split(`To: ${recipient}`)[1]?.match(/http:\S+/)?.[0];
  if (!link) {
    throw new Error(`No email to ${recipient} with a link in ${MAIL_DIRECTORY}`);
  }
  return link;
}

/** Clicks the last match of `selector`, and waits for the page that it opens. */
export async function navigateByClick(page: Page, selector: string): Promise<void> {
  await Promise.all([page.waitForEvent('load'), page.locator(selector).last().click()]);
}

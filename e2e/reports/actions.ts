import type { Page } from '@playwright/test';

import demo from '../../dev/server/demo.json';

export type Role = keyof typeof demo.logins;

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

/** Clicks the last match of `selector`, and waits for the page that it opens. */
export async function navigateByClick(page: Page, selector: string): Promise<void> {
  await Promise.all([page.waitForEvent('load'), page.locator(selector).last().click()]);
}

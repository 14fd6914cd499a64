import type { Page } from '@playwright/test';

import demo from '../../dev/server/demo.json';
import {
  createUniqueEmail,
  navigateByClick,
  openInvitationLink,
  signIn,
  submitNewPassword,
  submitSignIn,
  type Role,
} from './actions';

const SIGN_IN_FAILURE_LIMIT = 5;
const SUPPRESSED_TEAM_NAME = 'Legal';

interface PageState {
  name: string;
  role?: Role;
  open: (page: Page) => Promise<unknown>;
}

/** Uses an address of its own, so that a lockout affects no other test. */
async function failSignIn(page: Page, attemptCount: number): Promise<void> {
  const email = createUniqueEmail();
  for (let attempt = 0; attempt < attemptCount; attempt++) {
    await submitSignIn(page, email, 'incorrect');
  }
}

const openTeam = (page: Page, teamName: string) =>
  navigateByClick(page, `a:text-is("${teamName}")`);

/**
 * Every page that a user can reach, which excludes the 500 page. Opening one changes no demo data,
 * so tests can share the server.
 */
export const PAGE_STATES: PageState[] = [
  { name: 'sign-in', open: page => page.goto('/sign-in/') },
  { name: 'sign-in-error', open: page => failSignIn(page, 1) },
  { name: 'lockout', open: page => failSignIn(page, SIGN_IN_FAILURE_LIMIT) },
  { name: 'reset-password', open: page => page.goto('/password/') },
  { name: 'reset-link-sent', open: page => page.goto('/password/sent/') },
  { name: 'reset-link-expired', open: page => page.goto('/password/MQ/expired/') },
  { name: 'set-password', open: openInvitationLink },
  {
    name: 'set-password-error',
    open: async page => {
      await openInvitationLink(page);
      await submitNewPassword(page, '1234');
    },
  },
  {
    name: 'no-access',
    open: async page => {
      await openInvitationLink(page);
      await submitNewPassword(page, 'compass meadow tide');
    },
  },
  {
    name: 'bad-request',
    open: async page => {
      await page.goto('/sign-in/');
      // The server cannot parse a multipart form that has no boundary.
      await page.setExtraHTTPHeaders({ 'Content-Type': 'multipart/form-data' });
      await navigateByClick(page, 'footer button');
    },
  },
  {
    name: 'forbidden',
    role: 'operator',
    open: page => page.goto('/admin/organizations/survey/1/delete/'),
  },
  { name: 'not-found', open: page => page.goto('/missing/') },
  {
    name: 'form-expired',
    open: async page => {
      await page.goto('/sign-in/');
      await page.context().clearCookies();
      await navigateByClick(page, 'footer button');
    },
  },
  { name: 'surveys', role: 'coordinator', open: page => page.goto('/surveys/') },
  { name: 'surveys-empty', role: 'newCoordinator', open: page => page.goto('/surveys/') },
  { name: 'start-survey', role: 'newCoordinator', open: page => page.goto('/surveys/start/') },
  {
    name: 'extend-survey',
    role: 'coordinator',
    open: page => navigateByClick(page, 'a[href$="/extend/"]'),
  },
  {
    name: 'invitation',
    role: 'coordinator',
    open: page => navigateByClick(page, `li:has-text("${demo.teamCode}") a`),
  },
  { name: 'no-reports', role: 'newCoordinator', open: page => page.goto('/reports/') },
  { name: 'overview', role: 'reader', open: page => page.goto('/reports/') },
  { name: 'team-report', role: 'reader', open: page => openTeam(page, demo.teamName) },
  {
    name: 'team-report-first',
    role: 'teamReader',
    open: async page => {
      await page.locator('.menu summary').click();
      await navigateByClick(page, '.menu a');
    },
  },
  { name: 'team-suppressed', role: 'reader', open: page => openTeam(page, SUPPRESSED_TEAM_NAME) },
  { name: 'research', role: 'researcher', open: page => page.goto('/research/') },
  {
    name: 'research-aggregate',
    role: 'researcher',
    open: page => navigateByClick(page, 'main li a:not(.button)'),
  },
];

export const VARIANTS = [
  { name: 'light', options: { colorScheme: 'light', locale: 'en-GB' } },
  { name: 'dark', options: { colorScheme: 'dark', locale: 'en-GB' } },
  { name: 'german', options: { colorScheme: 'light', locale: 'de-DE' } },
] as const;

export const DESKTOP_VIEWPORT = { width: 1280, height: 800 };

export async function openState(page: Page, state: PageState): Promise<void> {
  if (state.role) {
    await signIn(page, state.role);
  }
  await state.open(page);
}

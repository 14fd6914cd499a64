import type { Page } from '@playwright/test';

import demo from '../../dev/server/demo.json';
import {
  createUniqueEmail,
  navigateByClick,
  openInvitationLink,
  signIn,
  submitNewPassword,
  submitSignIn,
  VALID_PASSWORD,
  type Role,
} from './actions';

const SIGN_IN_FAILURE_LIMIT = 5;
export const SUPPRESSED_TEAM_NAME = 'Legal';

interface PageState {
  name: string;
  role?: Role;
  runSteps: (page: Page) => Promise<unknown>;
}

/** Uses a unique email address, so that a lockout affects no other test. */
async function failSignIn(page: Page, attemptCount: number): Promise<void> {
  const email = createUniqueEmail();
  for (let attempt = 0; attempt < attemptCount; attempt++) {
    await submitSignIn(page, email, 'incorrect');
  }
}

function openTeam(page: Page, teamName: string): Promise<void> {
  return navigateByClick(page, `a:text-is("${teamName}")`);
}

/**
 * Every page that a user can reach, which excludes the 500 page. Opening one changes no demo data,
 * so tests can share the server.
 */
export const PAGE_STATES: PageState[] = [
  { name: 'sign-in', runSteps: page => page.goto('/sign-in/') },
  { name: 'sign-in-error', runSteps: page => failSignIn(page, 1) },
  { name: 'lockout', runSteps: page => failSignIn(page, SIGN_IN_FAILURE_LIMIT) },
  { name: 'reset-password', runSteps: page => page.goto('/password/') },
  { name: 'reset-link-sent', runSteps: page => page.goto('/password/sent/') },
  { name: 'reset-link-expired', runSteps: page => page.goto('/password/MQ/expired/') },
  { name: 'set-password', runSteps: openInvitationLink },
  {
    name: 'set-password-error',
    runSteps: async page => {
      await openInvitationLink(page);
      await submitNewPassword(page, '1234');
    },
  },
  {
    name: 'no-access',
    runSteps: async page => {
      await openInvitationLink(page);
      await submitNewPassword(page, VALID_PASSWORD);
    },
  },
  {
    name: 'bad-request',
    runSteps: async page => {
      await page.goto('/sign-in/');
      // The server cannot parse a multipart form that has no boundary.
      await page.setExtraHTTPHeaders({ 'Content-Type': 'multipart/form-data' });
      await navigateByClick(page, 'footer button');
    },
  },
  {
    name: 'forbidden',
    role: 'operator',
    runSteps: page => page.goto('/admin/organizations/survey/1/delete/'),
  },
  { name: 'not-found', runSteps: page => page.goto('/missing/') },
  {
    name: 'form-expired',
    runSteps: async page => {
      await page.goto('/sign-in/');
      await page.context().clearCookies();
      await navigateByClick(page, 'footer button');
    },
  },
  { name: 'surveys', role: 'coordinator', runSteps: page => page.goto('/surveys/') },
  { name: 'surveys-empty', role: 'newCoordinator', runSteps: page => page.goto('/surveys/') },
  { name: 'start-survey', role: 'newCoordinator', runSteps: page => page.goto('/surveys/start/') },
  {
    name: 'extend-survey',
    role: 'coordinator',
    runSteps: page => navigateByClick(page, 'a[href$="/extend/"]'),
  },
  {
    name: 'invitation',
    role: 'coordinator',
    runSteps: page => navigateByClick(page, `li:has-text("${demo.teamCode}") a`),
  },
  { name: 'no-reports', role: 'newCoordinator', runSteps: page => page.goto('/reports/') },
  { name: 'overview', role: 'reader', runSteps: page => page.goto('/reports/') },
  { name: 'team-report', role: 'reader', runSteps: page => openTeam(page, demo.teamName) },
  {
    name: 'team-report-first',
    role: 'teamReader',
    runSteps: async page => {
      await page.locator('.menu summary').click();
      await navigateByClick(page, '.menu a');
    },
  },
  {
    name: 'team-suppressed',
    role: 'reader',
    runSteps: page => openTeam(page, SUPPRESSED_TEAM_NAME),
  },
  { name: 'research', role: 'researcher', runSteps: page => page.goto('/research/') },
  {
    name: 'research-aggregate',
    role: 'researcher',
    runSteps: page => navigateByClick(page, 'main li a:not(.button)'),
  },
];

export const VARIANTS = [
  { name: 'light', options: { colorScheme: 'light', locale: 'en-GB' } },
  { name: 'dark', options: { colorScheme: 'dark', locale: 'en-GB' } },
  { name: 'german', options: { colorScheme: 'light', locale: 'de-DE' } },
] as const;

export async function openState(page: Page, state: PageState): Promise<void> {
  if (state.role) {
    await signIn(page, state.role);
  }
  await state.runSteps(page);
}

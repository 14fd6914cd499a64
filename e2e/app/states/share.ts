import type { Route } from '@playwright/test';

import type { Target } from '../../../src/utils/submission';
import type { AppPage } from '../AppPage';
import type { AppState } from './AppState';

type Reply = 'stored' | 'dropped' | 'unknownCode' | 'rejected' | 'none';

function replyTo(route: Route, reply: Reply): Promise<void> | undefined {
  const { submissionId } = route.request().postDataJSON();
  const replies = {
    stored: () => route.fulfill({ status: 201, json: { submissionId } }),
    unknownCode: () => route.fulfill({ status: 422, json: { error: 'unknown_code' } }),
    rejected: () => route.fulfill({ status: 400, json: { error: 'invalid' } }),
    dropped: () => route.abort(),
    none: () => undefined,
  };
  return replies[reply]();
}

async function consentToCompany(app: AppPage): Promise<void> {
  await app.openShare();
  await app.consentToCompany('K7M2-QX', '4TRW-9HCD');
}

/** Answers in the browser, so that these states leave the shared server's data unchanged. */
async function sendBoth(app: AppPage, replies: Record<Target, Reply>): Promise<void> {
  await app.page.route('**/submissions', route =>
    replyTo(route, replies[route.request().postDataJSON().target as Target]),
  );
  await consentToCompany(app);
  await app.consentToResearch();
  await app.send();
}

function createSentState(research: Reply, company: Reply): AppState {
  return { scenario: 'completed', reach: app => sendBoth(app, { research, company }) };
}

export const SHARE_STATES: Record<string, AppState> = {
  share: { scenario: 'completed', reach: app => app.openShare() },
  'share-company': { scenario: 'completed', reach: consentToCompany },
  'share-all-fields': {
    scenario: 'completed',
    async reach(app) {
      await app.openShare();
      await app.consentToResearch();
      await app.press(app.t('share.preview.show'));
    },
  },
  'share-missing-codes': {
    scenario: 'completed',
    async reach(app) {
      await app.openShare();
      await app.consentToCompany('', '');
      await app.send();
    },
  },
  'share-sending': createSentState('none', 'none'),
  'share-sent': createSentState('stored', 'stored'),
  'share-pending': createSentState('stored', 'dropped'),
  'share-unknown-code': createSentState('stored', 'unknownCode'),
  'share-rejected': createSentState('rejected', 'rejected'),
  'share-offline': {
    scenario: 'completed',
    async reach(app) {
      await app.openShare();
      await app.consentToResearch();
      await app.page.context().setOffline(true);
      await app.send();
    },
  },
  'share-team-code-reserved': {
    scenario: 'yearOfHistory',
    async reach(app) {
      await sendBoth(app, { research: 'stored', company: 'stored' });
      await app.press(app.t('common.done'));
      await app.press(app.t('results.pickLabel', { date: '' }));
      await app.page.getByRole('dialog').getByRole('radio').nth(1).click();
      await app.findText(app.t('results.earlier.title')).waitFor();
      await consentToCompany(app);
      await app.send();
    },
  },
  'results-pending': {
    scenario: 'completed',
    async reach(app) {
      await sendBoth(app, { research: 'stored', company: 'dropped' });
      await app.press(app.t('common.done'));
    },
  },
  'share-no-server': {
    scenario: 'completed',
    async reach(app) {
      await app.setFault('noServer');
      await app.page.reload();
      await app.openShare();
    },
  },
};

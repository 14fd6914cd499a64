import type { Route } from '@playwright/test';

import type { Target } from '../../../src/utils/submission';
import type { AppPage } from '../AppPage';
import type { AppState } from './AppState';

const OUTDATED_AGE_MS = 30 * 24 * 60 * 60 * 1000;

type Reply = 'stored' | 'dropped' | 'unknownCode' | 'rejected' | 'none';

function sendReply(route: Route, reply: Reply): Promise<void> | undefined {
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

/** Intercepts the requests, so that these states leave the shared server's data unchanged. */
async function sendToBothTargets(app: AppPage, replies: Record<Target, Reply>): Promise<void> {
  await app.page.route('**/submissions', route =>
    sendReply(route, replies[route.request().postDataJSON().target as Target]),
  );
  await consentToCompany(app);
  await app.consentToResearch();
  await app.sendSubmissions();
}

function createSubmissionState(research: Reply, company: Reply): AppState {
  return { scenario: 'completed', runSteps: app => sendToBothTargets(app, { research, company }) };
}

export const SHARE_STATES: Record<string, AppState> = {
  share: { scenario: 'completed', runSteps: app => app.openShare() },
  'share-company': { scenario: 'completed', runSteps: consentToCompany },
  'share-earlier': {
    scenario: 'yearOfHistory',
    async runSteps(app) {
      await app.openTab('Results');
      await app.selectAssessment(1);
      await app.findByText(app.t('results.earlier.title')).waitFor();
      await app.openShare();
    },
  },
  'share-outdated': {
    scenario: 'completed',
    async runSteps(app) {
      await app.openTab('Results');
      await app.page.clock.setSystemTime(Date.now() + OUTDATED_AGE_MS);
      await app.openShare();
      await app.findByText(app.t('share.age.outdated')).waitFor();
    },
  },
  'share-all-fields': {
    scenario: 'completed',
    async runSteps(app) {
      await app.openShare();
      await app.consentToResearch();
      await app.press(app.t('share.preview.show'));
    },
  },
  'share-missing-codes': {
    scenario: 'completed',
    async runSteps(app) {
      await app.openShare();
      await app.consentToCompany('', '');
      await app.sendSubmissions();
    },
  },
  'share-sending': createSubmissionState('none', 'none'),
  'share-sent': createSubmissionState('stored', 'stored'),
  'share-pending': createSubmissionState('stored', 'dropped'),
  'share-unknown-code': createSubmissionState('stored', 'unknownCode'),
  'share-rejected': createSubmissionState('rejected', 'rejected'),
  'share-offline': {
    scenario: 'completed',
    async runSteps(app) {
      await app.openShare();
      await app.consentToResearch();
      await app.page.context().setOffline(true);
      await app.sendSubmissions();
    },
  },
  'share-team-code-reserved': {
    scenario: 'yearOfHistory',
    async runSteps(app) {
      await sendToBothTargets(app, { research: 'stored', company: 'stored' });
      await app.press(app.t('common.done'));
      await app.selectAssessment(1);
      await app.findByText(app.t('results.earlier.title')).waitFor();
      await consentToCompany(app);
      await app.sendSubmissions();
    },
  },
  'results-pending': {
    scenario: 'completed',
    async runSteps(app) {
      await sendToBothTargets(app, { research: 'stored', company: 'dropped' });
      await app.press(app.t('common.done'));
    },
  },
  'share-no-server': {
    scenario: 'completed',
    async runSteps(app) {
      await app.reloadWithFault('noServer');
      await app.openShare();
    },
  },
};

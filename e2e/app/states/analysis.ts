import type { Fault } from '../../../dev/browser/faults';
import type { AppPage } from '../AppPage';
import type { AppState } from './AppState';

async function relaunchWithFault(app: AppPage, fault: Fault): Promise<void> {
  await app.setFault(fault);
  await app.page.reload();
}

async function typeUnsavedReflection(app: AppPage): Promise<void> {
  await app.openBlock('work_content');
  await app.page.getByRole('textbox').waitFor();
  await app.setFault('databaseWrite');
  await app.page.getByRole('textbox').fill('Handover');
  await app.press(app.t('common.dismiss'));
}

export const ANALYSIS_STATES: Record<string, AppState> = {
  welcome: {
    scenario: 'freshInstall',
    reach: app => app.press(app.t('jobContext.office'), 'radio'),
  },
  'analysis-not-started': { scenario: 'notStarted' },
  'analysis-in-progress': { scenario: 'halfAnswered' },
  'analysis-answered': { scenario: 'allAnswered' },
  'analysis-completed': { scenario: 'completed' },
  'analysis-discard': {
    scenario: 'halfAnswered',
    reach: app => app.press(app.t('analysis.startNew')),
  },
  'questionnaire-unanswered': {
    scenario: 'notStarted',
    reach: app => app.openBlock('work_content'),
  },
  'questionnaire-answered': {
    scenario: 'halfAnswered',
    async reach(app) {
      await app.openBlock('work_organization');
      await app.press(app.t('questionnaire.options.4'), 'radio');
    },
  },
  'questionnaire-write-failed': {
    scenario: 'halfAnswered',
    async reach(app) {
      await app.openBlock('work_organization');
      await app.setFault('databaseWrite');
      await app.press(app.t('questionnaire.options.4'), 'radio');
    },
  },
  'feedback-development': {
    scenario: 'completed',
    reach: app => app.openBlock('work_organization'),
  },
  'feedback-buffer': { scenario: 'halfAnswered', reach: app => app.openBlock('work_content') },
  'feedback-neutral': { scenario: 'neutralBlock', reach: app => app.openBlock('work_content') },
  'feedback-not-saved': { scenario: 'halfAnswered', reach: typeUnsavedReflection },
  'feedback-leave': {
    scenario: 'halfAnswered',
    async reach(app) {
      await typeUnsavedReflection(app);
      await app.press(app.t('feedback.backToOverview'));
    },
  },
  'failure-database': {
    scenario: 'completed',
    reach: app => relaunchWithFault(app, 'databaseOpen'),
  },
  'failure-newer-schema': {
    scenario: 'completed',
    reach: app => relaunchWithFault(app, 'newerSchema'),
  },
  'failure-screen': {
    scenario: 'completed',
    async reach(app) {
      await app.setFault('databaseRead');
      await app.openBlock('work_content');
    },
  },
};

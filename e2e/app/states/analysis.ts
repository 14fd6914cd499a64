import type { AppPage } from '../AppPage';
import type { AppState } from './AppState';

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
    runSteps: app => app.press(app.t('jobContext.office'), 'radio'),
  },
  'analysis-not-started': { scenario: 'notStarted' },
  'analysis-in-progress': { scenario: 'halfAnswered' },
  'analysis-answered': { scenario: 'allAnswered' },
  'analysis-completed': { scenario: 'completed' },
  'analysis-discard': {
    scenario: 'halfAnswered',
    runSteps: app => app.press(app.t('analysis.startNew')),
  },
  'questionnaire-unanswered': {
    scenario: 'notStarted',
    runSteps: app => app.openBlock('work_content'),
  },
  'questionnaire-answered': {
    scenario: 'halfAnswered',
    async runSteps(app) {
      await app.openBlock('work_organization');
      await app.press(app.t('questionnaire.options.4'), 'radio');
    },
  },
  'questionnaire-write-failed': {
    scenario: 'halfAnswered',
    async runSteps(app) {
      await app.openBlock('work_organization');
      await app.setFault('databaseWrite');
      await app.press(app.t('questionnaire.options.4'), 'radio');
    },
  },
  'feedback-development': {
    scenario: 'completed',
    runSteps: app => app.openBlock('work_organization'),
  },
  'feedback-buffer': { scenario: 'halfAnswered', runSteps: app => app.openBlock('work_content') },
  'feedback-neutral': { scenario: 'neutralBlock', runSteps: app => app.openBlock('work_content') },
  'feedback-not-saved': { scenario: 'halfAnswered', runSteps: typeUnsavedReflection },
  'feedback-leave': {
    scenario: 'halfAnswered',
    async runSteps(app) {
      await typeUnsavedReflection(app);
      await app.press(app.t('feedback.backToOverview'));
    },
  },
  'failure-database': {
    scenario: 'completed',
    runSteps: app => app.reloadWithFault('databaseOpen'),
  },
  'failure-newer-schema': {
    scenario: 'completed',
    runSteps: app => app.reloadWithFault('newerSchema'),
  },
  'failure-screen': {
    scenario: 'completed',
    async runSteps(app) {
      await app.setFault('databaseRead');
      await app.openBlock('work_content');
    },
  },
};

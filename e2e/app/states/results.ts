import type { AppPage } from '../AppPage';
import type { AppState } from './AppState';

function openResults(app: AppPage): Promise<void> {
  return app.openTab('Results');
}

async function openPicker(app: AppPage): Promise<void> {
  await openResults(app);
  await app.openAssessmentPicker();
}

async function openCompare(app: AppPage): Promise<void> {
  await openResults(app);
  await app.press(app.t('compare.title'));
  await app.press(app.t('kind.demand.plural'), 'radio');
}

function openHistory(app: AppPage): Promise<void> {
  return app.openInfoRow(app.t('history.title'));
}

export const RESULTS_STATES: Record<string, AppState> = {
  'results-empty': { scenario: 'notStarted', runSteps: openResults },
  results: { scenario: 'yearOfHistory', runSteps: openResults },
  'results-demands': {
    scenario: 'completed',
    async runSteps(app) {
      await openResults(app);
      await app.press(app.t('kind.demand.plural'), 'radio');
      await app
        .findByRole(app.t('results.allScales'), 'heading')
        .evaluate(heading => heading.scrollIntoView());
    },
  },
  'results-no-development': { scenario: 'noDevelopmentField', runSteps: openResults },
  'results-no-buffer': { scenario: 'noBufferZone', runSteps: openResults },
  'results-all-neutral': { scenario: 'allNeutral', runSteps: openResults },
  'results-picker': { scenario: 'yearOfHistory', runSteps: openPicker },
  'results-earlier': {
    scenario: 'yearOfHistory',
    async runSteps(app) {
      await openResults(app);
      await app.selectAssessment(2);
    },
  },
  'scale-first-result': { scenario: 'completed', runSteps: app => app.openScale('incivility') },
  'scale-trend-2': { scenario: 'twoOnOneDay', runSteps: app => app.openScale('autonomy') },
  'scale-trend-4': { scenario: 'yearOfHistory', runSteps: app => app.openScale('time_pressure') },
  'scale-trend-60': {
    scenario: 'fiveYearsOfHistory',
    runSteps: app => app.openScale('rest_breaks'),
  },
  compare: { scenario: 'yearOfHistory', runSteps: openCompare },
  'compare-same-day': { scenario: 'twoOnOneDay', runSteps: openCompare },
  'compare-picker': {
    scenario: 'fiveYearsOfHistory',
    async runSteps(app) {
      await openCompare(app);
      await app.press(app.t('compare.earlier.label'));
    },
  },
  history: { scenario: 'yearOfHistory', runSteps: openHistory },
  'history-empty': { scenario: 'notStarted', runSteps: openHistory },
  'history-delete': {
    scenario: 'yearOfHistory',
    async runSteps(app) {
      await openHistory(app);
      await app.press(new RegExp(app.t('history.deleteLabel', { date: '.*' })));
    },
  },
};

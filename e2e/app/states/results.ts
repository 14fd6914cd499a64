import type { AppPage } from '../AppPage';
import type { AppState } from './AppState';

function openResults(app: AppPage): Promise<void> {
  return app.openTab('Results');
}

async function openPicker(app: AppPage): Promise<void> {
  await openResults(app);
  await app.press(app.t('results.pickLabel', { date: '' }));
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
  'results-empty': { scenario: 'notStarted', reach: openResults },
  results: { scenario: 'yearOfHistory', reach: openResults },
  'results-demands': {
    scenario: 'completed',
    async reach(app) {
      await openResults(app);
      await app.press(app.t('kind.demand.plural'), 'radio');
      await app.find(app.t('results.allScales'), 'heading').evaluate(h => h.scrollIntoView());
    },
  },
  'results-no-development': { scenario: 'noDevelopmentField', reach: openResults },
  'results-no-buffer': { scenario: 'noBufferZone', reach: openResults },
  'results-all-neutral': { scenario: 'allNeutral', reach: openResults },
  'results-picker': { scenario: 'yearOfHistory', reach: openPicker },
  'results-earlier': {
    scenario: 'yearOfHistory',
    async reach(app) {
      await openPicker(app);
      await app.page.getByRole('dialog').getByRole('radio').nth(2).click();
    },
  },
  'scale-first-result': { scenario: 'completed', reach: app => app.openScale('incivility') },
  'scale-trend-2': { scenario: 'twoOnOneDay', reach: app => app.openScale('autonomy') },
  'scale-trend-4': { scenario: 'yearOfHistory', reach: app => app.openScale('time_pressure') },
  'scale-trend-60': { scenario: 'fiveYearsOfHistory', reach: app => app.openScale('rest_breaks') },
  compare: { scenario: 'yearOfHistory', reach: openCompare },
  'compare-same-day': { scenario: 'twoOnOneDay', reach: openCompare },
  'compare-picker': {
    scenario: 'fiveYearsOfHistory',
    async reach(app) {
      await openCompare(app);
      await app.press(app.t('compare.earlier.label'));
    },
  },
  history: { scenario: 'yearOfHistory', reach: openHistory },
  'history-empty': { scenario: 'notStarted', reach: openHistory },
  'history-delete': {
    scenario: 'yearOfHistory',
    async reach(app) {
      await openHistory(app);
      await app.press(new RegExp(app.t('history.deleteLabel', { date: '.*' })));
    },
  },
};

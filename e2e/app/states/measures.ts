import { getById } from '../../../src/utils/content';
import type { AppPage } from '../AppPage';
import type { AppState } from './AppState';

function openMeasures(app: AppPage): Promise<void> {
  return app.openTab('Measures');
}

async function filterFavorites(app: AppPage): Promise<void> {
  await openMeasures(app);
  await app.press(app.t('measures.favorites'), 'checkbox');
}

async function playClip(app: AppPage, measureId: string): Promise<void> {
  await app.openMeasure(measureId);
  await app.press(app.t('player.forward', { seconds: 15 }));
  await app.press(app.t('player.play'));
}

async function pauseAfterLoading(app: AppPage, measureId: string): Promise<void> {
  await playClip(app, measureId);
  await app.findByText(/^0:1[6-9]$/).waitFor();
  await app.press(new RegExp(`^${app.t('player.pause')}$`));
}

export const MEASURES_STATES: Record<string, AppState> = {
  'measures-empty': { scenario: 'halfAnswered', runSteps: openMeasures },
  measures: { scenario: 'completed', runSteps: openMeasures },
  'measures-in-progress': {
    scenario: 'completed',
    async runSteps(app) {
      await openMeasures(app);
      await app.press(getById(app.content.measures, 'plan_your_day').title);
      await app.page.getByRole('checkbox').first().click();
      await app.goBack();
    },
  },
  'measures-no-development': { scenario: 'noDevelopmentField', runSteps: openMeasures },
  'measures-favorites': { scenario: 'completed', runSteps: filterFavorites },
  'measures-no-favorites': { scenario: 'noBufferZone', runSteps: filterFavorites },
  'measures-no-match': {
    scenario: 'completed',
    async runSteps(app) {
      await filterFavorites(app);
      await app.press(app.t('measureType.guide'), 'radio');
    },
  },
  'measure-guide': { scenario: 'completed', runSteps: app => app.openMeasure('workload_talk') },
  'measure-programme': {
    scenario: 'completed',
    runSteps: app => app.openMeasure('quieter_evenings'),
  },
  'measure-checklist': {
    scenario: 'completed',
    async runSteps(app) {
      await app.openMeasure('plan_your_day');
      await app.page.getByRole('checkbox').nth(0).click();
      await app.page.getByRole('checkbox').nth(1).click();
    },
  },
  'measure-audio-idle': {
    scenario: 'completed',
    runSteps: app => app.openMeasure('evening_breathing'),
  },
  'measure-audio': {
    scenario: 'completed',
    runSteps: app => pauseAfterLoading(app, 'evening_breathing'),
  },
  'measure-video': {
    scenario: 'completed',
    runSteps: app => pauseAfterLoading(app, 'shoulder_stretch'),
  },
  'measure-buffering': {
    scenario: 'completed',
    async runSteps(app) {
      await app.page.route('**/media/*', () => {});
      await playClip(app, 'evening_breathing');
    },
  },
  'measure-ended': {
    scenario: 'completed',
    async runSteps(app) {
      await playClip(app, 'eye_break');
      const slider = app.page.getByRole('slider');
      const { width } = (await slider.boundingBox())!;
      await slider.click({ position: { x: width - 1, y: 20 } });
      await app.findByRole(app.t('player.replay')).waitFor();
    },
  },
  'measure-offline': {
    scenario: 'completed',
    async runSteps(app) {
      await app.page.route('**/media/*', route => route.abort());
      await playClip(app, 'evening_breathing');
      await app.findByText(app.t('player.failed')).waitFor();
    },
  },
  'measure-no-server': {
    scenario: 'completed',
    async runSteps(app) {
      await app.reloadWithFault('noServer');
      await app.openMeasure('evening_breathing');
    },
  },
};

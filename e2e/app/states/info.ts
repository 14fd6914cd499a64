import { getById } from '../../../src/utils/content';
import type { AppPage } from '../AppPage';
import type { AppState } from './AppState';

function createRowState(getRowName: (app: AppPage) => string): AppState {
  return { scenario: 'yearOfHistory', runSteps: app => app.openInfoRow(getRowName(app)) };
}

export const INFO_STATES: Record<string, AppState> = {
  info: { scenario: 'yearOfHistory', runSteps: app => app.openTab('Info') },
  'info-delete-all': createRowState(app => app.t('deleteAll.action')),
  'work-areas': createRowState(app => app.t('workAreas.title')),
  article: createRowState(app => getById(app.content.articles, 'recovery').title),
  'article-help-lines': createRowState(app => getById(app.content.articles, 'getting_help').title),
  privacy: createRowState(app => app.t('privacy.subtitle')),
  settings: createRowState(app => app.t('settings.title')),
  licenses: {
    scenario: 'notStarted',
    async runSteps(app) {
      await app.openInfoRow(app.t('settings.title'));
      await app.press(app.t('licenses.title'));
    },
  },
};

import type { ScenarioName } from '../../../dev/scenarios/scenarios';
import type { AppPage } from '../AppPage';

/** One screen in one state: the data it starts from, and the steps that reach it. */
export interface AppState {
  scenario: ScenarioName;
  reach?(app: AppPage): Promise<unknown>;
}

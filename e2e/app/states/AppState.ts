import type { ScenarioName } from '../../../dev/scenarios/scenarios';
import type { AppPage } from '../AppPage';

/** One screen in one state: its initial data, and the steps to run after launch. */
export interface AppState {
  scenario: ScenarioName;
  runSteps?(app: AppPage): Promise<unknown>;
}

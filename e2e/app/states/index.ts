import type { AppPage } from '../AppPage';
import { ANALYSIS_STATES } from './analysis';
import type { AppState } from './AppState';
import { INFO_STATES } from './info';
import { MEASURES_STATES } from './measures';
import { RESULTS_STATES } from './results';
import { SHARE_STATES } from './share';

/** Every screen and state. Screenshots and the accessibility tests both iterate over it. */
export const APP_STATES: Record<string, AppState> = {
  ...ANALYSIS_STATES,
  ...RESULTS_STATES,
  ...MEASURES_STATES,
  ...SHARE_STATES,
  ...INFO_STATES,
};

export async function openState(
  app: AppPage,
  { scenario, runSteps }: AppState,
  launchOptions?: Parameters<AppPage['launch']>[1],
): Promise<void> {
  await app.launch(scenario, launchOptions);
  await runSteps?.(app);
  await app.page.getByRole('heading').first().waitFor();
  await app.page.evaluate(() => document.fonts.ready);
  await app.waitForAnimations();
}

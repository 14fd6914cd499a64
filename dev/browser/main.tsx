import { createRoot } from 'react-dom/client';

import { App } from '../../src/App';
import { FixedSafeArea } from '../FixedSafeArea';
import { SCENARIOS, type ScenarioName } from '../scenarios/scenarios';
import { installScenario } from './browserDatabase';
import { browserDependencies } from './browserDependencies';
import { PreviewControls } from './PreviewControls';

const appElement = document.getElementById('app')!;
const controlsElement = document.getElementById('controls')!;

const searchParams = new URLSearchParams(location.search);
const scenarioName = searchParams.get('scenario') ?? '';
if (scenarioName in SCENARIOS) {
  await installScenario(scenarioName as ScenarioName);
  // A reload then keeps what the user has changed since.
  searchParams.delete('scenario');
  history.replaceState(null, '', `?${searchParams}`);
}

const isFramed = appElement.clientWidth < innerWidth;
const hasSystemBars = isFramed || searchParams.has('systemBars');

createRoot(appElement).render(
  <FixedSafeArea
    width={appElement.clientWidth}
    height={appElement.clientHeight}
    hasSystemBars={hasSystemBars}
  >
    <App dependencies={browserDependencies} />
  </FixedSafeArea>,
);
createRoot(controlsElement).render(<PreviewControls />);

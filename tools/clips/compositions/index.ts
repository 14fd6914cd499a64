import type { Clip, Composition } from '../clip';
import { composeBoxBreathing } from './boxBreathing';
import { composeCircleOfInfluence } from './circleOfInfluence';
import { composeCoolDown } from './coolDown';
import { composeEveningBreathing } from './eveningBreathing';
import { composeEyeBreak } from './eyeBreak';
import { composeLetItSettle } from './letItSettle';
import { composeRealPause } from './realPause';
import { composeShoulderStretch } from './shoulderStretch';
import { composeSortYourTasks } from './sortYourTasks';
import { composeTenseAndRelease } from './tenseAndRelease';

const COMPOSERS: Record<string, (clip: Clip) => Composition> = {
  let_it_settle: composeLetItSettle,
  real_pause: composeRealPause,
  cool_down: composeCoolDown,
  tense_and_release: composeTenseAndRelease,
  evening_breathing: composeEveningBreathing,
  eye_break: composeEyeBreak,
  sort_your_tasks: composeSortYourTasks,
  box_breathing: composeBoxBreathing,
  shoulder_stretch: composeShoulderStretch,
  circle_of_influence: composeCircleOfInfluence,
};

export function createComposition(clip: Clip): Composition {
  const composeClip = COMPOSERS[clip.id];
  if (!composeClip) {
    throw new Error(`COMPOSERS has no entry for clip ID ${clip.id}`);
  }
  return composeClip(clip);
}

import { addPad, addWind, PROGRESSIONS } from '../audio/ambience';
import { addBreath, addLowBell } from '../audio/signals';
import { type Clip, type Composition, getNamedCues } from '../clip';
import { splitIntoPeriods } from '../intervals';

export function composeEveningBreathing(clip: Clip): Composition {
  const cues = getNamedCues(clip, [
    'intro',
    'inhale',
    'exhale',
    'repeat',
    'belly',
    'thoughts',
    'release',
    'unfinished',
    'anticipation',
    'outro',
  ]);
  const inhaleSeconds = cues.inhale.end - cues.inhale.start;
  const breathing = { start: cues.inhale.start, end: cues.outro.start };
  const breaths = splitIntoPeriods(breathing, cues.exhale.end - cues.inhale.start);
  return {
    addAudio(track) {
      addPad(track, PROGRESSIONS.low, 0.02);
      addWind(track, 0.05);
      addLowBell(track, cues.intro.start + 2);
      breaths.forEach(breath => addBreath(track, breath, inhaleSeconds));
      addLowBell(track, cues.outro.start);
    },
  };
}

import { addPad, addWind, PROGRESSIONS } from '../audio/ambience';
import { addGlide, addLowBell } from '../audio/signals';
import { NOTES } from '../audio/synthesis';
import { type Clip, type Composition, getNamedCues } from '../clip';
import { splitIntoPeriods } from '../intervals';

export function composeCoolDown(clip: Clip): Composition {
  const cues = getNamedCues(clip, [
    'intro',
    'inhale',
    'exhale',
    'repeat',
    'loosen',
    'describe',
    'perspective',
    'need',
    'decide',
  ]);
  const inhaleSeconds = cues.inhale.end - cues.inhale.start;
  const breathing = { start: cues.inhale.start, end: cues.loosen.end };
  const breaths = splitIntoPeriods(breathing, cues.exhale.end - cues.inhale.start);
  return {
    addAudio(track) {
      addPad(track, PROGRESSIONS.low, 0.022);
      addWind(track, 0.07);
      for (const { start, end } of breaths) {
        const secondInhaleStart = start + 0.65 * inhaleSeconds;
        const exhaleStart = start + inhaleSeconds;
        addGlide(track, { start, end: secondInhaleStart - 0.15 }, NOTES.D4, NOTES.Fs4);
        addGlide(track, { start: secondInhaleStart, end: exhaleStart - 0.15 }, NOTES.Fs4, NOTES.A4);
        addGlide(track, { start: exhaleStart, end }, NOTES.A4, NOTES.D4);
      }
      for (const cue of [cues.describe, cues.perspective, cues.need, cues.decide]) {
        addLowBell(track, cue.start);
      }
    },
  };
}

import { addPad, addWind, PROGRESSIONS } from '../audio/ambience';
import { addChime, addGlide, addLowBell, addTick } from '../audio/signals';
import { NOTES } from '../audio/synthesis';
import { type Clip, type Composition, getNamedCues } from '../clip';
import { splitInterval, trimInterval } from '../intervals';

const { D4, A4, D5, Fs5, A5 } = NOTES;

export function composeTenseAndRelease(clip: Clip): Composition {
  const cues = getNamedCues(clip, [
    'intro',
    'explanation',
    'hands',
    'handsRelease',
    'arms',
    'armsRelease',
    'shoulders',
    'shouldersRelease',
    'face',
    'faceRelease',
    'belly',
    'bellyRelease',
    'legs',
    'legsRelease',
    'rest',
    'outro',
  ]);
  const tensionCues = [cues.hands, cues.arms, cues.shoulders, cues.face, cues.belly, cues.legs];
  return {
    addAudio(track) {
      addPad(track, PROGRESSIONS.warm, 0.022);
      addWind(track, 0.06);
      for (const tension of tensionCues) {
        addChime(track, tension.start, [A4, D5, Fs5, A5]);
        splitInterval(trimInterval(tension, 2), 6).forEach(({ start }) =>
          addTick(track, start, A5, 0.03),
        );
        addChime(track, tension.end, [A5, Fs5, D5, A4]);
        addGlide(track, { start: tension.end + 1, end: tension.end + 7 }, A4, D4);
      }
      addLowBell(track, cues.rest.start);
      addLowBell(track, cues.outro.start);
    },
  };
}

import { addPad, addSurf, PROGRESSIONS } from '../audio/ambience';
import { addCueChimes } from '../audio/signals';
import type { Clip, Composition } from '../clip';

export function composeRealPause(clip: Clip): Composition {
  return {
    addAudio(track) {
      addPad(track, PROGRESSIONS.bright, 0.014);
      addSurf(track, 0.19);
      addCueChimes(track, clip);
    },
  };
}

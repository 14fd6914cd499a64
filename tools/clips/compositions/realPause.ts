import { addPad, addSurf, PROGRESSIONS } from '../audio/ambience';
import { addChime } from '../audio/signals';
import type { Clip, Composition } from '../catalog';

export function composeRealPause(clip: Clip): Composition {
  return {
    addAudio(track) {
      addPad(track, PROGRESSIONS.bright, 0.014);
      addSurf(track, 0.19);
      clip.cueStartSeconds.slice(1).forEach(start => addChime(track, start));
    },
  };
}

import { addPad, addSurf, PROGRESSIONS } from '../../audio/ambience';
import { addCueChimes, addTick } from '../../audio/signals';
import { NOTES } from '../../audio/synthesis';
import type { Clip, Composition } from '../../clip';
import { drawScene } from './scene';
import { WORRIES, MOVE_SECONDS, createTimeline } from './timeline';

export function composeCircleOfInfluence(clip: Clip): Composition {
  const timeline = createTimeline(clip);

  return {
    addAudio(track) {
      addPad(track, PROGRESSIONS.warm, 0.02);
      addSurf(track, 0.08);
      addCueChimes(track, clip);
      for (const worry of WORRIES) {
        addTick(track, timeline.getSortingStart(worry) + MOVE_SECONDS, NOTES.Fs5, 0.03);
      }
    },
    drawFrame: time => drawScene(time, timeline),
  };
}

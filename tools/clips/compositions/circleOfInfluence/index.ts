import { addPad, addSurf, PROGRESSIONS } from '../../audio/ambience';
import { addChime, addTick } from '../../audio/signals';
import { NOTES } from '../../audio/synthesis';
import { type Clip, type Composition } from '../../catalog';
import { WORRIES, MOVE_SECONDS, createTimeline } from './timeline';
import { drawScene } from './scene';

export function composeCircleOfInfluence(clip: Clip): Composition {
  const timeline = createTimeline(clip);

  return {
    addAudio(track) {
      addPad(track, PROGRESSIONS.warm, 0.02);
      addSurf(track, 0.08);
      clip.cueStartSeconds.slice(1).forEach(start => addChime(track, start));
      for (const worry of WORRIES) {
        addTick(track, timeline.getSortingStart(worry) + MOVE_SECONDS, NOTES.Fs5, 0.03);
      }
    },
    drawFrame: time => drawScene(time, timeline),
  };
}

import { addPad, addWind, PROGRESSIONS } from '../../audio/ambience';
import { addCueChimes, addTick } from '../../audio/signals';
import { NOTES } from '../../audio/synthesis';
import type { Clip, Composition } from '../../clip';
import { drawScene } from './scene';
import { TASKS, MOVE_SECONDS, createTimeline } from './timeline';

export function composeSortYourTasks(clip: Clip): Composition {
  const timeline = createTimeline(clip);
  return {
    addAudio(track) {
      addPad(track, PROGRESSIONS.warm, 0.02);
      addWind(track, 0.06);
      addCueChimes(track, clip);
      TASKS.forEach((task, index) => {
        addTick(track, timeline.getListingStart(index) + MOVE_SECONDS, NOTES.A4, 0.03);
        addTick(track, timeline.getSortingStart(task) + MOVE_SECONDS, NOTES.Fs5, 0.03);
      });
      addTick(track, timeline.deferralStart + MOVE_SECONDS, NOTES.Fs5, 0.03);
      addTick(track, timeline.completionStart + 0.4, NOTES.A5);
    },
    drawFrame: time => drawScene(time, timeline),
  };
}

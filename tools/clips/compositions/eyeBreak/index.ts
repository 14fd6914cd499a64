import { addPad, addWind, PROGRESSIONS } from '../../audio/ambience';
import { addCueChimes, addTick } from '../../audio/signals';
import { NOTES } from '../../audio/synthesis';
import type { Clip, Composition } from '../../clip';
import { drawScene } from './scene';
import { createTimeline } from './timeline';

export function composeEyeBreak(clip: Clip): Composition {
  const timeline = createTimeline(clip);
  return {
    addAudio(track) {
      addPad(track, PROGRESSIONS.bright, 0.02);
      addWind(track, 0.09);
      addCueChimes(track, clip);
      timeline.blinks.forEach(({ start }) => addTick(track, start, NOTES.Fs5));
      timeline.orbits.slice(1).forEach(({ start }) => addTick(track, start, NOTES.Fs5));
    },
    drawFrame: time => drawScene(time, timeline),
  };
}

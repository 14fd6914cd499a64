import { addPad, addWind, PROGRESSIONS } from '../../audio/ambience';
import { addChime, addTick } from '../../audio/signals';
import { NOTES } from '../../audio/synthesis';
import { type Clip, type Composition } from '../../catalog';
import { createTimeline } from './timeline';
import { drawScene } from './scene';

export function composeEyeBreak(clip: Clip): Composition {
  const timeline = createTimeline(clip);
  return {
    addAudio(track) {
      addPad(track, PROGRESSIONS.bright, 0.02);
      addWind(track, 0.09);
      clip.cueStartSeconds.slice(1).forEach(start => addChime(track, start));
      timeline.blinks.forEach(({ start }) => addTick(track, start, NOTES.Fs5));
      timeline.orbits.slice(1).forEach(({ start }) => addTick(track, start, NOTES.Fs5));
    },
    drawFrame: time => drawScene(time, timeline),
  };
}

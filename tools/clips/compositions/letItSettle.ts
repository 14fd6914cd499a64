import { addPad, addWind, PROGRESSIONS } from '../audio/ambience';
import { addBreath, addLowBell, addTick } from '../audio/signals';
import { NOTES } from '../audio/synthesis';
import type { Track } from '../audio/track';
import { type Clip, type Composition, getNamedCues } from '../clip';
import { type Interval, splitInterval, trimInterval } from '../intervals';

const INHALE_SECONDS = 4;
const COUNTDOWN_NOTES = [NOTES.B5, NOTES.A5, NOTES.Fs5, NOTES.E5, NOTES.D5];

function addCountdown(track: Track, cue: Interval, count: number): void {
  const notes = COUNTDOWN_NOTES.slice(-count);
  splitInterval(trimInterval(cue, 5), count).forEach(({ start }, index) => {
    addTick(track, start, notes[index]!, 0.055);
  });
}

export function composeLetItSettle(clip: Clip): Composition {
  const cues = getNamedCues(clip, [
    'intro',
    'feet',
    'feeling',
    'sight',
    'touch',
    'hearing',
    'breaths',
    'statement',
    'outro',
  ]);
  return {
    addAudio(track) {
      addPad(track, PROGRESSIONS.warm, 0.02);
      addWind(track, 0.07);
      clip.cueStartSeconds.slice(1).forEach(start => addLowBell(track, start));
      addCountdown(track, cues.sight, 5);
      addCountdown(track, cues.touch, 4);
      addCountdown(track, cues.hearing, 3);
      splitInterval(trimInterval(cues.breaths, 4), 2).forEach(breath =>
        addBreath(track, breath, INHALE_SECONDS),
      );
    },
  };
}

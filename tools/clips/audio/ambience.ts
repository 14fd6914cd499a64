import { easePulse, sampleSine } from '../easing';
import { splitInterval, trimInterval } from '../intervals';
import { createNoise, createRandom, getFrequency, NOTES } from './synthesis';
import { mixSignal, type Track } from './track';

const { B2, D3, E3, Fs3, A3, B3, D4, E4, Fs4, A4 } = NOTES;

/** Each progression ends on the tonic. The low one leaves the range of the breath tone free. */
export const PROGRESSIONS = {
  low: [
    [D3, A3],
    [B2, Fs3, B3],
    [E3, B3],
    [D3, Fs3, A3],
  ],
  warm: [
    [D3, A3, E4],
    [B2, Fs3, D4],
    [E3, B3, E4],
    [D3, A3, Fs4],
  ],
  bright: [
    [D3, A3, Fs4],
    [Fs3, D4, A4],
    [E3, B3, E4],
    [D3, D4, A4],
  ],
};

const PROGRESSION_SECONDS = 60;
const CROSSFADE_SECONDS = 6;

/** Loops `chords` as sustained, slightly detuned tones for the whole track. */
export function addPad(track: Track, chords: number[][], gain: number): void {
  const loopCount = Math.round(track.durationSeconds / PROGRESSION_SECONDS);
  const sequence = Array.from({ length: loopCount }, () => chords).flat();
  const intervals = splitInterval({ start: 0, end: track.durationSeconds }, sequence.length);
  intervals.forEach((chordInterval, chordIndex) => {
    const interval = trimInterval(chordInterval, -CROSSFADE_SECONDS / 2, -CROSSFADE_SECONDS / 2);
    sequence[chordIndex]?.forEach((note, noteIndex) => {
      const period = 1 / getFrequency(note);
      mixSignal(track, interval, noteIndex % 2 ? 0.4 : -0.4, time => {
        const tone =
          sampleSine(time, period) +
          0.3 * sampleSine(time, period * 1.0015) +
          0.3 * sampleSine(time, period / 2.001) +
          0.1 * sampleSine(time, period / 2.998);
        return gain * tone * easePulse(time, interval, CROSSFADE_SECONDS);
      });
    });
  });
}

/** Adds slowly modulated noise for the whole track. */
export function addWind(track: Track, gain: number): void {
  [-0.7, 0.7].forEach((pan, index) => {
    const sampleNoise = createNoise(101 + index);
    mixSignal(track, { start: 0, end: track.durationSeconds }, pan, time => {
      const strength = 0.6 + 0.25 * sampleSine(time, 17, index / 5) + 0.15 * sampleSine(time, 7.3);
      return gain * strength * sampleNoise(300 + 600 * strength);
    });
  });
}

/** Adds overlapping ocean waves at irregular intervals for the whole track. */
export function addSurf(track: Track, gain: number): void {
  const getRandom = createRandom(7919);
  for (let start = -2; start < track.durationSeconds; start += 8 + 3 * getRandom()) {
    const strength = 0.7 + 0.3 * getRandom();
    for (const pan of [-0.7, 0.7]) {
      const interval = trimInterval({ start, end: start + 13 }, 0.8 * getRandom());
      const sampleNoise = createNoise(Math.ceil(getRandom() * 1e9));
      mixSignal(track, interval, pan, time => {
        const swell = strength * easePulse(time, interval, 3.2, 9);
        return gain * swell * sampleNoise(350 + 1500 * swell ** 2);
      });
    }
  }
}

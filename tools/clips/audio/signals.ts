import type { Clip } from '../clip';
import { easeProgress, easePulse, interpolateNumber, sampleSine } from '../easing';
import type { Interval } from '../intervals';
import { createNoise, getFrequency, NOTES } from './synthesis';
import { mixSignal, SAMPLE_RATE, type Track } from './track';

const BELL_PARTIALS = [
  { ratio: 1, gain: 1, decayRate: 1 },
  { ratio: 1.003, gain: 0.25, decayRate: 1 },
  { ratio: 2, gain: 0.3, decayRate: 1.6 },
  { ratio: 3.01, gain: 0.12, decayRate: 2.6 },
  { ratio: 4.17, gain: 0.04, decayRate: 4 },
];

function addBell(track: Track, start: number, note: number, gain: number, duration: number): void {
  const interval = { start, end: start + duration };
  for (const partial of BELL_PARTIALS) {
    const period = 1 / (getFrequency(note) * partial.ratio);
    mixSignal(track, interval, 0, time => {
      const elapsed = time - start;
      const decay = Math.exp((-5 * partial.decayRate * elapsed) / duration);
      const envelope = decay * easePulse(time, interval, 0.05, duration / 4);
      return gain * partial.gain * envelope * sampleSine(elapsed, period);
    });
  }
}

/** Adds a low, long bell. */
export function addLowBell(track: Track, start: number): void {
  addBell(track, start, NOTES.D4, 0.1, 11);
  addBell(track, start, NOTES.A4, 0.04, 9);
}

/** Adds an arpeggio of `notes`. The default marks the start of a cue. */
export function addChime(track: Track, start: number, notes = [NOTES.A4, NOTES.D5]): void {
  notes.forEach((note, index) => addBell(track, start + index * 0.26, note, 0.07, 6));
}

/** Adds the default chime at the start of every cue except the first. */
export function addCueChimes(track: Track, { cueStartSeconds }: Clip): void {
  cueStartSeconds.slice(1).forEach(start => addChime(track, start));
}

/** Adds a short, quiet note for counting or for an event on screen. */
export function addTick(track: Track, start: number, note: number, gain = 0.05): void {
  addBell(track, start, note, gain, 2);
}

/** Adds a tone that glides between two notes, with breath noise that follows its pitch. */
export function addGlide(track: Track, interval: Interval, fromNote: number, toNote: number): void {
  const duration = interval.end - interval.start;
  const sampleNoise = createNoise(Math.ceil(interval.start * 1000));
  const releaseSeconds = duration * (toNote > fromNote ? 0.2 : 0.5);
  let phase = 0;
  mixSignal(track, interval, 0, time => {
    const note = interpolateNumber(fromNote, toNote, easeProgress(time, interval));
    const frequency = getFrequency(note);
    phase += (2 * Math.PI * frequency) / SAMPLE_RATE;
    const tone = Math.sin(phase) + 0.25 * Math.sin(2 * phase) + 0.07 * Math.sin(3 * phase);
    const envelope = easePulse(time, interval, Math.min(0.7, duration / 4), releaseSeconds);
    return envelope * (0.06 * tone + 0.1 * sampleNoise(3 * frequency));
  });
}

/** Adds one breath of `interval`: a rising tone for `inhaleSeconds`, then a falling tone. */
export function addBreath(track: Track, { start, end }: Interval, inhaleSeconds: number): void {
  const exhaleStart = start + inhaleSeconds;
  addGlide(track, { start, end: exhaleStart }, NOTES.D4, NOTES.A4);
  addGlide(track, { start: exhaleStart, end }, NOTES.A4, NOTES.D4);
}

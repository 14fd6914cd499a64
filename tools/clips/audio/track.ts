import type { Interval } from '../intervals';

export const SAMPLE_RATE = 32000;

export interface Track {
  durationSeconds: number;
  /** Interleaved stereo samples, left channel first. */
  samples: Float32Array;
}

/** Returns the sample at `time`, in seconds from the clip start. Is called once per sample, in order. */
type Signal = (time: number) => number;

export function createTrack(durationSeconds: number): Track {
  return { durationSeconds, samples: new Float32Array(durationSeconds * SAMPLE_RATE * 2) };
}

/** Adds `signal` to `track` during `interval`. `pan` ranges from -1 (left) to 1 (right). */
export function mixSignal(track: Track, interval: Interval, pan: number, signal: Signal): void {
  const { samples, durationSeconds } = track;
  const leftGain = Math.sqrt((1 - pan) / 2);
  const rightGain = Math.sqrt((1 + pan) / 2);
  const startIndex = Math.ceil(Math.max(0, interval.start) * SAMPLE_RATE);
  const endIndex = Math.min(durationSeconds, interval.end) * SAMPLE_RATE;
  for (let index = startIndex; index < endIndex; index++) {
    const sample = signal(index / SAMPLE_RATE);
    samples[2 * index] = (samples[2 * index] ?? 0) + sample * leftGain;
    samples[2 * index + 1] = (samples[2 * index + 1] ?? 0) + sample * rightGain;
  }
}

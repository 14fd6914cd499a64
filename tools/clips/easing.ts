import type { Interval } from './intervals';

export function interpolateNumber(from: number, to: number, progress: number): number {
  return from + (to - from) * progress;
}

/** Linear progress of `time` through `interval`, clamped to the range 0 to 1. */
export function getProgress(time: number, { start, end }: Interval): number {
  return Math.min(1, Math.max(0, (time - start) / (end - start)));
}

/** Rises from 0 at `start` to 1 after `duration`, with zero velocity at both ends. */
export function easeRamp(time: number, start: number, duration: number): number {
  return (1 - Math.cos(Math.PI * getProgress(time, { start, end: start + duration }))) / 2;
}

export function easeProgress(time: number, { start, end }: Interval): number {
  return easeRamp(time, start, end - start);
}

/** Is 0 outside `interval` and 1 inside it, with eased ramps inside both ends. */
export function easePulse(
  time: number,
  { start, end }: Interval,
  attackSeconds: number,
  releaseSeconds = attackSeconds,
): number {
  const release = easeRamp(time, end - releaseSeconds, releaseSeconds);
  return easeRamp(time, start, attackSeconds) * (1 - release);
}

/** The sum of `easePulse` over `intervals`, which must not overlap. */
export function easePulses(
  time: number,
  intervals: Interval[],
  attackSeconds: number,
  releaseSeconds = attackSeconds,
): number {
  return intervals.reduce(
    (sum, interval) => sum + easePulse(time, interval, attackSeconds, releaseSeconds),
    0,
  );
}

/** A sine wave from -1 to 1. `phase` is in periods. */
export function sampleSine(time: number, periodSeconds: number, phase = 0): number {
  return Math.sin(2 * Math.PI * (time / periodSeconds + phase));
}

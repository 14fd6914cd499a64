/** A time range in seconds from the start of the clip. */
export interface Interval {
  start: number;
  end: number;
}

/** Divides `interval` into `count` consecutive intervals of equal duration. */
export function splitInterval({ start, end }: Interval, count: number): Interval[] {
  const duration = (end - start) / count;
  return Array.from({ length: count }, (_, index) => ({
    start: start + index * duration,
    end: start + (index + 1) * duration,
  }));
}

/** Divides `interval` into consecutive intervals of `periodSeconds` each. */
export function splitIntoPeriods(interval: Interval, periodSeconds: number): Interval[] {
  const durationSeconds = interval.end - interval.start;
  if (durationSeconds % periodSeconds !== 0) {
    throw new Error(
      `interval duration must be a multiple of periodSeconds ${periodSeconds}, received ${durationSeconds}`,
    );
  }
  return splitInterval(interval, durationSeconds / periodSeconds);
}

/** Shortens `interval` by `leadSeconds` at its start and `tailSeconds` at its end. */
export function trimInterval(interval: Interval, leadSeconds: number, tailSeconds = 0): Interval {
  return { start: interval.start + leadSeconds, end: interval.end - tailSeconds };
}

import type { Track } from './audio/track';

/** The fields of an `assets/content/clips.json` entry that the renderer reads. */
export interface Clip {
  id: string;
  mediaRef: string;
  durationSeconds: number;
  cueStartSeconds: number[];
}

/** A time range in seconds from the start of the clip. */
export interface Interval {
  start: number;
  end: number;
}

export interface Composition {
  addAudio: (track: Track) => void;
  /** Returns the SVG elements of the frame at `time`, in seconds. Audio clips omit it. */
  drawFrame?: (time: number) => string[];
}

function getCueIntervals(clip: Clip): Interval[] {
  return clip.cueStartSeconds.map((start, index) => ({
    start,
    end: clip.cueStartSeconds[index + 1] ?? clip.durationSeconds,
  }));
}

/** Keys the cue intervals by `names`, which must list every cue in playback order. */
export function getNamedCues<Name extends string>(
  clip: Clip,
  names: readonly Name[],
): Record<Name, Interval> {
  const intervals = getCueIntervals(clip);
  if (intervals.length !== names.length) {
    throw new Error(
      `cueStartSeconds of ${clip.id} must have ${names.length} entries, received ${intervals.length}`,
    );
  }
  const entries = intervals.map((interval, index) => [names[index], interval]);
  return Object.fromEntries(entries) as Record<Name, Interval>;
}

/** Divides `interval` into `count` consecutive intervals of equal duration. */
export function splitInterval({ start, end }: Interval, count: number): Interval[] {
  const duration = (end - start) / count;
  return Array.from({ length: count }, (_, index) => ({
    start: start + index * duration,
    end: start + (index + 1) * duration,
  }));
}

/** Shortens `interval` by `leadSeconds` at its start and `tailSeconds` at its end. */
export function trimInterval(interval: Interval, leadSeconds: number, tailSeconds = 0): Interval {
  return { start: interval.start + leadSeconds, end: interval.end - tailSeconds };
}

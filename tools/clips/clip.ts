import type { Track } from './audio/track';
import type { Interval } from './intervals';

/** The fields of an `assets/content/clips.json` entry that the renderer reads. */
export interface Clip {
  id: string;
  mediaRef: string;
  durationSeconds: number;
  cueStartSeconds: number[];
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

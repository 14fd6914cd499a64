import { type Clip, getNamedCues } from '../../clip';
import type { Point } from '../../video/geometry';

export interface Worry extends Point {
  zone: 'control' | 'influence' | 'concern';
  /** The position in the sorting order of its zone. */
  orderIndex: number;
  /** The direction of its target from the center, in degrees. */
  angle: number;
}

export const WORRIES: Worry[] = [
  { x: 62, y: 66, zone: 'control', orderIndex: 0, angle: 240 },
  { x: 314, y: 30, zone: 'concern', orderIndex: 0, angle: 90 },
  { x: 292, y: 148, zone: 'influence', orderIndex: 0, angle: 60 },
  { x: 40, y: 106, zone: 'concern', orderIndex: 1, angle: 270 },
  { x: 296, y: 72, zone: 'control', orderIndex: 1, angle: 0 },
  { x: 46, y: 26, zone: 'influence', orderIndex: 1, angle: 300 },
  { x: 326, y: 110, zone: 'control', orderIndex: 2, angle: 120 },
  { x: 66, y: 148, zone: 'influence', orderIndex: 2, angle: 180 },
];
export const MOVE_SECONDS = 2.5;

export function createTimeline(clip: Clip) {
  const cues = getNamedCues(clip, [
    'intro',
    'list',
    'circles',
    'control',
    'influence',
    'concern',
    'choice',
    'step',
  ]);
  return {
    ...cues,
    getAppearanceStart: (index: number) => cues.list.start + 2.6 * index,
    getSortingStart: (worry: Worry) => cues[worry.zone].start + 2 + 5 * worry.orderIndex,
  };
}

export type Timeline = ReturnType<typeof createTimeline>;

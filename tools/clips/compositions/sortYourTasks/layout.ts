import { easeRamp, interpolateNumber, sampleSine } from '../../easing';
import { interpolateFields } from '../../video/geometry';
import type { Category } from './objects';
import type { Task, Timeline } from './timeline';

export const COLUMNS: Category[] = ['today', 'later', 'delegate'];
export const FOCUS_TRANSFORM = { x: 96, y: 96, rotation: 0, scale: 2 };

/** The progress of the transition from the signposts to the priority task. */
export function getFocusProgress(time: number, { focus }: Timeline): number {
  return easeRamp(time, focus.start + 2, 3);
}

export function getClipboardPosition(time: number, { list, today, focus }: Timeline) {
  return {
    x:
      410 -
      110 * easeRamp(time, list.start - 0.5, 2.5) -
      246 * easeRamp(time, today.start - 1, 3) -
      110 * easeRamp(time, focus.start - 4, 2.5),
    y: 102,
  };
}

/** The person moves aside for the clipboard and leaves the frame with the first signpost. */
export function getPersonX(time: number, { list, today }: Timeline): number {
  return (
    180 - 52 * easeRamp(time, list.start - 0.5, 2.5) - 246 * easeRamp(time, today.start - 1, 3)
  );
}

export function getSignpostTransform(time: number, timeline: Timeline, category: Category) {
  const columnIndex = COLUMNS.indexOf(category);
  const rise = easeRamp(time, timeline[category].start + 1.2, 2.3);
  const sorting = { x: 145 + 82 * columnIndex, y: interpolateNumber(230, 46, rise), scale: 1.1 };
  const background = { x: 212 + 55 * columnIndex, y: 88, scale: 0.74 };
  return interpolateFields(sorting, background, getFocusProgress(time, timeline));
}

export function getSignTransform(time: number, timeline: Timeline, { category, rowIndex }: Task) {
  const { x, y, scale } = getSignpostTransform(time, timeline, category);
  return {
    x,
    y: y + scale * (32 + 22 * rowIndex),
    rotation: 2.5 * sampleSine(time, 8, rowIndex * 0.4),
    scale,
  };
}

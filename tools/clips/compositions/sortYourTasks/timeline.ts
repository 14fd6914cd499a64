import { type Clip, getNamedCues } from '../../clip';
import type { Category } from './objects';

export interface Task {
  category: Category;
  /** The position on the signpost, from the top. */
  rowIndex: number;
  textLength: number;
}

export const TASKS: Task[] = [
  { category: 'later', rowIndex: 0, textLength: 32 },
  { category: 'today', rowIndex: 0, textLength: 34 },
  { category: 'delegate', rowIndex: 0, textLength: 22 },
  { category: 'today', rowIndex: 1, textLength: 26 },
  { category: 'later', rowIndex: 1, textLength: 18 },
  { category: 'delegate', rowIndex: 1, textLength: 33 },
  { category: 'today', rowIndex: 2, textLength: 20 },
  { category: 'later', rowIndex: 2, textLength: 28 },
];
export const INCOMING_TASK: Task = { category: 'later', rowIndex: 3, textLength: 24 };
export const MOVE_SECONDS = 2;

export function createTimeline(clip: Clip) {
  const cues = getNamedCues(clip, [
    'intro',
    'list',
    'today',
    'later',
    'delegate',
    'focus',
    'interruption',
    'steps',
  ]);
  return {
    ...cues,
    getListingStart: (taskIndex: number) => cues.list.start + 2 + 2.5 * taskIndex,
    getSortingStart: (task: Task) => cues[task.category].start + 4.5 + 3.5 * task.rowIndex,
    deferralStart: cues.interruption.start + 6.5,
    completionStart: cues.steps.start + 10,
  };
}

export type Timeline = ReturnType<typeof createTimeline>;

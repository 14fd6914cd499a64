import type { Block, Item, JobContext } from './content';
import { parseLocalTime, toLocalTime } from './localTime';

export const RESPONSE_VALUES = [1, 2, 3, 4, 5] as const;
export type ResponseValue = (typeof RESPONSE_VALUES)[number];

export const MAX_REFLECTION_LENGTH = 1000;

const SECONDS_PER_ITEM = 8;
/** The items ask about the last four weeks. */
const RECALL_PERIOD_MS = 28 * 24 * 60 * 60 * 1000;

/** Response values by item ID. */
export type Responses = Partial<Record<string, ResponseValue>>;

interface OpenAssessment {
  id: string;
  status: 'in_progress';
  jobContext: JobContext | null;
}

export interface CompletedAssessment {
  id: string;
  status: 'completed';
  jobContext: JobContext | null;
  /** The wall-clock time at completion as YYYY-MM-DDTHH:mm, so that travel never changes it. */
  completedLocalTime: string;
}

export type Assessment = OpenAssessment | CompletedAssessment;

export interface Progress {
  status: 'notStarted' | 'inProgress' | 'done';
  responseCount: number;
  itemCount: number;
  remainingMinutes: number;
}

export function calculateProgress(items: Item[], responses: Responses): Progress {
  const responseCount = items.filter(item => responses[item.id] !== undefined).length;
  const remainingCount = items.length - responseCount;
  const openStatus = responseCount === 0 ? 'notStarted' : 'inProgress';
  return {
    status: remainingCount === 0 ? 'done' : openStatus,
    responseCount,
    itemCount: items.length,
    remainingMinutes:
      remainingCount === 0 ? 0 : Math.max(1, Math.round((remainingCount * SECONDS_PER_ITEM) / 60)),
  };
}

export function isBlockDone(block: Block, responses: Responses): boolean {
  return calculateProgress(block.items, responses).status === 'done';
}

/** Returns the index of the first unanswered item, or 0 if all are answered. */
export function findResumeIndex(block: Block, responses: Responses): number {
  const index = block.items.findIndex(item => responses[item.id] === undefined);
  return Math.max(index, 0);
}

/** Returns the first half-answered block, else the first unanswered one. */
export function findNextBlock(blocks: Block[], responses: Responses): Block | undefined {
  const findByStatus = (status: Progress['status']): Block | undefined =>
    blocks.find(block => calculateProgress(block.items, responses).status === status);
  return findByStatus('inProgress') ?? findByStatus('notStarted');
}

export function countDoneBlocks(blocks: Block[], responses: Responses): number {
  return blocks.filter(block => isBlockDone(block, responses)).length;
}

export function isOutdated({ completedLocalTime }: CompletedAssessment, now: Date): boolean {
  const ageMs =
    parseLocalTime(toLocalTime(now)).getTime() - parseLocalTime(completedLocalTime).getTime();
  return ageMs > RECALL_PERIOD_MS;
}

import { findNextBlock, type Responses } from '../utils/assessment';
import type { Content } from '../utils/content';
import { scoreScales } from '../utils/scoring';
import { completeAssessment, findCurrentAssessment, startAssessment } from './database/assessments';
import type { Database } from './database/Database';
import { readPreferences } from './database/preferences';
import { readResponses } from './database/responses';

/** Returns the ID of the assessment in progress. It starts one if none is open or `discardOpen`. */
export async function ensureOpenAssessment(
  database: Database,
  { discardOpen }: { discardOpen: boolean },
  now: Date,
): Promise<string> {
  const current = await findCurrentAssessment(database);
  if (current?.status === 'in_progress' && !discardOpen) {
    return current.id;
  }
  const { jobContext } = await readPreferences(database);
  return startAssessment(database, jobContext, now);
}

/** Completes the assessment if it is in progress and every item has a stored response. */
export async function completeIfAnswered(
  database: Database,
  { blocks, scales }: Content,
  assessmentId: string,
  now: Date,
): Promise<{ responses: Responses; hasCompleted: boolean }> {
  const current = await findCurrentAssessment(database);
  const responses = await readResponses(database, assessmentId);
  const isOpen = current?.id === assessmentId && current.status === 'in_progress';
  const canComplete = isOpen && !findNextBlock(blocks, responses);
  if (canComplete) {
    await completeAssessment(database, assessmentId, scoreScales(scales, responses), now);
  }
  return { responses, hasCompleted: canComplete };
}

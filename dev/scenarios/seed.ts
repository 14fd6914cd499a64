import { completeAssessment, startAssessment } from '../../src/services/database/assessments';
import type { Database } from '../../src/services/database/Database';
import { saveResponse } from '../../src/services/database/responses';
import type { Responses, ResponseValue } from '../../src/utils/assessment';
import type { Content } from '../../src/utils/content';
import { scoreScales } from '../../src/utils/scoring';

export const DEFAULT_MEAN = 3;

/** Means by scale ID, in steps of 0.25. Any other scale gets DEFAULT_MEAN. */
export type Means = Partial<Record<string, number>>;

/** Returns responses to every item that score to `means`. */
export function createResponses({ scales }: Content, means: Means): Responses {
  return Object.fromEntries(
    scales.flatMap(({ id, items }) => {
      const sum = (means[id] ?? DEFAULT_MEAN) * items.length;
      return items.map((item, index) => {
        const score = Math.floor((sum + index) / items.length);
        return [item.id, (item.reversed ? 6 - score : score) as ResponseValue];
      });
    }),
  );
}

interface AssessmentOptions {
  means?: Means;
  date?: Date;
}

interface OpenAssessmentOptions extends AssessmentOptions {
  /** Defaults to the number of all items. */
  responseCount?: number;
}

/** Starts an assessment, saves its first `responseCount` responses and returns its ID. */
export async function createOpenAssessment(
  database: Database,
  content: Content,
  { responseCount, means = {}, date = new Date() }: OpenAssessmentOptions,
): Promise<string> {
  const id = await startAssessment(database, null, date);
  const responses = createResponses(content, means);
  for (const item of content.blocks.flatMap(block => block.items).slice(0, responseCount)) {
    await saveResponse(database, id, { itemId: item.id, value: responses[item.id]! }, date);
  }
  return id;
}

export async function createCompletedAssessment(
  database: Database,
  content: Content,
  { means = {}, date = new Date() }: AssessmentOptions = {},
): Promise<string> {
  const id = await createOpenAssessment(database, content, { means, date });
  const scores = scoreScales(content.scales, createResponses(content, means));
  await completeAssessment(database, id, scores, date);
  return id;
}

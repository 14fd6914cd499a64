import type { Database } from '../../src/services/database/Database';
import { readResponses } from '../../src/services/database/responses';
import { joinScales, listScores } from '../../src/services/database/scaleScores';
import { listSubmissions } from '../../src/services/database/submissions';
import { scoreScales } from '../../src/utils/scoring';
import { content } from './content';

/** Asserts what must hold for the stored assessments after every transaction. */
export async function expectLifecycleInvariants(database: Database): Promise<void> {
  const assessments = await database.query<{ id: string; status: string }>(
    'SELECT id, status FROM assessments',
  );
  expect(assessments.filter(({ status }) => status === 'in_progress').length).toBeLessThan(2);
  expect(await database.query('PRAGMA foreign_key_check')).toEqual([]);

  for (const { id, status } of assessments) {
    const responses = await readResponses(database, id);
    const scores = joinScales(await listScores(database, id), content.scales);
    if (status === 'completed') {
      expect(scores).toEqual(scoreScales(content.scales, responses));
    } else {
      expect(scores).toEqual([]);
      expect(await listSubmissions(database, id)).toEqual([]);
    }
    if (status === 'discarded') {
      expect(responses).toEqual({});
    }
  }
}

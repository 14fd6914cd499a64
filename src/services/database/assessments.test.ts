import { createCompletedAssessment, createOpenAssessment } from '../../../dev/scenarios/seed';
import { content } from '../../../dev/testing/content';
import { createTestResearchPayload } from '../../../dev/testing/payloads';
import { createTestDatabase, listNonEmptyTables } from '../../../dev/testing/testDatabase';
import type { ResponseValue } from '../../utils/assessment';
import { deleteAssessment, findCompletedAssessment, startAssessment } from './assessments';
import type { Database } from './Database';
import { readReflections, saveReflection } from './reflections';
import { readResponses, saveResponse } from './responses';
import { listTrend } from './scaleScores';
import { saveConsent } from './submissions';

const NOW = new Date(2027, 0, 10);
const REFLECTION = { blockId: 'work_content', text: 'A note' };

let database: Database;

beforeEach(async () => {
  database = await createTestDatabase();
});

it('refuses a second assessment in progress', async () => {
  await startAssessment(database, null, NOW);

  const insertion = database.executeBatch([
    [`INSERT INTO assessments (id, status, started_at) VALUES ('second', 'in_progress', '')`],
  ]);

  await expect(insertion).rejects.toThrow('UNIQUE');
});

it('deletes the responses and reflections of a discarded assessment', async () => {
  const id = await createOpenAssessment(database, content, { responseCount: 16 });
  await saveReflection(database, id, REFLECTION, NOW);

  await startAssessment(database, null, NOW);

  expect(await listNonEmptyTables(database)).toEqual(['assessments']);
});

it('deletes all rows of a deleted assessment', async () => {
  const id = await createCompletedAssessment(database, content);
  await saveReflection(database, id, REFLECTION, NOW);
  await saveConsent(database, id, [createTestResearchPayload()], NOW);

  await deleteAssessment(database, id);

  expect(await listNonEmptyTables(database)).toEqual([]);
});

it('refuses to change a response of a completed assessment', async () => {
  const id = await createCompletedAssessment(database, content);

  const write = saveResponse(database, id, { itemId: 'autonomy_1', value: 5 }, NOW);

  await expect(write).rejects.toThrow('in progress');
  expect((await readResponses(database, id)).autonomy_1).toBe(3);
});

it('refuses a response outside 1 to 5', async () => {
  const id = await startAssessment(database, null, NOW);

  const write = saveResponse(
    database,
    id,
    { itemId: 'autonomy_1', value: 7 as ResponseValue },
    NOW,
  );

  await expect(write).rejects.toThrow('CHECK');
});

it('takes the last completed assessment as the latest although the clock went back', async () => {
  await createCompletedAssessment(database, content, { date: NOW });
  const id = await createCompletedAssessment(database, content, { date: new Date(2020, 0, 1) });

  expect((await findCompletedAssessment(database, null))?.id).toBe(id);
});

it('stores a reflection as text, whatever it contains', async () => {
  const id = await startAssessment(database, null, NOW);
  const text = `'); DROP TABLE reflections; -- Grüße 🙂\n`;

  await saveReflection(database, id, { ...REFLECTION, text }, NOW);

  expect(await readReflections(database, id)).toEqual({ work_content: text });
});

it('deletes a reflection that is blank', async () => {
  const id = await startAssessment(database, null, NOW);
  await saveReflection(database, id, REFLECTION, NOW);

  await saveReflection(database, id, { ...REFLECTION, text: ' \n' }, NOW);

  expect(await readReflections(database, id)).toEqual({});
});

it('ends a trend at the given assessment', async () => {
  await createCompletedAssessment(database, content, { means: { autonomy: 1 } });
  const id = await createCompletedAssessment(database, content, { means: { autonomy: 2 } });
  await createCompletedAssessment(database, content, { means: { autonomy: 5 } });

  expect((await listTrend(database, id, 'autonomy')).map(point => point.mean)).toEqual([1, 2]);
});

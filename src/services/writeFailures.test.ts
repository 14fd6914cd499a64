import { createResponses } from '../../dev/scenarios/seed';
import { createSqlJsDatabase, exportDatabaseFile } from '../../dev/sqlJsDatabase';
import { content } from '../../dev/testing/content';
import { expectLifecycleInvariants } from '../../dev/testing/lifecycle';
import { createTestCompanyPayload } from '../../dev/testing/payloads';
import { createSharingDependencies } from '../../dev/testing/sharingDependencies';
import {
  injectWriteFailures,
  openConnection,
  openMigratedDatabase,
} from '../../dev/testing/testDatabase';
import type { Responses } from '../utils/assessment';
import { findCurrentAssessment } from './database/assessments';
import type { Database } from './database/Database';
import { savePreferences } from './database/preferences';
import { prepareDatabase } from './database/prepareDatabase';
import { saveReflection } from './database/reflections';
import { readResponses, saveResponse } from './database/responses';
import { completeIfAnswered, ensureOpenAssessment } from './lifecycle';
import { sendSubmissions } from './sharing';

const NOW = new Date(2027, 0, 10);
const RESPONSES = createResponses(content, { time_pressure: 4.5, autonomy: 1.75 });

// Migration, preferences, start, 88 responses, 5 reflections, completion and 3 writes to share.
const JOURNEY_WRITE_COUNT = 100;

/** Runs from the first launch to a sent submission, and records each confirmed response. */
async function runJourney(database: Database, confirmedResponses: Responses): Promise<void> {
  await prepareDatabase(database);
  await savePreferences(database, { hasSeenWelcome: true });
  const id = await ensureOpenAssessment(database, { discardOpen: false }, NOW);
  for (const block of content.blocks) {
    for (const { id: itemId } of block.items) {
      await saveResponse(database, id, { itemId, value: RESPONSES[itemId]! }, NOW);
      confirmedResponses[itemId] = RESPONSES[itemId];
    }
    await completeIfAnswered(database, content, id, NOW);
    await saveReflection(database, id, { blockId: block.id, text: 'A note' }, NOW);
  }
  const dependencies = createSharingDependencies(async () => 'stored');
  await sendSubmissions(database, dependencies, id, [createTestCompanyPayload()]);
}

async function restartAfterFailure(failingWriteNumber: number): Promise<{
  database: Database;
  confirmedResponses: Responses;
}> {
  const connection = await openConnection();
  const confirmedResponses: Responses = {};
  let writeCount = 0;
  const failingDatabase = injectWriteFailures(
    createSqlJsDatabase(connection),
    () => ++writeCount === failingWriteNumber,
  );
  await expect(runJourney(failingDatabase, confirmedResponses)).rejects.toThrow('simulated');

  const { database } = await openMigratedDatabase(exportDatabaseFile(connection));
  return { database, confirmedResponses };
}

const WRITE_NUMBERS = Array.from({ length: JOURNEY_WRITE_COUNT }, (_, index) => index + 1);

it('covers every write of the journey', async () => {
  const shouldFail = jest.fn(() => false);

  await runJourney(
    injectWriteFailures(createSqlJsDatabase(await openConnection()), shouldFail),
    {},
  );

  expect(shouldFail).toHaveBeenCalledTimes(JOURNEY_WRITE_COUNT);
});

it('loses no confirmed response, whichever write fails', async () => {
  for (const writeNumber of WRITE_NUMBERS) {
    const { database, confirmedResponses } = await restartAfterFailure(writeNumber);

    const assessment = await findCurrentAssessment(database);
    expect(await readResponses(database, assessment?.id ?? '')).toEqual(confirmedResponses);
  }
});

it('keeps the lifecycle invariants, whichever write fails', async () => {
  for (const writeNumber of WRITE_NUMBERS) {
    const { database } = await restartAfterFailure(writeNumber);

    await expectLifecycleInvariants(database);
  }
});

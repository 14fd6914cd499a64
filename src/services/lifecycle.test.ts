import fc from 'fast-check';
import { nanoid } from 'nanoid';

import { exportDatabaseFile } from '../../dev/sqlJsDatabase';
import { ALL_ITEMS, content } from '../../dev/testing/content';
import { expectLifecycleInvariants } from '../../dev/testing/lifecycle';
import { createTestCompanyPayload } from '../../dev/testing/payloads';
import { createSharingDependencies } from '../../dev/testing/sharingDependencies';
import { openMigratedDatabase } from '../../dev/testing/testDatabase';
import { RESPONSE_VALUES } from '../utils/assessment';
import { canConsent, type CompanyPayload } from '../utils/submission';
import type { IntakeOutcome } from './api/intakeClient';
import { deleteAssessment, listHistory } from './database/assessments';
import type { Database } from './database/Database';
import { saveResponse } from './database/responses';
import { listSubmissions } from './database/submissions';
import { completeIfAnswered, ensureOpenAssessment } from './lifecycle';
import { sendSubmissions, stopSubmission } from './sharing';

const NOW = new Date(2027, 0, 10);
const RUN_OPTIONS = { seed: 20270110, numRuns: 25 };

const actionArbitrary = fc.record({
  type: fc.constantFrom('answer', 'complete', 'share', 'stop', 'discard', 'delete', 'restart'),
  itemCount: fc.oneof(fc.constant(ALL_ITEMS.length), fc.nat(ALL_ITEMS.length)),
  value: fc.constantFrom(...RESPONSE_VALUES),
  historyIndex: fc.nat(1),
  teamCode: fc.constantFrom('TEAMA', 'TEAMB'),
  outcome: fc.constantFrom<IntakeOutcome>('stored', 'unreachable', 'unknown_code', 'rejected'),
});
const actionsArbitrary = fc.array(actionArbitrary, { minLength: 40, maxLength: 80 });

type Action = typeof actionArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** Shares as the Share screen does. A request without a definite refusal counts as delivered. */
async function shareAssessment(
  database: Database,
  assessmentId: string,
  { teamCode, outcome }: Action,
  deliveredPayloads: CompanyPayload[],
): Promise<void> {
  const [submission] = await listSubmissions(database, assessmentId);
  const payload = createTestCompanyPayload(submission?.payload.submissionId ?? nanoid(), teamCode);
  const dependencies = createSharingDependencies(async () => {
    if (outcome === 'stored' || outcome === 'unreachable') {
      deliveredPayloads.push(payload);
    }
    // The server confirms an ID that it has stored before it checks the codes.
    const isStored = deliveredPayloads.some(
      ({ submissionId }) => submissionId === payload.submissionId,
    );
    return isStored && outcome === 'unknown_code' ? 'stored' : outcome;
  });
  if (canConsent(submission)) {
    await sendSubmissions(database, dependencies, assessmentId, [payload]);
  }
}

/** Calls `afterAction` after each action, and returns the payloads that may have arrived. */
async function runActions(
  actions: Action[],
  afterAction?: (database: Database) => Promise<void>,
): Promise<CompanyPayload[]> {
  let { connection, database } = await openMigratedDatabase();
  const deliveredPayloads: CompanyPayload[] = [];

  for (const action of actions) {
    const [entry] = await listHistory(database, { limit: 1, offset: action.historyIndex });
    const openId = await ensureOpenAssessment(
      database,
      { discardOpen: action.type === 'discard' },
      NOW,
    );
    if (action.type === 'answer') {
      for (const item of ALL_ITEMS.slice(0, action.itemCount)) {
        await saveResponse(database, openId, { itemId: item.id, value: action.value }, NOW);
      }
    } else if (action.type === 'complete') {
      await completeIfAnswered(database, content, openId, NOW);
    } else if (action.type === 'restart') {
      ({ connection, database } = await openMigratedDatabase(exportDatabaseFile(connection)));
    } else if (entry && action.type === 'delete') {
      await deleteAssessment(database, entry.id);
    } else if (entry && action.type === 'share') {
      await shareAssessment(database, entry.id, action, deliveredPayloads);
    } else if (entry && action.type === 'stop') {
      for (const { payload } of await listSubmissions(database, entry.id)) {
        await stopSubmission(database, payload, NOW);
      }
    }
    await afterAction?.(database);
  }
  return deliveredPayloads;
}

it('keeps the lifecycle invariants through any sequence of actions', async () => {
  const property = fc.asyncProperty(actionsArbitrary, async actions => {
    await runActions(actions, expectLifecycleInvariants);
  });

  await fc.assert(property, RUN_OPTIONS);
});

it('delivers at most one submission per team code through any sequence of actions', async () => {
  let deliveryCount = 0;
  const property = fc.asyncProperty(actionsArbitrary, async actions => {
    const payloads = await runActions(actions);
    deliveryCount += payloads.length;

    const deliveries = new Set(
      payloads.map(({ teamCode, submissionId }) => `${teamCode} ${submissionId}`),
    );
    expect(deliveries.size).toBe(new Set(payloads.map(({ teamCode }) => teamCode)).size);
  });

  await fc.assert(property, RUN_OPTIONS);
  expect(deliveryCount).toBeGreaterThan(0);
});

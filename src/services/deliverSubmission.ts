import type { Payload, SubmissionState } from '../utils/submission';
import type { IntakeOutcome } from './api/intakeClient';
import type { Database } from './database/Database';
import { recordRequest, saveSubmissionState } from './database/submissions';
import type { Dependencies } from './dependencies';

const STATE_BY_OUTCOME: Record<IntakeOutcome | 'offline', SubmissionState> = {
  stored: { status: 'sent', reason: null },
  offline: { status: 'pending', reason: 'offline' },
  unreachable: { status: 'pending', reason: 'unreachable' },
  unknown_code: { status: 'failed', reason: 'unknown_code' },
  rejected: { status: 'failed', reason: 'rejected' },
};

/** Makes one attempt to send a pending submission, and stores the outcome. It never retries. */
export async function deliverSubmission(
  database: Database,
  { server, networkMonitor, clock }: Pick<Dependencies, 'server' | 'networkMonitor' | 'clock'>,
  payload: Payload,
): Promise<void> {
  if (server === null) {
    throw new Error('server must be configured to deliver a submission, received null');
  }
  let state = STATE_BY_OUTCOME.offline;
  if (await networkMonitor.isConnected()) {
    await recordRequest(database, payload);
    state = STATE_BY_OUTCOME[await server.intakeClient.submit(payload)];
  }
  await saveSubmissionState(database, payload, state, clock.now());
}

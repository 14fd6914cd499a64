import type { Payload, SubmissionState } from '../utils/submission';
import type { IntakeOutcome } from './api/intakeClient';
import type { Database } from './database/Database';
import { isTeamCodeReserved, recordRequest } from './database/sharedTeamCodes';
import { saveConsent, saveSubmissionState } from './database/submissions';
import type { Dependencies } from './dependencies';

export type SharingDependencies = Pick<Dependencies, 'server' | 'networkMonitor' | 'clock'>;

export type SendOutcome = 'attempted' | 'teamCodeReserved';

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
  { server, networkMonitor, clock }: SharingDependencies,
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

/** Stores the consent and delivers each payload once. A reserved team code stops all of them. */
export async function sendSubmissions(
  database: Database,
  dependencies: SharingDependencies,
  assessmentId: string,
  payloads: Payload[],
): Promise<SendOutcome> {
  const company = payloads.find(payload => payload.target === 'company');
  if (company && (await isTeamCodeReserved(database, company.teamCode, company.submissionId))) {
    return 'teamCodeReserved';
  }
  await saveConsent(database, assessmentId, payloads, dependencies.clock.now());
  await Promise.all(payloads.map(payload => deliverSubmission(database, dependencies, payload)));
  return 'attempted';
}

/** Keeps the row, so that sharing again reuses its ID. */
export function stopSubmission(database: Database, payload: Payload, now: Date): Promise<void> {
  return saveSubmissionState(database, payload, { status: 'failed', reason: 'stopped' }, now);
}

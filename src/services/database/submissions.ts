import type { Payload, Submission, SubmissionState } from '../../utils/submission';
import type { Database, SqlStatement } from './Database';
import {
  buildDeliveryCountStatements,
  buildReleaseStatements,
  buildReserveStatements,
} from './sharedTeamCodes';

export async function listSubmissions(
  database: Database,
  assessmentId: string,
): Promise<Submission[]> {
  const rows = await database.query<SubmissionState & { payload: string }>(
    'SELECT status, reason, payload FROM submissions WHERE assessment_id = ?',
    [assessmentId],
  );
  return rows.map(row => ({ ...row, payload: JSON.parse(row.payload) as Payload }));
}

/** Returns the ID of the latest assessment that has a pending submission. */
export async function findPendingAssessmentId(database: Database): Promise<string | null> {
  const [row] = await database.query<{ id: string }>(
    `SELECT assessments.id FROM submissions JOIN assessments ON assessments.id = assessment_id
    WHERE submissions.status = 'pending' ORDER BY sequence_number DESC LIMIT 1`,
  );
  return row?.id ?? null;
}

/**
 * Records the consent to `payloads` as pending submissions, replacing failed ones. Rejects, and
 * stores nothing, if another submission holds the team code.
 */
export function saveConsent(
  database: Database,
  assessmentId: string,
  payloads: Payload[],
  now: Date,
): Promise<void> {
  return database.executeBatch(
    payloads.flatMap((payload): SqlStatement[] => [
      [`DELETE FROM submissions WHERE id = ? AND status = 'failed'`, [payload.submissionId]],
      [
        `INSERT INTO submissions (id, assessment_id, target, payload, status, reason, consent_at)
        VALUES (?, ?, ?, ?, 'pending', 'unreachable', ?)`,
        [
          payload.submissionId,
          assessmentId,
          payload.target,
          JSON.stringify(payload),
          now.toISOString(),
        ],
      ],
      ...buildReserveStatements(payload),
    ]),
  );
}

/** Call before each request: from here on the server may hold the payload. */
export async function recordRequest(database: Database, payload: Payload): Promise<void> {
  if (payload.target === 'company') {
    await database.executeBatch(buildDeliveryCountStatements(payload, +1));
  }
}

export function saveSubmissionState(
  database: Database,
  payload: Payload,
  { status, reason }: SubmissionState,
  now: Date,
): Promise<void> {
  const wasRefused = reason === 'unknown_code' || reason === 'rejected';
  return database.executeBatch([
    [
      `UPDATE submissions SET status = ?, reason = ?, sent_at = ? WHERE id = ? AND status <> 'sent'`,
      [status, reason, status === 'sent' ? now.toISOString() : null, payload.submissionId],
    ],
    ...(wasRefused ? buildDeliveryCountStatements(payload, -1) : []),
    ...(status === 'failed' ? buildReleaseStatements(payload) : []),
  ]);
}

import type { Payload, Submission, SubmissionState } from '../../utils/submission';
import type { Database, SqlStatement } from './Database';
import { buildReleaseStatements, buildReserveStatements } from './sharedTeamCodes';

export async function listSubmissions(
  database: Database,
  assessmentId: string,
): Promise<Submission[]> {
  const rows = await database.query<
    SubmissionState & { payload: string; reservationCount: number }
  >(
    `SELECT status, reason, payload,
      (SELECT COUNT(*) FROM shared_team_codes WHERE submission_id = id) AS reservationCount
    FROM submissions WHERE assessment_id = ?`,
    [assessmentId],
  );
  return rows.map(({ payload, reservationCount, ...state }) => ({
    ...state,
    payload: JSON.parse(payload) as Payload,
    reservesTeamCode: reservationCount > 0,
  }));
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

export function saveSubmissionState(
  database: Database,
  payload: Payload,
  state: SubmissionState,
  now: Date,
): Promise<void> {
  return database.executeBatch([
    [
      `UPDATE submissions SET status = ?, reason = ?, sent_at = ? WHERE id = ? AND status <> 'sent'`,
      [
        state.status,
        state.reason,
        state.status === 'sent' ? now.toISOString() : null,
        payload.submissionId,
      ],
    ],
    ...(state.status === 'failed'
      ? buildReleaseStatements(payload.submissionId, state.reason)
      : []),
  ]);
}

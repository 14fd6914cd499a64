/**
 * A phone shares one assessment per team code; otherwise one person could fill a team of five.
 * A submission reserves its code at consent, and releases it only if no request can have arrived.
 * The built statements run in the same transaction as the submission's own row.
 */
import type { FailureReason, Payload } from '../../utils/submission';
import type { Database, SqlStatement } from './Database';

export async function isTeamCodeReserved(
  database: Database,
  teamCode: string,
  ownSubmissionId: string,
): Promise<boolean> {
  const rows = await database.query(
    'SELECT 1 FROM shared_team_codes WHERE team_code = ? AND submission_id <> ?',
    [teamCode, ownSubmissionId],
  );
  return rows.length > 0;
}

/** The insert violates the primary key if another submission holds the code. */
export function buildReserveStatements(payload: Payload): SqlStatement[] {
  if (payload.target !== 'company') {
    return [];
  }
  const key = [payload.teamCode, payload.submissionId];
  return [
    [
      `INSERT INTO shared_team_codes (team_code, submission_id) SELECT ?, ?
      WHERE NOT EXISTS (SELECT 1 FROM shared_team_codes WHERE team_code = ? AND submission_id = ?)`,
      [...key, ...key],
    ],
  ];
}

/** Call before each request: from here on the server may hold the payload. */
export async function recordRequest(database: Database, payload: Payload): Promise<void> {
  if (payload.target === 'company') {
    await database.executeBatch([
      [
        'UPDATE shared_team_codes SET request_count = request_count + 1 WHERE team_code = ?',
        [payload.teamCode],
      ],
    ]);
  }
}

export function buildReleaseStatements(
  submissionId: string,
  reason: FailureReason,
): SqlStatement[] {
  const deleteSql = 'DELETE FROM shared_team_codes WHERE submission_id = ?';
  const sqlByReason = {
    // The server answers 201 to an ID that it holds, so this proves that no request was stored.
    unknown_code: deleteSql,
    // A rejection accounts for the latest request only.
    rejected: `${deleteSql} AND request_count = 1`,
    stopped: `${deleteSql} AND request_count = 0`,
  };
  return [[sqlByReason[reason], [submissionId]]];
}

/** Releases the code of a deleted assessment's submission if that never left the phone. */
export function buildUnsentReleaseStatement(assessmentId: string): SqlStatement {
  return [
    `DELETE FROM shared_team_codes WHERE request_count = 0
    AND submission_id IN (SELECT id FROM submissions WHERE assessment_id = ?)`,
    [assessmentId],
  ];
}

/**
 * A phone shares one assessment per team code; otherwise one person could fill a team of five.
 * A submission reserves its code at consent, and releases it only if no request can have arrived.
 * The statements run in the same transaction as the submission's own row.
 */
import type { Payload } from '../../utils/submission';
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

export function buildDeliveryCountStatements(payload: Payload, delta: 1 | -1): SqlStatement[] {
  if (payload.target !== 'company') {
    return [];
  }
  return [
    [
      `UPDATE shared_team_codes SET possible_delivery_count = possible_delivery_count + ?
      WHERE team_code = ?`,
      [delta, payload.teamCode],
    ],
  ];
}

export function buildReleaseStatements({ submissionId }: Payload): SqlStatement[] {
  return [
    [
      'DELETE FROM shared_team_codes WHERE submission_id = ? AND possible_delivery_count = 0',
      [submissionId],
    ],
  ];
}

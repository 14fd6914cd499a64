import { nanoid } from 'nanoid';

import type { Assessment, CompletedAssessment } from '../../utils/assessment';
import type { JobContext } from '../../utils/content';
import { toLocalTime } from '../../utils/localTime';
import type { HistoryEntry } from '../../utils/results';
import type { ScaleScore } from '../../utils/scoring';
import type { Database, SqlStatement } from './Database';
import { buildUnsentReleaseStatement } from './sharedTeamCodes';

const SELECT_ASSESSMENTS = `
  SELECT id, status, job_context AS jobContext, completed_local_time AS completedLocalTime
  FROM assessments`;
const OPEN_ASSESSMENT_ID = `(SELECT id FROM assessments WHERE status = 'in_progress')`;

/** Returns the assessment in progress, else the latest completed one. */
export async function findCurrentAssessment(database: Database): Promise<Assessment | null> {
  const [assessment] = await database.query<Assessment>(
    `${SELECT_ASSESSMENTS} WHERE status <> 'discarded' ORDER BY sequence_number DESC LIMIT 1`,
  );
  return assessment ?? null;
}

/** Returns the completed assessment with `id`, or the latest one if `id` is null. */
export async function findCompletedAssessment(
  database: Database,
  id: string | null,
): Promise<CompletedAssessment | null> {
  const [assessment] = await (id === null
    ? database.query<CompletedAssessment>(
        `${SELECT_ASSESSMENTS} WHERE status = 'completed' ORDER BY sequence_number DESC LIMIT 1`,
      )
    : database.query<CompletedAssessment>(
        `${SELECT_ASSESSMENTS} WHERE status = 'completed' AND id = ?`,
        [id],
      ));
  return assessment ?? null;
}

export async function countCompletedAssessments(database: Database): Promise<number> {
  const [row] = await database.query<{ count: number }>(
    `SELECT COUNT(*) AS count FROM assessments WHERE status = 'completed'`,
  );
  return row?.count ?? 0;
}

/** Returns one page of completed assessments, latest first. */
export function listHistory(
  database: Database,
  page: { limit: number; offset: number },
): Promise<HistoryEntry[]> {
  return database.query<HistoryEntry>(
    `SELECT id, sequence_number AS sequenceNumber, completed_local_time AS completedLocalTime,
      (SELECT COUNT(*) FROM scale_scores WHERE assessment_id = id AND zone = 'development')
        AS developmentCount,
      (SELECT COUNT(*) FROM scale_scores WHERE assessment_id = id AND zone = 'buffer')
        AS bufferCount
    FROM assessments WHERE status = 'completed'
    ORDER BY sequence_number DESC LIMIT ? OFFSET ?`,
    [page.limit, page.offset],
  );
}

/** Starts an assessment and returns its ID. An assessment in progress is discarded. */
export async function startAssessment(
  database: Database,
  jobContext: JobContext | null,
  now: Date,
): Promise<string> {
  const id = nanoid();
  await database.executeBatch([
    [`DELETE FROM responses WHERE assessment_id = ${OPEN_ASSESSMENT_ID}`],
    [`DELETE FROM reflections WHERE assessment_id = ${OPEN_ASSESSMENT_ID}`],
    [`UPDATE assessments SET status = 'discarded' WHERE status = 'in_progress'`],
    [
      `INSERT INTO assessments (id, status, job_context, started_at)
      VALUES (?, 'in_progress', ?, ?)`,
      [id, jobContext, now.toISOString()],
    ],
  ]);
  return id;
}

/** Writes status and scores in one transaction, so that no assessment is ever half completed. */
export function completeAssessment(
  database: Database,
  id: string,
  scores: ScaleScore[],
  now: Date,
): Promise<void> {
  return database.executeBatch([
    ...scores.map(({ scale, mean, zone, priority }): SqlStatement => [
      'INSERT INTO scale_scores (assessment_id, scale_id, mean, zone, priority) VALUES (?, ?, ?, ?, ?)',
      [id, scale.id, mean, zone, priority],
    ]),
    [
      `UPDATE assessments SET status = 'completed', completed_at = ?, completed_local_time = ?
      WHERE id = ?`,
      [now.toISOString(), toLocalTime(now), id],
    ],
  ]);
}

export function deleteAssessment(database: Database, id: string): Promise<void> {
  return database.executeBatch([
    buildUnsentReleaseStatement(id),
    ['DELETE FROM assessments WHERE id = ?', [id]],
  ]);
}

import type { Scale } from '../../utils/content';
import type { TrendPoint } from '../../utils/results';
import type { ScaleScore } from '../../utils/scoring';
import type { Database } from './Database';

const MAX_TREND_POINT_COUNT = 60;

type StoredScore = Omit<ScaleScore, 'scale'> & { scaleId: string };

export function listScores(database: Database, assessmentId: string): Promise<StoredScore[]> {
  return database.query<StoredScore>(
    'SELECT scale_id AS scaleId, mean, zone, priority FROM scale_scores WHERE assessment_id = ?',
    [assessmentId],
  );
}

/** Returns the scores in content order, without any scale that was added after they were stored. */
export function joinScales(storedScores: StoredScore[], scales: Scale[]): ScaleScore[] {
  return scales.flatMap(scale =>
    storedScores
      .filter(({ scaleId }) => scaleId === scale.id)
      .map(({ mean, zone, priority }) => ({ scale, mean, zone, priority })),
  );
}

/** Returns the most recent means of a scale up to and including `assessmentId`, oldest first. */
export async function listTrend(
  database: Database,
  assessmentId: string,
  scaleId: string,
): Promise<TrendPoint[]> {
  const points = await database.query<TrendPoint>(
    `SELECT completed_local_time AS completedLocalTime, mean
    FROM assessments JOIN scale_scores ON assessment_id = id AND scale_id = ?
    WHERE sequence_number <= (SELECT sequence_number FROM assessments WHERE id = ?)
    ORDER BY sequence_number DESC LIMIT ?`,
    [scaleId, assessmentId, MAX_TREND_POINT_COUNT],
  );
  return points.reverse();
}

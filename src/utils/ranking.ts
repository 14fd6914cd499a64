import type { JobContext, Measure, MeasureType } from './content';
import { filterByZone, sortByPriority } from './relevance';
import type { ScaleScore } from './scoring';

const MAX_QUICK_WIN_DURATION_MIN = 10;
const FALLBACK_SCALE_COUNT = 3;

export interface RankedMeasure {
  measure: Measure;
  /** The measure's linked scale with the highest priority. */
  score: ScaleScore;
  isRecommended: boolean;
}

export interface MeasureFilters {
  type: MeasureType | null;
  favoritesOnly: boolean;
  quickWinsOnly: boolean;
}

export function isQuickWin(measure: Measure): boolean {
  return measure.durationMin <= MAX_QUICK_WIN_DURATION_MIN;
}

/** Returns 1 for a measure made for `jobContext`, -1 for one made for others only, else 0. */
function rateJobContextMatch({ jobContexts }: Measure, jobContext: JobContext | null): number {
  if (!jobContexts) {
    return 0;
  }
  return jobContext !== null && jobContexts.includes(jobContext) ? 1 : -1;
}

/** Returns every measure that is linked to one of `scores`, most fitting first. */
export function rankMeasures(
  measures: Measure[],
  scores: ScaleScore[],
  jobContext: JobContext | null,
): RankedMeasure[] {
  const sortedScores = sortByPriority(scores);
  const developmentFields = filterByZone(scores, 'development');
  const targetScores =
    developmentFields.length > 0 ? developmentFields : sortedScores.slice(0, FALLBACK_SCALE_COUNT);

  return measures
    .flatMap(measure => {
      const score = sortedScores.find(({ scale }) => measure.scaleIds.includes(scale.id));
      return score ? [{ measure, score, isRecommended: targetScores.includes(score) }] : [];
    })
    .sort(
      (left, right) =>
        right.score.priority - left.score.priority ||
        rateJobContextMatch(right.measure, jobContext) -
          rateJobContextMatch(left.measure, jobContext) ||
        // Quick wins are the shortest measures, so this also puts them first.
        left.measure.durationMin - right.measure.durationMin,
    );
}

/** The favorites filter also shows a favorite that is no longer recommended. */
export function filterMeasures(
  rankedMeasures: RankedMeasure[],
  filters: MeasureFilters,
  favoriteIds: string[],
): RankedMeasure[] {
  return rankedMeasures.filter(
    ({ measure, isRecommended }) =>
      (filters.favoritesOnly ? favoriteIds.includes(measure.id) : isRecommended) &&
      (filters.type === null || measure.type === filters.type) &&
      (!filters.quickWinsOnly || isQuickWin(measure)),
  );
}

export function findTopQuickWin(rankedMeasures: RankedMeasure[]): RankedMeasure | undefined {
  return rankedMeasures.find(({ measure, isRecommended }) => isRecommended && isQuickWin(measure));
}

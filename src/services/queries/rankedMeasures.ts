import { useMemo } from 'react';

import { rankMeasures, type RankedMeasure } from '../../utils/ranking';
import type { ScaleScore } from '../../utils/scoring';
import { useContent } from '../content/ContentContext';
import { usePreferences } from './preferences';

/** Ranks by the current job context, so that a change in Settings takes effect at once. */
export function useRankedMeasures(scores: ScaleScore[]): RankedMeasure[] {
  const { measures } = useContent();
  const { jobContext } = usePreferences();
  return useMemo(() => rankMeasures(measures, scores, jobContext), [measures, scores, jobContext]);
}

import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { HistoryEntry, Results, TrendPoint } from '../../utils/results';
import { useContent } from '../content/ContentContext';
import {
  countCompletedAssessments,
  findCompletedAssessment,
  listHistory,
} from '../database/assessments';
import { useDatabase } from '../database/DatabaseContext';
import { joinScales, listScores, listTrend } from '../database/scaleScores';
import { ASSESSMENTS_KEY } from './assessments';

const HISTORY_PAGE_SIZE = 20;

/**
 * Returns the results of `assessmentId`, or of the latest completed assessment if that is null.
 * The value is undefined while loading, and null if there is no such assessment.
 */
export function useResults(assessmentId: string | null): Results | null | undefined {
  const database = useDatabase();
  const { scales } = useContent();
  const { data } = useQuery({
    queryKey: [...ASSESSMENTS_KEY, 'results', assessmentId],
    queryFn: async () => {
      const assessment = await findCompletedAssessment(database, assessmentId);
      return assessment && { assessment, storedScores: await listScores(database, assessment.id) };
    },
  });
  return useMemo(
    () => data && { assessment: data.assessment, scores: joinScales(data.storedScores, scales) },
    [data, scales],
  );
}

export function useCompletedCount(): number | undefined {
  const database = useDatabase();
  return useQuery({
    queryKey: [...ASSESSMENTS_KEY, 'count'],
    queryFn: () => countCompletedAssessments(database),
  }).data;
}

/** Returns the completed assessments that are loaded so far, latest first. */
export function useHistory(): { entries: HistoryEntry[] | undefined; loadMore(): void } {
  const database = useDatabase();
  const { data, fetchNextPage } = useInfiniteQuery({
    queryKey: [...ASSESSMENTS_KEY, 'history'],
    queryFn: ({ pageParam }) =>
      listHistory(database, { limit: HISTORY_PAGE_SIZE, offset: pageParam }),
    initialPageParam: 0,
    getNextPageParam: (lastPage, pages) =>
      lastPage.length < HISTORY_PAGE_SIZE ? null : pages.length * HISTORY_PAGE_SIZE,
  });
  const entries = useMemo(() => data?.pages.flat(), [data]);
  // Canceling the refetch that follows a deletion would keep the deleted entry in the list.
  return { entries, loadMore: () => fetchNextPage({ cancelRefetch: false }) };
}

export function useTrend(assessmentId: string, scaleId: string): TrendPoint[] | undefined {
  const database = useDatabase();
  return useQuery({
    queryKey: [...ASSESSMENTS_KEY, 'trend', assessmentId, scaleId],
    queryFn: () => listTrend(database, assessmentId, scaleId),
  }).data;
}

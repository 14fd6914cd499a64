import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { UseMutationResult } from '@tanstack/react-query';

import type { Assessment, Responses } from '../../utils/assessment';
import { useContent } from '../content/ContentContext';
import { deleteAssessment, findCurrentAssessment } from '../database/assessments';
import { useDatabase } from '../database/DatabaseContext';
import { useDependencies } from '../dependencies';
import { completeIfAnswered, ensureOpenAssessment } from '../lifecycle';
import { DELETION_META, refreshQueries } from './queryClient';
import { createResponsesQuery } from './responses';

/** The prefix of every query whose data changes when an assessment starts, completes or goes. */
export const ASSESSMENTS_KEY = ['assessments'];

/** Returns undefined while loading, and null on a fresh install. */
export function useCurrentAssessment(): Assessment | null | undefined {
  const database = useDatabase();
  return useQuery({
    queryKey: [...ASSESSMENTS_KEY, 'current'],
    queryFn: () => findCurrentAssessment(database),
  }).data;
}

export function useEnsureOpenAssessment(): UseMutationResult<
  string,
  Error,
  { discardOpen: boolean }
> {
  const database = useDatabase();
  const queryClient = useQueryClient();
  const { clock } = useDependencies();
  return useMutation({
    mutationFn: options => ensureOpenAssessment(database, options, clock.now()),
    onSuccess: async assessmentId => {
      // The screens would be blank between learning the new ID and reading its responses.
      await queryClient.prefetchQuery(createResponsesQuery(database, assessmentId));
      await refreshQueries(queryClient, ASSESSMENTS_KEY);
    },
  });
}

/** Resolves to the stored responses. It runs after all queued writes, so it sees any that failed. */
export function useCompleteIfAnswered(): UseMutationResult<Responses, Error, string> {
  const database = useDatabase();
  const queryClient = useQueryClient();
  const { clock } = useDependencies();
  const content = useContent();
  return useMutation({
    mutationFn: async assessmentId => {
      const { responses, hasCompleted } = await completeIfAnswered(
        database,
        content,
        assessmentId,
        clock.now(),
      );
      if (hasCompleted) {
        await refreshQueries(queryClient, ASSESSMENTS_KEY);
      }
      return responses;
    },
  });
}

export function useDeleteAssessment(): UseMutationResult<void, Error, string> {
  const database = useDatabase();
  const queryClient = useQueryClient();
  return useMutation({
    meta: DELETION_META,
    mutationFn: assessmentId => deleteAssessment(database, assessmentId),
    onSuccess: () => refreshQueries(queryClient, ASSESSMENTS_KEY),
  });
}

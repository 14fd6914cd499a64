import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { UseMutationResult } from '@tanstack/react-query';

import { findNextBlock, type Assessment, type Responses } from '../../utils/assessment';
import { scoreScales } from '../../utils/scoring';
import { useContent } from '../content/ContentContext';
import {
  completeAssessment,
  deleteAssessment,
  findCurrentAssessment,
  startAssessment,
} from '../database/assessments';
import { useDatabase } from '../database/DatabaseContext';
import { readPreferences } from '../database/preferences';
import { readResponses } from '../database/responses';
import { useDependencies } from '../dependencies';
import { refreshQueries } from './queryClient';
import { getResponsesKey } from './responses';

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

/** Resolves to the ID of the assessment in progress, which is kept unless `discardOpen` is set. */
export function useStartAssessment(): UseMutationResult<string, Error, { discardOpen: boolean }> {
  const database = useDatabase();
  const queryClient = useQueryClient();
  const { clock } = useDependencies();
  return useMutation({
    mutationFn: async ({ discardOpen }) => {
      const current = await findCurrentAssessment(database);
      if (current?.status === 'in_progress' && !discardOpen) {
        return current.id;
      }
      const { jobContext } = await readPreferences(database);
      const id = await startAssessment(database, jobContext, clock.now());
      // Saves a read, during which the screen would be blank.
      queryClient.setQueryData<Responses>(getResponsesKey(id), {});
      return id;
    },
    onSuccess: () => refreshQueries(queryClient, ASSESSMENTS_KEY),
  });
}

/**
 * Completes the assessment in progress if every item has a stored response, and resolves to those
 * responses. It runs after all queued writes, so it sees any that failed.
 */
export function useCompleteIfAnswered(): UseMutationResult<Responses, Error, string> {
  const database = useDatabase();
  const queryClient = useQueryClient();
  const { clock } = useDependencies();
  const { blocks, scales } = useContent();
  return useMutation({
    mutationFn: async assessmentId => {
      const current = await findCurrentAssessment(database);
      const responses = await readResponses(database, assessmentId);
      const isOpen = current?.id === assessmentId && current.status === 'in_progress';
      if (isOpen && !findNextBlock(blocks, responses)) {
        const scores = scoreScales(scales, responses);
        await completeAssessment(database, assessmentId, scores, clock.now());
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
    mutationFn: assessmentId => deleteAssessment(database, assessmentId),
    onSuccess: () => refreshQueries(queryClient, ASSESSMENTS_KEY),
  });
}

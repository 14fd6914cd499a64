import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { UseMutationResult } from '@tanstack/react-query';

import type { Responses } from '../../utils/assessment';
import type { Database } from '../database/Database';
import { useDatabase } from '../database/DatabaseContext';
import { readResponses, saveResponse, type ItemResponse } from '../database/responses';
import { useDependencies } from '../dependencies';

function getResponsesKey(assessmentId: string | null): unknown[] {
  return ['responses', assessmentId];
}

export function createResponsesQuery(
  database: Database,
  assessmentId: string | null,
): { queryKey: unknown[]; queryFn(): Promise<Responses> } {
  return {
    queryKey: getResponsesKey(assessmentId),
    queryFn: async () => (assessmentId === null ? {} : readResponses(database, assessmentId)),
  };
}

/** A covered screen passes `subscribed: false`, so that an answer does not render it again. */
export function useResponses(
  assessmentId: string | null,
  { subscribed = true } = {},
): Responses | undefined {
  const database = useDatabase();
  return useQuery({ ...createResponsesQuery(database, assessmentId), subscribed }).data;
}

export function useSaveResponse(
  assessmentId: string,
): UseMutationResult<void, Error, ItemResponse> {
  const database = useDatabase();
  const queryClient = useQueryClient();
  const { clock } = useDependencies();
  return useMutation({
    mutationFn: response => saveResponse(database, assessmentId, response, clock.now()),
    onSuccess: (_, { itemId, value }) => {
      queryClient.setQueryData<Responses>(getResponsesKey(assessmentId), responses => ({
        ...responses,
        [itemId]: value,
      }));
    },
  });
}

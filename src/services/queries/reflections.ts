import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { UseMutationResult } from '@tanstack/react-query';

import { useDatabase } from '../database/DatabaseContext';
import { readReflections, saveReflection, type Reflections } from '../database/reflections';
import { useDependencies } from '../dependencies';
import { refreshQueries } from './queryClient';

const getReflectionsKey = (assessmentId: string): string[] => ['reflections', assessmentId];

export function useReflections(assessmentId: string): Reflections | undefined {
  const database = useDatabase();
  return useQuery({
    queryKey: getReflectionsKey(assessmentId),
    queryFn: () => readReflections(database, assessmentId),
  }).data;
}

export function useSaveReflection(
  assessmentId: string,
  blockId: string,
): UseMutationResult<void, Error, string> {
  const database = useDatabase();
  const queryClient = useQueryClient();
  const { clock } = useDependencies();
  return useMutation({
    mutationFn: text => saveReflection(database, assessmentId, { blockId, text }, clock.now()),
    onSuccess: () => refreshQueries(queryClient, getReflectionsKey(assessmentId)),
  });
}

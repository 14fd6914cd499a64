import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import {
  countCheckedSteps,
  listCheckedIndexes,
  saveCheckedIndexes,
} from '../database/checkedSteps';
import { useDatabase } from '../database/DatabaseContext';
import { refreshQueries } from './queryClient';

const CHECKED_STEPS_KEY = ['checkedSteps'];

/** `checkedIndexes` follows a tap at once, and reverts if the write fails. */
export function useCheckedSteps(measureId: string): {
  checkedIndexes: number[] | undefined;
  setCheckedIndexes(stepIndexes: number[]): void;
} {
  const database = useDatabase();
  const queryClient = useQueryClient();
  const queryKey = [...CHECKED_STEPS_KEY, 'indexes', measureId];
  const { data } = useQuery({ queryKey, queryFn: () => listCheckedIndexes(database, measureId) });
  const { mutate, isPending, variables } = useMutation({
    mutationFn: (stepIndexes: number[]) => saveCheckedIndexes(database, measureId, stepIndexes),
    onSuccess: () => refreshQueries(queryClient, CHECKED_STEPS_KEY),
  });
  return { checkedIndexes: isPending ? variables : data, setCheckedIndexes: mutate };
}

/** All measures share one query. */
export function useCheckedStepCount(measureId: string): number {
  const database = useDatabase();
  const { data } = useQuery({
    queryKey: [...CHECKED_STEPS_KEY, 'counts'],
    queryFn: () => countCheckedSteps(database),
    select: countsByMeasure => countsByMeasure[measureId],
  });
  return data ?? 0;
}

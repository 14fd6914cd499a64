import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { listCheckedIndexes, saveCheckedIndexes } from '../database/checkedSteps';
import { useDatabase } from '../database/DatabaseContext';
import { refreshQueries } from './queryClient';

/** `checkedIndexes` follows a tap at once, and reverts if the write fails. */
export function useCheckedSteps(measureId: string): {
  checkedIndexes: number[] | undefined;
  setCheckedIndexes(stepIndexes: number[]): void;
} {
  const database = useDatabase();
  const queryClient = useQueryClient();
  const queryKey = ['checkedSteps', measureId];
  const { data } = useQuery({ queryKey, queryFn: () => listCheckedIndexes(database, measureId) });
  const { mutate, isPending, variables } = useMutation({
    mutationFn: (stepIndexes: number[]) => saveCheckedIndexes(database, measureId, stepIndexes),
    onSuccess: () => refreshQueries(queryClient, queryKey),
  });
  return { checkedIndexes: isPending ? variables : data, setCheckedIndexes: mutate };
}

import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import { useDatabase } from '../database/DatabaseContext';
import { deleteAllData } from '../database/deleteAllData';
import { DELETION_META } from './queryClient';

export function useDeleteAllData(): UseMutationResult<void, Error, void> {
  const database = useDatabase();
  const queryClient = useQueryClient();
  return useMutation({
    meta: DELETION_META,
    mutationFn: () => deleteAllData(database),
    // Also on failure: the rows may be gone although compacting the file failed.
    onSettled: () => queryClient.resetQueries(),
  });
}

import { MutationCache, QueryClient } from '@tanstack/react-query';

/** Tells the user that a failed mutation was a deletion. */
export const DELETION_META = { isDeletion: true };

export function createQueryClient(onMutationError: (isDeletion: boolean) => void): QueryClient {
  return new QueryClient({
    mutationCache: new MutationCache({
      onError: (_error, _variables, _result, { meta }) => onMutationError(meta === DELETION_META),
    }),
    defaultOptions: {
      // The default network mode pauses while offline and resumes mutations unasked.
      queries: {
        networkMode: 'always',
        retry: false,
        // Only this app writes to the database, and every mutation updates the cache.
        staleTime: Infinity,
        gcTime: Infinity,
        throwOnError: true,
      },
      mutations: {
        networkMode: 'always',
        retry: false,
        // A finished mutation holds the text that it saved, so it is dropped at once.
        gcTime: 100,
        // Mutations of one scope run in turn, so writes are committed in tap order.
        scope: { id: 'database' },
      },
    },
  });
}

/** Also refetches queries without a mounted screen, which would otherwise open on old data. */
export function refreshQueries(queryClient: QueryClient, queryKey: string[]): Promise<void> {
  return queryClient.invalidateQueries({ queryKey, refetchType: 'all' });
}

import { MutationCache, QueryClient } from '@tanstack/react-query';

export function createQueryClient(onMutationError: () => void): QueryClient {
  return new QueryClient({
    mutationCache: new MutationCache({ onError: onMutationError }),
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
        gcTime: 1000,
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

import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useDatabase } from '../database/DatabaseContext';
import { addFavorite, listFavoriteIds, removeFavorite } from '../database/favorites';
import { useDependencies } from '../dependencies';
import { refreshQueries } from './queryClient';

const FAVORITES_KEY = ['favorites'];

export function useFavoriteIds(): string[] | undefined {
  const database = useDatabase();
  return useQuery({ queryKey: FAVORITES_KEY, queryFn: () => listFavoriteIds(database) }).data;
}

/** `isFavorite` follows a tap at once, and reverts if the write fails. */
export function useFavorite(measureId: string): {
  isFavorite: boolean;
  setFavorite(isFavorite: boolean): void;
} {
  const database = useDatabase();
  const queryClient = useQueryClient();
  const { clock } = useDependencies();
  const { data: isStored = false } = useQuery({
    queryKey: FAVORITES_KEY,
    queryFn: () => listFavoriteIds(database),
    select: favoriteIds => favoriteIds.includes(measureId),
  });
  const { mutate, isPending, variables } = useMutation({
    mutationFn: (isFavorite: boolean) =>
      isFavorite
        ? addFavorite(database, measureId, clock.now())
        : removeFavorite(database, measureId),
    onSuccess: () => refreshQueries(queryClient, FAVORITES_KEY),
  });
  return { isFavorite: isPending ? variables : isStored, setFavorite: mutate };
}

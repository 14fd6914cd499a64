import { skipToken, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';

import { DEFAULT_PREFERENCES, type Preferences } from '../../utils/preferences';
import type { Database } from '../database/Database';
import { useDatabase } from '../database/DatabaseContext';
import { readPreferences, savePreferences } from '../database/preferences';
import { refreshQueries } from './queryClient';

const PREFERENCES_KEY = ['preferences'];

/** For startup, which shows its own failure screen. It waits while `database` is undefined. */
export function usePreferencesQuery(database: Database | undefined): UseQueryResult<Preferences> {
  return useQuery({
    queryKey: PREFERENCES_KEY,
    queryFn: database ? () => readPreferences(database) : skipToken,
    throwOnError: false,
  });
}

/** For screens, which render only after startup has loaded the preferences. */
export function usePreferences(): Preferences {
  return usePreferencesQuery(useDatabase()).data ?? DEFAULT_PREFERENCES;
}

export function useSavePreferences(): UseMutationResult<void, Error, Partial<Preferences>> {
  const database = useDatabase();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: changes => savePreferences(database, changes),
    onSuccess: () => refreshQueries(queryClient, PREFERENCES_KEY),
  });
}

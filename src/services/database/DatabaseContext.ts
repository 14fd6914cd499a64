import { createContext } from 'react';

import { useRequiredContext } from '../useRequiredContext';
import type { Database } from './Database';

export const DatabaseContext = createContext<Database | null>(null);

export function useDatabase(): Database {
  return useRequiredContext(DatabaseContext, 'DatabaseContext');
}

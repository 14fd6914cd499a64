import { useEffect, useRef, useState } from 'react';

import { useDependencies } from '../dependencies';
import type { Database } from './Database';
import { prepareDatabase } from './prepareDatabase';

interface Connection {
  database?: Database;
  error?: unknown;
}

/** Opens and migrates the database. It is held outside the query cache, which gets cleared. */
export function useDatabaseConnection(): Connection & { retry(): void } {
  const { openDatabase } = useDependencies();
  const [connection, setConnection] = useState<Connection>({});
  const [retryCount, setRetryCount] = useState(0);
  const openedDatabase = useRef<Database>(undefined);

  useEffect(() => {
    const connect = async (): Promise<Database> => {
      openedDatabase.current ??= await openDatabase();
      await prepareDatabase(openedDatabase.current);
      return openedDatabase.current;
    };
    connect().then(
      database => setConnection({ database }),
      (error: unknown) => setConnection({ error }),
    );
  }, [openDatabase, retryCount]);

  const retry = (): void => {
    setConnection({});
    setRetryCount(retryCount + 1);
  };
  return { ...connection, retry };
}

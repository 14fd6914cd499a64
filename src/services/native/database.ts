import SQLite, { type SQLError } from 'react-native-sqlite-storage';

import type { Database, SqlStatement, SqlValue } from '../database/Database';

const DATABASE_NAME = 'leeway.db';
export const OPEN_TIMEOUT_MS = 10_000;

/** The library's type declarations omit sqlBatch and give executeSql the wrong callbacks. */
interface Connection {
  executeSql<Row>(
    sql: string,
    parameters: SqlValue[],
    onSuccess: (result: { rows: { raw(): Row[] } }) => void,
    onError: (error: SQLError) => void,
  ): void;
  sqlBatch(
    statements: SqlStatement[],
    onSuccess: () => void,
    onError: (error: SQLError) => void,
  ): void;
}

/** Uses callbacks, because the library's promise mode resolves even when opening fails. */
function openConnection(): Promise<Connection> {
  return new Promise((resolve, reject) => {
    const timeoutId = setTimeout(
      () => reject(new Error(`opening ${DATABASE_NAME} timed out after ${OPEN_TIMEOUT_MS} ms`)),
      OPEN_TIMEOUT_MS,
    );
    SQLite.openDatabase(
      // On iOS, the location 'default' is a directory that backups exclude.
      { name: DATABASE_NAME, location: 'default' },
      connection => {
        clearTimeout(timeoutId);
        resolve(connection as unknown as Connection);
      },
      error => {
        clearTimeout(timeoutId);
        reject(new Error(`opening ${DATABASE_NAME} failed: ${error.message}`));
      },
    );
  });
}

export async function openDatabase(): Promise<Database> {
  const connection = await openConnection();

  // The library reports errors as plain objects, which have no stack trace.
  return {
    query: <Row>(sql: string, parameters: SqlValue[] = []) =>
      new Promise<Row[]>((resolve, reject) =>
        connection.executeSql<Row>(
          sql,
          parameters,
          result => resolve(result.rows.raw()),
          error => reject(new Error(error.message)),
        ),
      ),
    executeBatch: statements =>
      new Promise((resolve, reject) =>
        connection.sqlBatch(statements, resolve, error => reject(new Error(error.message))),
      ),
  };
}

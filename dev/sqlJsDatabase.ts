import type { Database as SqlJsConnection } from 'sql.js';

import type { Database, SqlValue } from '../src/services/database/Database';

export function runQuery<Row>(
  connection: SqlJsConnection,
  sql: string,
  parameters: SqlValue[],
): Row[] {
  return connection
    .exec(sql, parameters)
    .flatMap(({ columns, values }) =>
      values.map(row => Object.fromEntries(columns.map((column, index) => [column, row[index]]))),
    ) as Row[];
}

/** Implements the app's database interface on sql.js, which is real SQLite in WebAssembly. */
export function createSqlJsDatabase(
  connection: SqlJsConnection,
  onCommit?: () => Promise<void>,
): Database {
  return {
    query: async (sql, parameters = []) => runQuery(connection, sql, parameters),
    async executeBatch(statements) {
      connection.run('BEGIN');
      try {
        statements.forEach(([sql, parameters]) => connection.run(sql, parameters));
        connection.run('COMMIT');
      } catch (error) {
        connection.run('ROLLBACK');
        throw error;
      }
      await onCommit?.();
    },
  };
}

/** Returns the bytes of the database file. */
export function exportDatabaseFile(connection: SqlJsConnection): Uint8Array {
  // export() reopens the connection, which resets its pragmas.
  const restoreStatements = ['foreign_keys', 'secure_delete'].map(
    name => `PRAGMA ${name} = ${connection.exec(`PRAGMA ${name}`)[0]?.values[0]?.[0]}`,
  );
  const bytes = connection.export();
  restoreStatements.forEach(sql => connection.run(sql));
  return bytes;
}

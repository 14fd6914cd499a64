import initSqlJs, { type Database as SqlJsConnection } from 'sql.js';

import type { Database } from '../../src/services/database/Database';
import { listTableNames } from '../../src/services/database/deleteAllData';
import { prepareDatabase } from '../../src/services/database/prepareDatabase';
import { createSqlJsDatabase } from '../sqlJsDatabase';

export async function openConnection(fileBytes?: Uint8Array): Promise<SqlJsConnection> {
  const sqlJs = await initSqlJs();
  return new sqlJs.Database(fileBytes);
}

/** Opens and migrates an in-memory database, as a launch does. Without `fileBytes` it is empty. */
export async function openMigratedDatabase(
  fileBytes?: Uint8Array,
): Promise<{ connection: SqlJsConnection; database: Database }> {
  const connection = await openConnection(fileBytes);
  const database = createSqlJsDatabase(connection);
  await prepareDatabase(database);
  return { connection, database };
}

export async function createTestDatabase(): Promise<Database> {
  return (await openMigratedDatabase()).database;
}

/** Appends a statement that fails inside the transaction, after the others have run. */
export function injectWriteFailures(database: Database, shouldFail: () => boolean): Database {
  return {
    query: database.query,
    executeBatch: statements =>
      database.executeBatch(
        shouldFail() ? [...statements, ['SELECT simulated_write_failure']] : statements,
      ),
  };
}

export async function countRows(database: Database, tableName: string): Promise<number> {
  return (await database.query(`SELECT 1 FROM ${tableName}`)).length;
}

export async function listNonEmptyTables(database: Database): Promise<string[]> {
  const tableNames = await listTableNames(database);
  const rowCounts = await Promise.all(tableNames.map(name => countRows(database, name)));
  return tableNames.filter((_, index) => rowCounts[index] !== 0);
}

import type { Database, SqlStatement } from './Database';

/** Reads the names from the schema, so that a table added later is included. */
export async function listTableNames(database: Database): Promise<string[]> {
  const rows = await database.query<{ name: string }>(
    `SELECT name FROM sqlite_master
    WHERE type = 'table' AND name NOT LIKE 'sqlite_%' AND name <> 'android_metadata'`,
  );
  return rows.map(({ name }) => name);
}

export async function deleteAllData(database: Database): Promise<void> {
  const tableNames = await listTableNames(database);
  await database.executeBatch([
    ['PRAGMA defer_foreign_keys = ON'],
    ...tableNames.map((tableName): SqlStatement => [`DELETE FROM "${tableName}"`]),
  ]);
  // Deleted text stays in free pages and in the write-ahead log until both are rewritten.
  await database.query('VACUUM');
  await database.query('PRAGMA wal_checkpoint(TRUNCATE)');
}

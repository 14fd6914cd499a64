import type { Database, SqlStatement } from './Database';
import { MIGRATIONS } from './migrations';

export class NewerSchemaError extends Error {
  constructor(storedVersion: number, supportedVersion: number) {
    super(`user_version must be at most ${supportedVersion}, received ${storedVersion}`);
    this.name = 'NewerSchemaError';
  }
}

/** Configures the connection, then applies each outstanding migration in its own transaction. */
export async function prepareDatabase(
  database: Database,
  migrations: string[][] = MIGRATIONS,
): Promise<void> {
  await database.query('PRAGMA foreign_keys = ON');
  await database.query('PRAGMA secure_delete = ON');

  const [row] = await database.query<{ user_version: number }>('PRAGMA user_version');
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > migrations.length) {
    throw new NewerSchemaError(storedVersion, migrations.length);
  }

  for (const [index, migration] of migrations.entries()) {
    const version = index + 1;
    if (version > storedVersion) {
      await database.executeBatch([
        ...migration.map((sql): SqlStatement => [sql]),
        [`PRAGMA user_version = ${version}`],
      ]);
    }
  }
}

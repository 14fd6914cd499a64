import { DEFAULT_PREFERENCES, type Preferences } from '../../utils/preferences';
import type { Database, SqlStatement } from './Database';

export async function readPreferences(database: Database): Promise<Preferences> {
  const rows = await database.query<{ name: string; jsonValue: string }>(
    'SELECT name, json_value AS jsonValue FROM preferences',
  );
  const storedEntries = rows.map(({ name, jsonValue }) => [name, JSON.parse(jsonValue)]);
  return { ...DEFAULT_PREFERENCES, ...Object.fromEntries(storedEntries) };
}

export function savePreferences(database: Database, changes: Partial<Preferences>): Promise<void> {
  return database.executeBatch(
    Object.entries(changes).map(([name, value]): SqlStatement => [
      'INSERT OR REPLACE INTO preferences (name, json_value) VALUES (?, ?)',
      [name, JSON.stringify(value)],
    ]),
  );
}

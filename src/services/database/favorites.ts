import type { Database } from './Database';

export async function listFavoriteIds(database: Database): Promise<string[]> {
  const rows = await database.query<{ measureId: string }>(
    'SELECT measure_id AS measureId FROM favorites',
  );
  return rows.map(({ measureId }) => measureId);
}

export function addFavorite(database: Database, measureId: string, now: Date): Promise<void> {
  return database.executeBatch([
    [
      'INSERT OR IGNORE INTO favorites (measure_id, created_at) VALUES (?, ?)',
      [measureId, now.toISOString()],
    ],
  ]);
}

export function removeFavorite(database: Database, measureId: string): Promise<void> {
  return database.executeBatch([['DELETE FROM favorites WHERE measure_id = ?', [measureId]]]);
}

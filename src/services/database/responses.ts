import type { Responses, ResponseValue } from '../../utils/assessment';
import type { Database } from './Database';

export interface ItemResponse {
  itemId: string;
  value: ResponseValue;
}

export async function readResponses(database: Database, assessmentId: string): Promise<Responses> {
  const rows = await database.query<ItemResponse>(
    'SELECT item_id AS itemId, value FROM responses WHERE assessment_id = ?',
    [assessmentId],
  );
  return Object.fromEntries(rows.map(({ itemId, value }) => [itemId, value]));
}

export function saveResponse(
  database: Database,
  assessmentId: string,
  { itemId, value }: ItemResponse,
  now: Date,
): Promise<void> {
  return database.executeBatch([
    [
      `INSERT OR REPLACE INTO responses (assessment_id, item_id, value, answered_at)
      VALUES (?, ?, ?, ?)`,
      [assessmentId, itemId, value, now.toISOString()],
    ],
  ]);
}

import type { Database, SqlStatement } from './Database';

export async function listCheckedIndexes(database: Database, measureId: string): Promise<number[]> {
  const rows = await database.query<{ stepIndex: number }>(
    'SELECT step_index AS stepIndex FROM checked_steps WHERE measure_id = ?',
    [measureId],
  );
  return rows.map(({ stepIndex }) => stepIndex);
}

export function saveCheckedIndexes(
  database: Database,
  measureId: string,
  stepIndexes: number[],
): Promise<void> {
  return database.executeBatch([
    ['DELETE FROM checked_steps WHERE measure_id = ?', [measureId]],
    ...stepIndexes.map((stepIndex): SqlStatement => [
      'INSERT INTO checked_steps (measure_id, step_index) VALUES (?, ?)',
      [measureId, stepIndex],
    ]),
  ]);
}

/** Returns the number of checked steps by measure ID. */
export async function countCheckedSteps(
  database: Database,
): Promise<Partial<Record<string, number>>> {
  const rows = await database.query<{ measureId: string; stepCount: number }>(
    'SELECT measure_id AS measureId, COUNT(*) AS stepCount FROM checked_steps GROUP BY measure_id',
  );
  return Object.fromEntries(rows.map(({ measureId, stepCount }) => [measureId, stepCount]));
}

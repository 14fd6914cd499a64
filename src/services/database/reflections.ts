import type { Database } from './Database';

/** Reflection text by block ID. */
export type Reflections = Partial<Record<string, string>>;

interface Reflection {
  blockId: string;
  text: string;
}

export async function readReflections(
  database: Database,
  assessmentId: string,
): Promise<Reflections> {
  const rows = await database.query<Reflection>(
    'SELECT block_id AS blockId, text FROM reflections WHERE assessment_id = ?',
    [assessmentId],
  );
  return Object.fromEntries(rows.map(({ blockId, text }) => [blockId, text]));
}

/** Blank text deletes the reflection. */
export function saveReflection(
  database: Database,
  assessmentId: string,
  { blockId, text }: Reflection,
  now: Date,
): Promise<void> {
  const key = [assessmentId, blockId];
  if (text.trim() === '') {
    return database.executeBatch([
      ['DELETE FROM reflections WHERE assessment_id = ? AND block_id = ?', key],
    ]);
  }
  return database.executeBatch([
    [
      `INSERT OR IGNORE INTO reflections (assessment_id, block_id, text, created_at)
      VALUES (?, ?, '', ?)`,
      [...key, now.toISOString()],
    ],
    ['UPDATE reflections SET text = ? WHERE assessment_id = ? AND block_id = ?', [text, ...key]],
  ]);
}

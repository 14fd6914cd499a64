import { createCompletedAssessment } from '../../../dev/scenarios/seed';
import { exportDatabaseFile } from '../../../dev/sqlJsDatabase';
import { content } from '../../../dev/testing/content';
import {
  createTestDatabase,
  listNonEmptyTables,
  openMigratedDatabase,
} from '../../../dev/testing/testDatabase';
import { deleteAllData } from './deleteAllData';
import { saveReflection } from './reflections';

it('empties a table that a later migration adds', async () => {
  const database = await createTestDatabase();
  const id = await createCompletedAssessment(database, content);
  await database.executeBatch([
    ['CREATE TABLE added (assessment_id TEXT REFERENCES assessments (id))'],
    ['INSERT INTO added VALUES (?)', [id]],
  ]);

  await deleteAllData(database);

  expect(await listNonEmptyTables(database)).toEqual([]);
});

it('leaves no reflection text in the database file', async () => {
  const { connection, database } = await openMigratedDatabase();
  const containsText = (): boolean =>
    Buffer.from(exportDatabaseFile(connection)).includes('secret');
  const id = await createCompletedAssessment(database, content);
  await saveReflection(database, id, { blockId: 'work_content', text: 'secret' }, new Date());
  expect(containsText()).toBe(true);

  await deleteAllData(database);

  expect(containsText()).toBe(false);
});

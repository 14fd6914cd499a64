import { createCompletedAssessment } from '../../../dev/scenarios/seed';
import { content } from '../../../dev/testing/content';
import { countRows, createTestDatabase } from '../../../dev/testing/testDatabase';
import type { Database } from './Database';
import { MIGRATIONS } from './migrations';
import { NewerSchemaError, prepareDatabase } from './prepareDatabase';

const BROKEN_MIGRATION = ['DELETE FROM responses', 'CREATE TABLE added (id TEXT)', 'NOT SQL'];

let database: Database;

beforeEach(async () => {
  database = await createTestDatabase();
  await createCompletedAssessment(database, content);
});

it('applies only the outstanding migrations', async () => {
  await prepareDatabase(database, [...MIGRATIONS, ['CREATE TABLE added (id TEXT)']]);

  expect(await database.query('PRAGMA user_version')).toEqual([
    { user_version: MIGRATIONS.length + 1 },
  ]);
});

it('rolls back a migration that fails', async () => {
  await expect(prepareDatabase(database, [...MIGRATIONS, BROKEN_MIGRATION])).rejects.toThrow();

  expect(await countRows(database, 'responses')).toBe(88);
});

it('runs a failed migration again from its first statement', async () => {
  await prepareDatabase(database, [...MIGRATIONS, BROKEN_MIGRATION]).catch(() => {});

  await prepareDatabase(database, [...MIGRATIONS, ['CREATE TABLE added (id TEXT)']]);

  expect(await countRows(database, 'added')).toBe(0);
});

it('refuses the database of a newer version without erasing it', async () => {
  await database.query(`PRAGMA user_version = ${MIGRATIONS.length + 1}`);

  await expect(prepareDatabase(database)).rejects.toThrow(NewerSchemaError);
  expect(await countRows(database, 'responses')).toBe(88);
});

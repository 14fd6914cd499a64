import type { Database as SqlJsConnection } from 'sql.js';

import { runQuery } from '../../../dev/sqlJsDatabase';
import { openConnection } from '../../../dev/testing/testDatabase';
import type { SqlValue } from '../database/Database';

// These tests run the library's JavaScript over a fake of its native module.

type Callback = (result?: unknown) => void;
type NativeStatement = { sql: string; params: SqlValue[] };

function executeStatement(connection: SqlJsConnection, { sql, params }: NativeStatement) {
  try {
    const rows = runQuery(connection, sql, params);
    // Android omits the rows property of an empty result.
    return { type: 'success', result: rows.length > 0 ? { rows } : {} };
  } catch (error) {
    return { type: 'error', result: { message: (error as Error).message } };
  }
}

async function loadAdapter() {
  const connection = await openConnection();
  connection.run('CREATE TABLE favorite (measure_id TEXT PRIMARY KEY)');
  const nativeModule = {
    open: jest.fn((_options: object, onSuccess: Callback, _onError: Callback) => onSuccess()),
    backgroundExecuteSqlBatch: (request: { executes: NativeStatement[] }, onSuccess: Callback) =>
      onSuccess(request.executes.map(statement => executeStatement(connection, statement))),
  };

  // The library keeps its open connections in module state.
  jest.resetModules();
  require('react-native').NativeModules.SQLite = nativeModule;
  return { nativeModule, ...(await import('./database')) };
}

async function openTestDatabase() {
  const { openDatabase } = await loadAdapter();
  return openDatabase();
}

const INSERT_FAVORITE = 'INSERT INTO favorite VALUES (?)';

afterEach(() => jest.useRealTimers());

describe('openDatabase', () => {
  it('uses the directory that iOS excludes from backups', async () => {
    const { nativeModule, openDatabase } = await loadAdapter();

    await openDatabase();

    expect(nativeModule.open.mock.calls[0]?.[0]).toMatchObject({ dblocation: 'nosync' });
  });

  it('rejects when the native module fails', async () => {
    const { nativeModule, openDatabase } = await loadAdapter();
    nativeModule.open.mockImplementation((_options, _onSuccess, onError) => onError());

    await expect(openDatabase()).rejects.toThrow('opening leeway.db failed');
  });

  it('rejects when the native module never calls back', async () => {
    const { nativeModule, openDatabase, OPEN_TIMEOUT_MS } = await loadAdapter();
    nativeModule.open.mockImplementation(() => {});
    jest.useFakeTimers();

    const opening = openDatabase();
    jest.advanceTimersByTime(OPEN_TIMEOUT_MS);

    await expect(opening).rejects.toThrow('timed out');
  });
});

describe('query', () => {
  it('returns rows as objects', async () => {
    const database = await openTestDatabase();

    expect(await database.query('SELECT 1 AS id, 2 AS value')).toEqual([{ id: 1, value: 2 }]);
  });

  it('binds parameters', async () => {
    const database = await openTestDatabase();

    expect(await database.query('SELECT ? AS text', ["it's"])).toEqual([{ text: "it's" }]);
  });

  it('returns an empty array for an empty result', async () => {
    const database = await openTestDatabase();

    expect(await database.query('SELECT * FROM favorite')).toEqual([]);
  });

  it('runs outside a transaction, as VACUUM requires', async () => {
    const database = await openTestDatabase();

    await expect(database.query('VACUUM')).resolves.toEqual([]);
  });

  it('rejects with an Error that holds the message of SQLite', async () => {
    const database = await openTestDatabase();

    const error = await database.query('SELECT * FROM missing').catch(reason => reason);

    expect(error).toStrictEqual(new Error('no such table: missing'));
  });
});

describe('executeBatch', () => {
  it('commits statements with and without parameters', async () => {
    const database = await openTestDatabase();

    await database.executeBatch([[INSERT_FAVORITE, ['a']], ["INSERT INTO favorite VALUES ('b')"]]);

    expect(await database.query('SELECT * FROM favorite')).toHaveLength(2);
  });

  it('rolls back when a statement fails', async () => {
    const database = await openTestDatabase();

    const batch = database.executeBatch([
      [INSERT_FAVORITE, ['a']],
      [INSERT_FAVORITE, ['a']],
    ]);

    await expect(batch).rejects.toThrow('UNIQUE constraint failed');
    expect(await database.query('SELECT * FROM favorite')).toEqual([]);
  });

  it('runs before a query that was issued after it', async () => {
    const database = await openTestDatabase();

    const [, rows] = await Promise.all([
      database.executeBatch([[INSERT_FAVORITE, ['a']]]),
      database.query('SELECT * FROM favorite'),
    ]);

    expect(rows).toEqual([{ measure_id: 'a' }]);
  });
});

import { get, set } from 'idb-keyval';
import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';

import type { Database } from '../../src/services/database/Database';
import { SCENARIOS, seedDatabase, type ScenarioName } from '../scenarios/scenarios';
import { createSqlJsDatabase, exportDatabaseFile } from '../sqlJsDatabase';
import { injectFaults, throwIfActive } from './faults';

const STORAGE_KEY = 'leeway.db';

export const sqlJsPromise = initSqlJs({ locateFile: () => wasmUrl });

/** Opens the database that IndexedDB holds, and stores it again after each commit. */
export async function openBrowserDatabase(): Promise<Database> {
  throwIfActive('databaseOpen');
  const sqlJs = await sqlJsPromise;
  const connection = new sqlJs.Database(await get<Uint8Array>(STORAGE_KEY));
  return injectFaults(
    createSqlJsDatabase(connection, () => set(STORAGE_KEY, exportDatabaseFile(connection))),
  );
}

/** Replaces the stored database. */
export async function installScenario(name: ScenarioName): Promise<void> {
  const sqlJs = await sqlJsPromise;
  const connection = new sqlJs.Database();
  await seedDatabase(createSqlJsDatabase(connection), SCENARIOS[name]);
  await set(STORAGE_KEY, exportDatabaseFile(connection));
  connection.close();
}

import type { Database } from '../../src/services/database/Database';

export const FAULTS = [
  'none',
  'databaseOpen',
  'databaseRead',
  'databaseWrite',
  'newerSchema',
  'noServer',
] as const;
export type Fault = (typeof FAULTS)[number];

export const FAULT_STORAGE_KEY = 'leeway.fault';

export function getFault(): Fault {
  return FAULTS.find(fault => fault === sessionStorage.getItem(FAULT_STORAGE_KEY)) ?? 'none';
}

export function throwIfActive(fault: Fault): void {
  if (getFault() === fault) {
    throw new Error(`simulated fault "${fault}"`);
  }
}

export function injectFaults(database: Database): Database {
  return {
    async query(sql, parameters) {
      throwIfActive('databaseRead');
      const isVersionFaked = getFault() === 'newerSchema' && sql === 'PRAGMA user_version';
      return database.query(isVersionFaked ? 'SELECT 999 AS user_version' : sql, parameters);
    },
    async executeBatch(statements) {
      throwIfActive('databaseWrite');
      return database.executeBatch(statements);
    },
  };
}

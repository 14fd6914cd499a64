export type SqlValue = string | number | null;

export type SqlStatement = [sql: string, parameters?: SqlValue[]];

/**
 * The subset of SQLite that every supported phone offers. Android 7 ships SQLite 3.9, which has
 * no UPSERT, RETURNING or window functions, and it binds the parameters of a SELECT as strings.
 */
export interface Database {
  /** Runs one statement outside a transaction and returns its rows. */
  query<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
  /** Runs all statements in one transaction, and rolls back if any fails. */
  executeBatch(statements: SqlStatement[]): Promise<void>;
}

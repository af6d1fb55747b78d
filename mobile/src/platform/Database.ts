export type SqlValue = string | number | null;
export type SqlRow = Record<string, SqlValue>;

export interface SqlStatement {
  sql: string;
  parameters?: SqlValue[];
}

/**
 * The on-device SQLite database. Statements must run on SQLite 3.9 (Android 7): no UPSERT,
 * RETURNING, JSON1, row values or window functions, and at most 999 parameters.
 */
export interface Database {
  /** Parameters are strings because Android binds every SELECT parameter as text. */
  query<Row = SqlRow>(sql: string, parameters?: string[]): Promise<Row[]>;
  /** Runs all statements in one transaction. */
  batch(statements: SqlStatement[]): Promise<void>;
}

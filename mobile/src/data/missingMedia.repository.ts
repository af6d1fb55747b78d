import type { Database, SqlStatement } from '../platform/Database';

export const CLEAR_MISSING_MEDIA_STATEMENT: SqlStatement = { sql: 'DELETE FROM missingMedia' };

/** Reads the files that the server lacks or may lack, as far as this device knows. */
export async function readMissingMedia(database: Database): Promise<Set<string>> {
  const rows = await database.query<{ fileName: string }>('SELECT fileName FROM missingMedia');
  return new Set(rows.map(row => row.fileName));
}

export function createAddMissingMediaStatement(fileName: string): SqlStatement {
  return {
    sql: 'INSERT OR IGNORE INTO missingMedia (fileName) VALUES (?)',
    parameters: [fileName],
  };
}

export function createRemoveMissingMediaStatement(fileName: string): SqlStatement {
  return { sql: 'DELETE FROM missingMedia WHERE fileName = ?', parameters: [fileName] };
}

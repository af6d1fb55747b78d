import { getRecordKey, type RecordKind, type RecordOf, type TaggedRecord } from '@sunsill/core';

import type { Database, SqlStatement } from '../platform/Database';
import { decodeRow, encodeRow, RECORD_TABLES } from './recordTables';

export const MAX_SQL_PARAMETERS = 999;

export const DELETED_PLANT_IDS_SQL = 'SELECT id FROM plants WHERE deletedAt IS NOT NULL';

export function createPlaceholders(count: number): string {
  return Array(count).fill('?').join(', ');
}

function splitIntoChunks<Item>(items: Item[], chunkSize: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / chunkSize) }, (_, index) =>
    items.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}

/** Reads the records of `kind` selected by `clause`, the SQL that follows `FROM <table>`. */
export async function readRecords<Kind extends RecordKind>(
  database: Database,
  kind: Kind,
  clause = '',
  parameters: string[] = [],
): Promise<RecordOf<Kind>[]> {
  const tableName = RECORD_TABLES[kind].name;
  const rows = await database.query(`SELECT * FROM ${tableName} ${clause}`, parameters);
  return rows.map(row => decodeRow(kind, row));
}

/** Reads the stored versions, tombstones included, indexed by `getRecordKey`. */
export async function readRecordsByKey(
  database: Database,
  references: { kind: RecordKind; id: string }[],
): Promise<Map<string, TaggedRecord>> {
  const recordsByKey = new Map<string, TaggedRecord>();
  for (const kind of new Set(references.map(reference => reference.kind))) {
    const ids = references.filter(reference => reference.kind === kind).map(({ id }) => id);
    for (const chunk of splitIntoChunks(ids, MAX_SQL_PARAMETERS)) {
      const clause = `WHERE id IN (${createPlaceholders(chunk.length)})`;
      for (const record of await readRecords(database, kind, clause, chunk)) {
        recordsByKey.set(getRecordKey(kind, record.id), { kind, record } as TaggedRecord);
      }
    }
  }
  return recordsByKey;
}

/** Packs as many rows into each statement as fit, since compiling one costs more than a row. */
export function createWriteStatements(records: TaggedRecord[]): SqlStatement[] {
  return Object.entries(RECORD_TABLES).flatMap(([kind, { name, columns }]) => {
    const insertSql = `INSERT OR REPLACE INTO ${name} (${columns.join(', ')}) VALUES`;
    const rowSql = `(${createPlaceholders(columns.length)})`;
    const rows = records.filter(tagged => tagged.kind === kind).map(encodeRow);
    return splitIntoChunks(rows, Math.floor(MAX_SQL_PARAMETERS / columns.length)).map(chunk => ({
      sql: `${insertSql} ${chunk.map(() => rowSql).join(', ')}`,
      parameters: chunk.flat(),
    }));
  });
}

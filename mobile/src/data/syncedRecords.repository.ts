import { getRecordKey, RECORD_KINDS, type RecordKind, type TaggedRecord } from '@sunsill/core';

import type { Database, SqlStatement } from '../platform/Database';
import { readRecordsByReference } from './records.repository';
import { RECORD_TABLES } from './recordTables';

/** Preferences are left out: they stay valid for the device after an account's data is removed. */
const CONTENT_TABLE_NAMES = RECORD_KINDS.filter(kind => kind !== 'preferences').map(
  kind => RECORD_TABLES[kind].name,
);

/** Reads the stored versions, tombstones included, indexed by `getRecordKey`. */
export async function readRecordsByKey(
  database: Database,
  references: { kind: RecordKind; id: string }[],
): Promise<Map<string, TaggedRecord>> {
  const records = await readRecordsByReference(database, references);
  return new Map(records.map(tagged => [getRecordKey(tagged.kind, tagged.record.id), tagged]));
}

export async function hasLiveContent(database: Database): Promise<boolean> {
  const queries = CONTENT_TABLE_NAMES.map(name => `SELECT id FROM ${name} WHERE deletedAt IS NULL`);
  const rows = await database.query(`${queries.join(' UNION ALL ')} LIMIT 1`);
  return rows.length > 0;
}

/** Removes the rows without writing tombstones, so no account loses a record. */
export function createClearContentStatements(): SqlStatement[] {
  return [...CONTENT_TABLE_NAMES, 'outbox'].map(name => ({ sql: `DELETE FROM ${name}` }));
}

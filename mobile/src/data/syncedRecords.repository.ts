import { RECORD_KINDS } from '@sunsill/core';

import type { Database, SqlStatement } from '../platform/Database';
import { DELETED_PLANT_IDS_SQL } from './records.repository';
import { RECORD_TABLES } from './recordTables';

/** Preferences are left out: they stay valid for the device after an account's data is removed. */
const CONTENT_TABLE_NAMES = RECORD_KINDS.filter(kind => kind !== 'preferences').map(
  kind => RECORD_TABLES[kind].name,
);

/** Ignores a plant's dependent records, which are visible only while the plant is live. */
export async function hasLiveContent(database: Database): Promise<boolean> {
  const rows = await database.query(
    `SELECT id FROM plants WHERE deletedAt IS NULL
     UNION ALL SELECT id FROM rooms WHERE deletedAt IS NULL
     UNION ALL SELECT id FROM collections WHERE deletedAt IS NULL
     UNION ALL SELECT id FROM schedules WHERE deletedAt IS NULL AND scopeKind = 'all'
     LIMIT 1`,
  );
  return rows.length > 0;
}

/** Removes the rows without writing tombstones, so no account loses a record. */
export function createClearContentStatements(): SqlStatement[] {
  return [...CONTENT_TABLE_NAMES, 'outbox'].map(name => ({ sql: `DELETE FROM ${name}` }));
}

/** Removes every tombstone, and the dependent records of deleted plants. */
export function createPurgeDeletedStatements(): SqlStatement[] {
  return [
    `DELETE FROM schedules WHERE scopeId IN (${DELETED_PLANT_IDS_SQL})`,
    `DELETE FROM memberships WHERE plantId IN (${DELETED_PLANT_IDS_SQL})`,
    `DELETE FROM careEvents WHERE plantId IN (${DELETED_PLANT_IDS_SQL})`,
    `DELETE FROM journalEntries WHERE plantId IN (${DELETED_PLANT_IDS_SQL})`,
    ...CONTENT_TABLE_NAMES.map(name => `DELETE FROM ${name} WHERE deletedAt IS NOT NULL`),
  ].map(sql => ({ sql }));
}

import { getRecordKey, RECORD_KINDS, type RecordKind, type TaggedRecord } from '@sunsill/core';

import type { Database, SqlStatement } from '../platform/Database';
import { readRecordsByKey } from './records.repository';
import { RECORD_TABLES } from './recordTables';

export interface OutboxEntry {
  /** Increases with every enqueue, including that of a record that is already queued. */
  sequence: number;
  taggedRecord: TaggedRecord;
}

export function createEnqueueStatement({ kind, record }: TaggedRecord): SqlStatement {
  return {
    sql: 'INSERT OR REPLACE INTO outbox (kind, id) VALUES (?, ?)',
    parameters: [kind, record.id],
  };
}

/** Replaces the outbox with one entry for each stored record. */
export function createEnqueueAllStatements(): SqlStatement[] {
  const insertStatements = RECORD_KINDS.map(kind => ({
    sql: `INSERT INTO outbox (kind, id) SELECT ?, id FROM ${RECORD_TABLES[kind].name}`,
    parameters: [kind],
  }));
  return [{ sql: 'DELETE FROM outbox' }, ...insertStatements];
}

/** The sequences are inlined because a page can exceed the limit of 999 parameters. */
export function createDequeueStatement(entries: OutboxEntry[]): SqlStatement {
  const sequences = entries.map(entry => entry.sequence);
  return { sql: `DELETE FROM outbox WHERE sequence IN (${sequences.join(', ')})` };
}

/** Reads the current versions of up to `limit` records queued after `afterSequence`, in order. */
export async function readOutboxEntries(
  database: Database,
  afterSequence: number,
  limit: number,
): Promise<OutboxEntry[]> {
  const rows = await database.query<{ sequence: number; kind: RecordKind; id: string }>(
    `SELECT * FROM outbox WHERE sequence > ${afterSequence} ORDER BY sequence LIMIT ${limit}`,
  );
  const recordsByKey = await readRecordsByKey(database, rows);
  return rows.flatMap(({ sequence, kind, id }) => {
    const taggedRecord = recordsByKey.get(getRecordKey(kind, id));
    return taggedRecord ? [{ sequence, taggedRecord }] : [];
  });
}

export async function countOutboxEntries(database: Database): Promise<number> {
  const [row] = await database.query<{ count: number }>('SELECT COUNT(*) AS count FROM outbox');
  return row?.count ?? 0;
}

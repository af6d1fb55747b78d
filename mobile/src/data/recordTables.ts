import { RECORD_SCHEMAS, type RecordKind, type RecordOf, type TaggedRecord } from '@sunsill/core';
import type { z } from 'zod';

import type { SqlRow, SqlValue } from '../platform/Database';

interface RecordTable {
  name: string;
  columns: string[];
  /** Stored as 0 or 1. */
  booleanColumns: string[];
  /** Stored as JSON text. */
  arrayColumns: string[];
}

/** Each table has one column per field of its record schema, under the same name. */
function describeTable(name: string, kind: RecordKind): RecordTable {
  const fields: Record<string, z.ZodType> = RECORD_SCHEMAS[kind].shape;
  const columns = Object.keys(fields);
  return {
    name,
    columns,
    booleanColumns: columns.filter(column => fields[column]?.type === 'boolean'),
    arrayColumns: columns.filter(column => fields[column]?.type === 'array'),
  };
}

export const RECORD_TABLES: Record<RecordKind, RecordTable> = {
  plant: describeTable('plants', 'plant'),
  room: describeTable('rooms', 'room'),
  collection: describeTable('collections', 'collection'),
  membership: describeTable('memberships', 'membership'),
  schedule: describeTable('schedules', 'schedule'),
  careEvent: describeTable('careEvents', 'careEvent'),
  journalEntry: describeTable('journalEntries', 'journalEntry'),
  preferences: describeTable('preferences', 'preferences'),
};

function encodeValue(value: unknown): SqlValue {
  if (typeof value === 'boolean') return Number(value);
  if (Array.isArray(value)) return JSON.stringify(value);
  return value as SqlValue;
}

/** Returns the record's values in the order of its table's `columns`. */
export function encodeRow({ kind, record }: TaggedRecord): SqlValue[] {
  const fields: Record<string, unknown> = record;
  return RECORD_TABLES[kind].columns.map(column => encodeValue(fields[column]));
}

/** Rows are validated on write, so decoding only restores the types that SQLite lacks. */
export function decodeRow<Kind extends RecordKind>(kind: Kind, row: SqlRow): RecordOf<Kind> {
  const { booleanColumns, arrayColumns } = RECORD_TABLES[kind];
  const record: Record<string, unknown> = { ...row };
  for (const column of booleanColumns) record[column] = row[column] === 1;
  for (const column of arrayColumns) record[column] = JSON.parse(String(row[column]));
  return record as RecordOf<Kind>;
}

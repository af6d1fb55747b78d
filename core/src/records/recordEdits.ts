import type { Timestamp } from '../calendar';
import type { BaseRecord } from './base.schema';
import { parseRecord, type RecordKind, type RecordOf, type TaggedRecord } from './recordKinds';

export type RecordFields<Kind extends RecordKind> = Omit<RecordOf<Kind>, keyof BaseRecord>;

/** A user's change to one record, before it is timestamped and merged into the stored version. */
export interface RecordEdit {
  operation: 'put' | 'update' | 'delete';
  kind: RecordKind;
  id: string;
  fields: object;
}

/** Creates the record, or replaces its stored version or tombstone. */
export function putRecord<Kind extends RecordKind>(
  kind: Kind,
  id: string,
  fields: RecordFields<Kind>,
): RecordEdit {
  return { operation: 'put', kind, id, fields };
}

/** Changes only `fields`. Has no effect on a missing or deleted record. */
export function updateRecord<Kind extends RecordKind>(
  kind: Kind,
  id: string,
  fields: Partial<RecordFields<Kind>>,
): RecordEdit {
  return { operation: 'update', kind, id, fields };
}

/** Writes a tombstone, which keeps no journal note. Has no effect on a missing or deleted record. */
export function deleteRecord(kind: RecordKind, id: string): RecordEdit {
  return { operation: 'delete', kind, id, fields: kind === 'journalEntry' ? { note: null } : {} };
}

/**
 * Returns the validated next version of a record, or null if the edit has no effect.
 * Its `updatedAt` exceeds that of `stored` even when `now` does not.
 */
export function applyEdit(
  edit: RecordEdit,
  stored: BaseRecord | undefined,
  now: Timestamp,
): TaggedRecord | null {
  const isLive = stored?.deletedAt === null;
  if (edit.operation !== 'put' && !isLive) return null;

  const updatedAt = Math.max(now, (stored?.updatedAt ?? 0) + 1);
  const deletedAt = edit.operation === 'delete' ? updatedAt : null;
  return parseRecord(edit.kind, { ...stored, ...edit.fields, id: edit.id, updatedAt, deletedAt });
}

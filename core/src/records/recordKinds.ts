import type { z } from 'zod';

import { careEventSchema } from './careEvent.schema';
import { groupSchema } from './group.schema';
import { journalEntrySchema } from './journalEntry.schema';
import { membershipSchema } from './membership.schema';
import { plantSchema } from './plant.schema';
import { preferencesSchema } from './preferences.schema';
import { scheduleSchema } from './schedule.schema';

export const RECORD_SCHEMAS = {
  plant: plantSchema,
  room: groupSchema,
  collection: groupSchema,
  membership: membershipSchema,
  schedule: scheduleSchema,
  careEvent: careEventSchema,
  journalEntry: journalEntrySchema,
  preferences: preferencesSchema,
};

export type RecordKind = keyof typeof RECORD_SCHEMAS;
export const RECORD_KINDS = Object.keys(RECORD_SCHEMAS) as RecordKind[];

export type RecordOf<Kind extends RecordKind> = z.infer<(typeof RECORD_SCHEMAS)[Kind]>;

/** A record together with its kind: the unit of storage and sync. */
export type TaggedRecord = {
  [Kind in RecordKind]: { kind: Kind; record: RecordOf<Kind> };
}[RecordKind];

/** Validates and normalizes `value` as a record of `kind`. Throws a ZodError if it is invalid. */
export function parseRecord(kind: RecordKind, value: unknown): TaggedRecord {
  return { kind, record: RECORD_SCHEMAS[kind].parse(value) } as TaggedRecord;
}

/** Returns a key that is unique across kinds. */
export function getRecordKey(kind: RecordKind, id: string): string {
  return `${kind}:${id}`;
}

/** Lists the media files that a record references. A tombstone references none. */
export function listMediaFileNames({ kind, record }: TaggedRecord): string[] {
  if (record.deletedAt !== null) return [];
  if (kind === 'plant') {
    return [record.photoFileName, record.cutoutFileName].filter(name => name !== null);
  }
  return kind === 'journalEntry' && record.photoFileName ? [record.photoFileName] : [];
}

export function listDeletedPlantIds(records: readonly TaggedRecord[]): string[] {
  return records
    .filter(({ kind, record }) => kind === 'plant' && record.deletedAt !== null)
    .map(({ record }) => record.id);
}

import type { Day, Timestamp } from '../calendar';
import {
  applyEdit,
  type BaseRecord,
  type CareEvent,
  type Group,
  type Membership,
  type Plant,
  type Preferences,
  type RecordEdit,
  type RecordKind,
  type RecordOf,
  type Schedule,
} from '../records';

/** The records that tasks are derived from. Tombstones among them are ignored. */
export interface CareRecords {
  plants: readonly Plant[];
  collections: readonly Group[];
  memberships: readonly Membership[];
  schedules: readonly Schedule[];
  /** Per plant and type, at least the events since the latest done or skipped day up to today. */
  careEvents: readonly CareEvent[];
  preferences: Preferences;
}

export interface CareContext {
  records: CareRecords;
  now: Timestamp;
  /** The local day of `now`. */
  today: Day;
}

export function isLive(record: BaseRecord): boolean {
  return record.deletedAt === null;
}

/** Returns `records` as they will be once the edits of `kind` are committed. */
export function previewEdits<Kind extends RecordKind>(
  kind: Kind,
  records: readonly RecordOf<Kind>[],
  edits: readonly RecordEdit[],
  now: Timestamp,
): RecordOf<Kind>[] {
  const recordsById = new Map<string, RecordOf<Kind>>(records.map(record => [record.id, record]));
  for (const edit of edits) {
    const result = edit.kind === kind ? applyEdit(edit, recordsById.get(edit.id), now) : null;
    if (result) recordsById.set(edit.id, result.record as RecordOf<Kind>);
  }
  return [...recordsById.values()];
}

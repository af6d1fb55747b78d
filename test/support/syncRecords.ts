import { randomUUID } from 'node:crypto';

import type { BaseRecord, Group, JournalEntry } from '@sunsill/core';

export function buildRoom(fields: Partial<Group> = {}) {
  const record = { id: randomUUID(), updatedAt: 1, deletedAt: null, name: 'Kitchen', sortOrder: 0 };
  return { kind: 'room' as const, record: { ...record, ...fields } };
}

export function buildJournalEntry(fields: Partial<JournalEntry> = {}) {
  const record: JournalEntry = {
    id: randomUUID(),
    updatedAt: 1,
    deletedAt: null,
    plantId: randomUUID(),
    kind: 'new_leaf',
    occurredOn: '2027-01-08',
    note: 'The first split leaf has opened.',
    photoFileName: null,
    createdAt: 1,
    ...fields,
  };
  return { kind: 'journalEntry' as const, record };
}

/** Returns the next version of a tagged record. */
export function reviseRecord<Tagged extends { record: BaseRecord }>(
  tagged: Tagged,
  fields: Partial<Tagged['record']>,
): Tagged {
  return {
    ...tagged,
    record: { ...tagged.record, updatedAt: tagged.record.updatedAt + 1, ...fields },
  };
}

export function buildRooms(count: number) {
  return Array.from({ length: count }, () => buildRoom());
}

export function createMediaFileName(extension = 'jpg') {
  return `${randomUUID()}.${extension}`;
}

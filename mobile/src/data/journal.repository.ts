import type { JournalEntry, Timestamp } from '@sunsill/core';

import type { Database } from '../platform/Database';
import { readRecords } from './records.repository';

export type JournalPhoto = Pick<JournalEntry, 'kind' | 'occurredOn'> & { fileName: string };

/** Reads the newest `limit` entries. Within a day, the latest entered comes first. */
export function readJournalEntries(
  database: Database,
  plantId: string,
  limit: number,
): Promise<JournalEntry[]> {
  const clause = `WHERE plantId = ? AND deletedAt IS NULL
    ORDER BY occurredOn DESC, createdAt DESC, id DESC LIMIT ?`;
  return readRecords(database, 'journalEntry', clause, [plantId, String(limit)]);
}

export async function readJournalEntryIds(database: Database, plantId: string): Promise<string[]> {
  const rows = await database.query<{ id: string }>(
    'SELECT id FROM journalEntries WHERE plantId = ? AND deletedAt IS NULL',
    [plantId],
  );
  return rows.map(row => row.id);
}

/** Returns null for a missing or deleted entry. */
export async function readJournalEntry(
  database: Database,
  entryId: string,
): Promise<JournalEntry | null> {
  const clause = 'WHERE id = ? AND deletedAt IS NULL';
  const [entry] = await readRecords(database, 'journalEntry', clause, [entryId]);
  return entry ?? null;
}

/** Reads the photos of a plant's entries, oldest first. */
export function readJournalPhotos(database: Database, plantId: string): Promise<JournalPhoto[]> {
  return database.query<JournalPhoto>(
    `SELECT kind, occurredOn, photoFileName AS fileName FROM journalEntries
     WHERE plantId = ? AND deletedAt IS NULL AND photoFileName IS NOT NULL
     ORDER BY occurredOn, createdAt, id`,
    [plantId],
  );
}

/** Returns 0 if the plant has no entries. */
export async function readLatestCreatedAt(database: Database, plantId: string): Promise<Timestamp> {
  const [row] = await database.query<{ createdAt: Timestamp | null }>(
    'SELECT MAX(createdAt) AS createdAt FROM journalEntries WHERE plantId = ?',
    [plantId],
  );
  return row?.createdAt ?? 0;
}

export const SYNC_TABLES = [
  // AUTOINCREMENT never reuses a sequence, so a record edited during a request stays queued.
  `CREATE TABLE outbox (
    sequence INTEGER PRIMARY KEY AUTOINCREMENT,
    kind TEXT NOT NULL,
    id TEXT NOT NULL,
    UNIQUE (kind, id)
  )`,
  `CREATE TABLE accountLink (
    accountId TEXT NOT NULL,
    email TEXT,
    sessionId TEXT NOT NULL,
    sessionStatus TEXT NOT NULL,
    syncCursor INTEGER NOT NULL,
    hasPulledPreferences INTEGER NOT NULL,
    lastSyncedAt INTEGER
  )`,
  'CREATE TABLE missingMedia (fileName TEXT PRIMARY KEY NOT NULL)',
];

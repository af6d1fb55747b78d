export const SYNC_TABLES = [
  `CREATE TABLE outbox (
    kind TEXT NOT NULL,
    id TEXT NOT NULL,
    updatedAt INTEGER NOT NULL,
    PRIMARY KEY (kind, id)
  )`,
];

export const CARE_TABLES = [
  `CREATE TABLE memberships (
    id TEXT PRIMARY KEY NOT NULL,
    updatedAt INTEGER NOT NULL,
    deletedAt INTEGER,
    plantId TEXT NOT NULL,
    collectionId TEXT NOT NULL,
    joinedOn TEXT NOT NULL
  )`,
  `CREATE TABLE schedules (
    id TEXT PRIMARY KEY NOT NULL,
    updatedAt INTEGER NOT NULL,
    deletedAt INTEGER,
    type TEXT NOT NULL,
    scopeKind TEXT NOT NULL,
    scopeId TEXT,
    baseIntervalDays INTEGER NOT NULL,
    timeOfDay TEXT NOT NULL,
    seasonal INTEGER NOT NULL,
    active INTEGER NOT NULL,
    effectiveOn TEXT NOT NULL
  )`,
  // Clustered by plant, type and day, so that the latest events of a task are on one page.
  `CREATE TABLE careEvents (
    id TEXT NOT NULL UNIQUE,
    updatedAt INTEGER NOT NULL,
    deletedAt INTEGER,
    plantId TEXT NOT NULL,
    type TEXT NOT NULL,
    action TEXT NOT NULL,
    occurredOn TEXT NOT NULL,
    previousCareOn TEXT,
    createdAt INTEGER NOT NULL,
    PRIMARY KEY (plantId, type, occurredOn, id)
  ) WITHOUT ROWID`,
  `CREATE TABLE preferences (
    id TEXT PRIMARY KEY NOT NULL,
    updatedAt INTEGER NOT NULL,
    deletedAt INTEGER,
    hemisphere TEXT NOT NULL,
    hemisphereChangedOn TEXT,
    defaultReminderTime TEXT NOT NULL
  )`,
];

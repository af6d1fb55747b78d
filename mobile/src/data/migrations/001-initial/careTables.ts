/**
 * A materialized view of careEvents: per plant and type, the live events on or after the latest
 * done or skipped day. Tasks depend on nothing older, so a launch never reads the history.
 * Records are written with INSERT OR REPLACE, so no UPDATE trigger is needed.
 */
const RECENT_CARE_EVENTS = [
  'CREATE TABLE recentCareEvents AS SELECT * FROM careEvents',
  'CREATE INDEX recentCareEventsByPlant ON recentCareEvents (plantId, type)',
  `CREATE TRIGGER refreshRecentCareEvents AFTER INSERT ON careEvents BEGIN
    DELETE FROM recentCareEvents WHERE plantId = NEW.plantId AND type = NEW.type;
    INSERT INTO recentCareEvents SELECT * FROM careEvents
    WHERE plantId = NEW.plantId AND type = NEW.type AND deletedAt IS NULL
      AND occurredOn >= COALESCE((
        SELECT occurredOn FROM careEvents
        WHERE plantId = NEW.plantId AND type = NEW.type AND deletedAt IS NULL
          AND action IN ('done', 'skipped')
        ORDER BY occurredOn DESC LIMIT 1
      ), '');
  END`,
  `CREATE TRIGGER clearRecentCareEvents AFTER DELETE ON careEvents BEGIN
    DELETE FROM recentCareEvents WHERE plantId = OLD.plantId AND id = OLD.id;
  END`,
];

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
  `CREATE TABLE careEvents (
    id TEXT PRIMARY KEY NOT NULL,
    updatedAt INTEGER NOT NULL,
    deletedAt INTEGER,
    plantId TEXT NOT NULL,
    type TEXT NOT NULL,
    action TEXT NOT NULL,
    occurredOn TEXT NOT NULL,
    previousCareOn TEXT,
    createdAt INTEGER NOT NULL
  )`,
  'CREATE INDEX careEventsByPlant ON careEvents (plantId, type, occurredOn)',
  ...RECENT_CARE_EVENTS,
  `CREATE TABLE preferences (
    id TEXT PRIMARY KEY NOT NULL,
    updatedAt INTEGER NOT NULL,
    deletedAt INTEGER,
    hemisphere TEXT NOT NULL,
    hemisphereChangedOn TEXT,
    defaultReminderTime TEXT NOT NULL
  )`,
];

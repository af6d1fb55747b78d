export const PLANT_TABLES = [
  `CREATE TABLE plants (
    id TEXT PRIMARY KEY NOT NULL,
    updatedAt INTEGER NOT NULL,
    deletedAt INTEGER,
    nickname TEXT NOT NULL,
    speciesId TEXT,
    scientificName TEXT,
    commonName TEXT,
    isPhotoMatch INTEGER NOT NULL,
    toxicLookalikeId TEXT,
    overriddenFields TEXT NOT NULL,
    plantType TEXT NOT NULL,
    roomId TEXT,
    origin TEXT NOT NULL,
    acquiredOn TEXT,
    light TEXT NOT NULL,
    watering TEXT NOT NULL,
    petSafe TEXT NOT NULL,
    illustrationId TEXT NOT NULL,
    potId TEXT NOT NULL,
    displayMode TEXT NOT NULL,
    photoFileName TEXT,
    cutoutFileName TEXT,
    addedOn TEXT NOT NULL,
    createdAt INTEGER NOT NULL
  )`,
  ...['rooms', 'collections'].map(
    tableName => `CREATE TABLE ${tableName} (
      id TEXT PRIMARY KEY NOT NULL,
      updatedAt INTEGER NOT NULL,
      deletedAt INTEGER,
      name TEXT NOT NULL,
      sortOrder INTEGER NOT NULL
    )`,
  ),
  `CREATE TABLE journalEntries (
    id TEXT PRIMARY KEY NOT NULL,
    updatedAt INTEGER NOT NULL,
    deletedAt INTEGER,
    plantId TEXT NOT NULL,
    kind TEXT NOT NULL,
    occurredOn TEXT NOT NULL,
    note TEXT,
    photoFileName TEXT,
    createdAt INTEGER NOT NULL
  )`,
  'CREATE INDEX journalEntriesByPlant ON journalEntries (plantId, occurredOn, createdAt)',
];

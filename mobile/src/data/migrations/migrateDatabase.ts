import type { Database } from '../../platform/Database';
import { INITIAL_MIGRATION } from './001-initial';

/** Entry N upgrades version N to N + 1. Append entries; never edit a released one. */
const MIGRATIONS = [INITIAL_MIGRATION];

async function readSchemaVersion(database: Database): Promise<number> {
  await database.batch([
    { sql: 'CREATE TABLE IF NOT EXISTS migrations (version INTEGER PRIMARY KEY)' },
  ]);
  const [row] = await database.query<{ version: number | null }>(
    'SELECT MAX(version) AS version FROM migrations',
  );
  return row?.version ?? 0;
}

/** Applies each pending migration in its own transaction. */
export async function migrateDatabase(database: Database): Promise<void> {
  let version = await readSchemaVersion(database);
  if (version > MIGRATIONS.length) {
    throw new Error(`Database version ${version} exceeds supported version ${MIGRATIONS.length}`);
  }
  for (const migration of MIGRATIONS.slice(version)) {
    version += 1;
    await database.batch([
      ...migration.map(sql => ({ sql })),
      { sql: 'INSERT INTO migrations (version) VALUES (?)', parameters: [version] },
    ]);
  }
}

import { randomBytes } from 'node:crypto';

import {
  createDatabase,
  dropDatabase,
  getDevDatabaseUrl,
  replaceDatabaseName,
} from '../../dev/server/localDatabase';

/** Returns the URL of an unused database name on the PostgreSQL server that development uses. */
export function createTestDatabaseUrl() {
  return replaceDatabaseName(getDevDatabaseUrl(), `sunsill_test_${randomBytes(8).toString('hex')}`);
}

export async function createTestDatabase() {
  const url = createTestDatabaseUrl();
  await createDatabase(url);
  return { url, drop: () => dropDatabase(url) };
}

import { randomBytes } from 'node:crypto';

import {
  createDatabase,
  dropDatabase,
  getDevDatabaseUrl,
  replaceDatabaseName,
} from '../../dev/server/localDatabase';

/** Creates an empty database on the PostgreSQL server that development uses. */
export async function createTestDatabase() {
  const name = `sunsill_test_${randomBytes(8).toString('hex')}`;
  const url = replaceDatabaseName(getDevDatabaseUrl(), name);
  await createDatabase(url);
  return { url, drop: () => dropDatabase(url) };
}

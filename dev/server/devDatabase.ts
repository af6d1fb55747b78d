import { ConfigurationError } from '../../backend/src/app/settings';
import { createDatabase, executeSql } from './localDatabase';

const UNKNOWN_DATABASE_CODE = '3D000';
const INSUFFICIENT_PRIVILEGE_CODE = '42501';
const AUTHORIZATION_CODE_CLASS = '28';
const EXAMPLE_URL = 'postgres://user:password@127.0.0.1:5432/sunsill_dev';

function describeFailure(databaseUrl: string, { code, message }: NodeJS.ErrnoException): string {
  const { host, username, pathname } = new URL(databaseUrl);
  if (code === INSUFFICIENT_PRIVILEGE_CODE) {
    return `The PostgreSQL role "${username}" may not create or use the database "${pathname.slice(1)}": create it with that role as its owner, or set DATABASE_URL to another.`;
  }
  // The driver reports a missing password itself, without an error code.
  if (code?.startsWith(AUTHORIZATION_CODE_CLASS) || message.includes('password')) {
    return `PostgreSQL at ${host} refused the role "${username}": set DATABASE_URL to a role that it accepts, as in ${EXAMPLE_URL}.`;
  }
  return `PostgreSQL is not reachable at ${host} (${code ?? message}): start it, or set DATABASE_URL to a running server.`;
}

/** Creates the database if it does not exist. */
export async function ensureDatabase(databaseUrl: string): Promise<void> {
  try {
    await executeSql(databaseUrl, 'SELECT 1').catch(error => {
      if (error.code !== UNKNOWN_DATABASE_CODE) throw error;
      return createDatabase(databaseUrl);
    });
  } catch (error) {
    throw new ConfigurationError(describeFailure(databaseUrl, error as Error));
  }
}

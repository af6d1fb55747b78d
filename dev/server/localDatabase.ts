import { userInfo } from 'node:os';

import pg from 'pg';

const CONNECT_TIMEOUT_MS = 5000;

/** Returns `DATABASE_URL`, or else the local server under the role that `psql` would use. */
export function getDevDatabaseUrl(): string {
  const { DATABASE_URL, PGUSER } = process.env;
  if (DATABASE_URL) return DATABASE_URL;
  const role = encodeURIComponent(PGUSER || userInfo().username);
  return `postgres://${role}@127.0.0.1:5432/sunsill_dev`;
}

export function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

export async function executeSql(databaseUrl: string, sql: string): Promise<void> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  try {
    await client.connect();
    await client.query(sql);
  } finally {
    await client.end();
  }
}

function getQuotedDatabaseName(databaseUrl: string): string {
  return pg.escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
}

export function createDatabase(databaseUrl: string): Promise<void> {
  return executeSql(
    replaceDatabaseName(databaseUrl, 'postgres'),
    `CREATE DATABASE ${getQuotedDatabaseName(databaseUrl)} ENCODING 'UTF8' TEMPLATE template0`,
  );
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return executeSql(
    replaceDatabaseName(databaseUrl, 'postgres'),
    `DROP DATABASE IF EXISTS ${getQuotedDatabaseName(databaseUrl)} WITH (FORCE)`,
  );
}

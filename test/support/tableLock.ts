import { setTimeout as sleep } from 'node:timers/promises';

import pg from 'pg';

/** Locks `tableName`, which pauses a request at the statement that next uses the table. */
export async function lockTable(databaseUrl: string, tableName: string) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  await client.query(`BEGIN; LOCK TABLE ${tableName}`);

  async function hasBlockedQuery() {
    const { rowCount } = await client.query(
      'SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY (pg_blocking_pids(pid))',
    );
    return Boolean(rowCount);
  }

  return {
    async waitForBlockedQuery() {
      while (!(await hasBlockedQuery())) await sleep(10);
    },
    release: () => client.end(),
  };
}

import { type Account, INITIAL_SYNC_CURSOR, type Timestamp } from '@sunsill/core';

import type { Database, SqlStatement } from '../platform/Database';

/** The account that owns this device's records. The table has one row, or none for a guest. */
export interface AccountLink {
  accountId: string;
  email: string | null;
  /** A local id, new at each sign-in, that identifies responses from an earlier session. */
  sessionId: string;
  sessionStatus: 'active' | 'expired' | 'signedOut';
  /** The server's `lastSyncAt`. */
  syncCursor: number;
  /** 1 once the account's preferences have arrived, or a complete pull has shown it has none. */
  hasPulledPreferences: 0 | 1;
  /** When the last record sync completed, by the device's clock. For display only. */
  lastSyncedAt: Timestamp | null;
}

export const DELETE_LINK_STATEMENT: SqlStatement = { sql: 'DELETE FROM accountLink' };

export async function readAccountLink(database: Database): Promise<AccountLink | null> {
  const [link] = await database.query<AccountLink>('SELECT * FROM accountLink');
  return link ?? null;
}

export function createInsertLinkStatement(account: Account, sessionId: string): SqlStatement {
  return {
    sql: `INSERT INTO accountLink
      (accountId, email, sessionId, sessionStatus, syncCursor, hasPulledPreferences)
      VALUES (?, ?, ?, 'active', ?, 0)`,
    parameters: [account.id, account.email, sessionId, INITIAL_SYNC_CURSOR],
  };
}

export function createUpdateLinkStatement(changes: Partial<AccountLink>): SqlStatement {
  const assignments = Object.keys(changes).map(column => `${column} = ?`);
  return {
    sql: `UPDATE accountLink SET ${assignments.join(', ')}`,
    parameters: Object.values(changes),
  };
}

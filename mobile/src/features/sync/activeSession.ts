import { type AccountLink, readAccountLink } from '../../data/accountLink.repository';
import type { SqlStatement } from '../../platform/Database';
import type { TokenStore } from '../../platform/TokenStore';
import type { ThunkContext } from '../../store';
import { SyncError } from './syncFailure';

/** Below the default of 0, so that a waiting user edit acquires the lock first. */
const LOCK_PRIORITY = -1;

export interface ActiveSession {
  sessionId: string;
  token: string;
}

/** The user signed out, or signed in again, after the operation began. */
export class SessionEndedError extends Error {}

export async function readActiveSession(
  tokenStore: TokenStore,
  { accountId, sessionId }: AccountLink,
): Promise<ActiveSession> {
  const storedToken = await tokenStore.readToken().catch((cause: unknown) => {
    throw new SyncError('tokenUnreadable', 'The token store could not be read', { cause });
  });
  // A device backup restores the database but not the token.
  if (storedToken?.accountId !== accountId) {
    throw new SyncError('unauthorized', `No token is stored for account ${accountId}`);
  }
  return { sessionId, token: storedToken.token };
}

/** Runs `operation` under the write lock. Throws `SessionEndedError` if the session has ended. */
export function runInSession<Result>(
  { database, writeLock }: ThunkContext,
  { sessionId }: Pick<ActiveSession, 'sessionId'>,
  operation: (link: AccountLink) => Promise<Result>,
): Promise<Result> {
  return writeLock.runExclusive(async () => {
    const link = await readAccountLink(database);
    if (link?.sessionId !== sessionId || link.sessionStatus !== 'active') {
      throw new SessionEndedError(`Session ${sessionId} is no longer active`);
    }
    return operation(link);
  }, LOCK_PRIORITY);
}

export function writeInSession(
  context: ThunkContext,
  session: Pick<ActiveSession, 'sessionId'>,
  statements: SqlStatement[],
): Promise<void> {
  return runInSession(context, session, () => context.database.batch(statements));
}

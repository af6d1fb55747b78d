import type { SessionResponse } from '@sunsill/core';

import {
  createInsertLinkStatement,
  createUpdateLinkStatement,
  DELETE_LINK_STATEMENT,
  readAccountLink,
} from '../../data/accountLink.repository';
import { createEnqueueAllStatements } from '../../data/outbox.repository';
import {
  createClearContentStatements,
  createPurgeDeletedStatements,
  hasLiveContent,
} from '../../data/syncedRecords.repository';
import { type AppThunk, reloadRecords } from '../../store';
import { requestSync } from './requestSync';
import { loadAccountLink } from './snapshot.thunks';

/** The user's answer about the records on this device. */
export type LocalDataChoice = 'keep' | 'remove';

type StartSessionResult = 'started' | 'choiceRequired';

/** The caller must hold `writeLock`. The token goes first, so an active link always has one. */
function linkAccount(
  { account, token }: SessionResponse,
  choice?: LocalDataChoice,
): AppThunk<Promise<StartSessionResult>> {
  return async (dispatch, _getState, { createId, database, tokenStore }) => {
    const previousLink = await readAccountLink(database);
    const isAccountSwitch = previousLink !== null && previousLink.accountId !== account.id;
    if (isAccountSwitch && !choice && (await hasLiveContent(database))) return 'choiceRequired';

    const sessionId = createId();
    await tokenStore.writeToken({ accountId: account.id, token });
    if (previousLink?.accountId === account.id) {
      const changes = { email: account.email, sessionId, sessionStatus: 'active' } as const;
      await database.batch([createUpdateLinkStatement(changes)]);
      return 'started';
    }

    const shouldClearContent = isAccountSwitch && choice !== 'keep';
    await database.batch([
      // A tombstone would disclose its content to the account, or delete its record with that id.
      ...(shouldClearContent ? createClearContentStatements() : createPurgeDeletedStatements()),
      DELETE_LINK_STATEMENT,
      createInsertLinkStatement(account, sessionId),
      ...createEnqueueAllStatements(),
    ]);
    await dispatch(reloadRecords());
    return 'started';
  };
}

/**
 * Stores the session and starts a sync in the background. If the device holds another account's
 * records and `choice` is omitted, it changes nothing and resolves with `choiceRequired`.
 */
export function startSession(
  session: SessionResponse,
  choice?: LocalDataChoice,
): AppThunk<Promise<StartSessionResult>> {
  return async (dispatch, _getState, { writeLock }) => {
    const result = await writeLock.runExclusive(() => dispatch(linkAccount(session, choice)));
    await dispatch(loadAccountLink());
    void dispatch(requestSync());
    return result;
  };
}

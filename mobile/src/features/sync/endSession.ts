import type { DeleteAccountResponse } from '@sunsill/core';

import { requestAccountDeletion } from '../../api/account.service';
import { revokeSession } from '../../api/auth.service';
import {
  createUpdateLinkStatement,
  DELETE_LINK_STATEMENT,
  readAccountLink,
} from '../../data/accountLink.repository';
import { createEnqueueAllStatements } from '../../data/outbox.repository';
import { createClearContentStatements } from '../../data/syncedRecords.repository';
import { type AppThunk, reloadRecords } from '../../store';
import { readActiveSession, SessionEndedError } from './activeSession';
import { requestSync } from './requestSync';
import { loadAccountLink } from './snapshot.thunks';
import type { LocalDataChoice } from './startSession';
import { classifySyncError } from './syncFailure';

/**
 * Clears a token that no active session uses, such as one left by an earlier installation.
 * Never rejects: such a token is never sent, and the next launch tries again.
 */
export function clearUnusedToken(): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { database, tokenStore, writeLock }) =>
    writeLock
      .runExclusive(async () => {
        const link = await readAccountLink(database);
        if (link?.sessionStatus !== 'active') await tokenStore.clearToken();
      })
      .catch((error: unknown) => console.warn('clearUnusedToken failed', error));
}

/** Works offline. Kept records stay linked to the account, with their outbox and cursor. */
export function signOut(choice: LocalDataChoice): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { apiClient, database, tokenStore, writeLock }) => {
    const storedToken = await tokenStore.readToken().catch(() => null);
    await writeLock.runExclusive(async () => {
      if (choice === 'keep') {
        const changes = { sessionStatus: 'signedOut', email: null } as const;
        await database.batch([createUpdateLinkStatement(changes)]);
      } else {
        await database.batch([...createClearContentStatements(), DELETE_LINK_STATEMENT]);
        await dispatch(reloadRecords());
      }
    });
    await dispatch(clearUnusedToken());
    await dispatch(loadAccountLink());
    if (storedToken) revokeSession(apiClient, storedToken.token);
  };
}

/** Deletes the account on the server, then signs out. If it rejects, no local record has changed. */
export function deleteAccount(choice: LocalDataChoice): AppThunk<Promise<DeleteAccountResponse>> {
  return async (dispatch, _getState, { apiClient, database, tokenStore, writeLock }) => {
    const link = await dispatch(loadAccountLink());
    if (!link) throw new SessionEndedError('No account is linked to this device');
    try {
      const { token } = await readActiveSession(tokenStore, link);
      const response = await requestAccountDeletion(apiClient, token);
      // No record is backed up any more, so a later prompt to remove them must warn of the loss.
      await writeLock.runExclusive(() => database.batch(createEnqueueAllStatements()));
      await dispatch(signOut(choice));
      return response;
    } catch (error) {
      // A sync confirms that the session has expired and raises the sign-in prompt.
      if (classifySyncError(error) === 'unauthorized') await dispatch(requestSync());
      throw error;
    }
  };
}

import { type AccountLink, createUpdateLinkStatement } from '../../data/accountLink.repository';
import type { AppThunk } from '../../store';
import { readActiveSession, SessionEndedError, writeInSession } from './activeSession';
import { loadAccountLink, loadPendingMedia } from './snapshot.thunks';
import { selectSyncState, syncFinished, syncRequested, syncStarted } from './sync.slice';
import { classifySyncError, SyncError, type SyncFailure } from './syncFailure';
import { syncMedia } from './syncMedia';
import { syncRecords } from './syncRecords';

function syncAccount(link: AccountLink): AppThunk<Promise<void>> {
  return async (dispatch, _getState, context) => {
    try {
      const session = await readActiveSession(context.tokenStore, link);
      const { rejectedCount, unparsedCount } = await dispatch(syncRecords(session));
      const lastSyncedAt = context.clock.getNow();
      await writeInSession(context, session, [createUpdateLinkStatement({ lastSyncedAt })]);
      await dispatch(loadAccountLink());
      await dispatch(syncMedia(session));
      if (unparsedCount > 0) {
        throw new SyncError('outdated', `${unparsedCount} received records could not be parsed`);
      }
      if (rejectedCount > 0) {
        throw new SyncError('rejected', `The server rejected ${rejectedCount} records`);
      }
    } catch (error) {
      if (classifySyncError(error) !== 'unauthorized') throw error;
      const statement = createUpdateLinkStatement({ sessionStatus: 'expired' });
      await writeInSession(context, link, [statement]);
      await dispatch(loadAccountLink());
    }
  };
}

function runSync(): AppThunk<Promise<void>> {
  return async dispatch => {
    const link = await dispatch(loadAccountLink());
    if (!link) return;
    await dispatch(loadPendingMedia());
    if (link.sessionStatus === 'active') await dispatch(syncAccount(link));
  };
}

function reportError(error: unknown): SyncFailure | null {
  if (error instanceof SessionEndedError) return null;
  const failure = classifySyncError(error);
  // Only the message is logged, because an axios error holds the bearer token.
  if (failure === 'unexpected') console.warn(`Sync failed: ${String(error)}`);
  return failure;
}

/**
 * Syncs now, or once more after the run in progress, in which case it resolves at once. Makes no
 * request without an active session. Never rejects: the outcome is recorded in the store.
 */
export function requestSync(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    dispatch(syncRequested());
    if (selectSyncState(getState()).isRunning) return;

    while (selectSyncState(getState()).isRequested) {
      dispatch(syncStarted());
      const failure = await dispatch(runSync()).then(() => null, reportError);
      dispatch(syncFinished(failure));
    }
  };
}

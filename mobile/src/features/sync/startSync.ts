import { isAnyOf, type UnknownAction } from '@reduxjs/toolkit';

import {
  addAppListener,
  appForegrounded,
  type AppThunk,
  recordsWritten,
  type RootState,
} from '../../store';
import { clearUnusedToken } from './endSession';
import { requestSync } from './requestSync';
import { loadAccountLink } from './snapshot.thunks';
import { selectIsSignedIn, selectSyncState, syncFinished, syncStarted } from './sync.slice';

const EDIT_DEBOUNCE_MS = 10_000;
const FIRST_RETRY_DELAY_MS = 10_000;
const MAX_RETRY_DELAY_MS = 600_000;

/** Doubles with each failure. The jitter spreads out devices that failed at the same time. */
function getRetryDelay(failureCount: number): number {
  const delay = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  return delay * (1 - Math.random() / 4);
}

function isEditOfLinkedRecords(action: UnknownAction, state: RootState): boolean {
  const isEdit = recordsWritten.match(action) && action.payload.source === 'local';
  return isEdit && selectSyncState(state).link !== null;
}

const foregroundListener = addAppListener({
  actionCreator: appForegrounded,
  async effect(_action, { dispatch }) {
    await Promise.all([dispatch(requestSync()), dispatch(clearUnusedToken())]);
  },
});

const editListener = addAppListener({
  predicate: isEditOfLinkedRecords,
  async effect(_action, { cancelActiveListeners, delay, dispatch, getState }) {
    cancelActiveListeners();
    await dispatch(loadAccountLink());
    if (!selectIsSignedIn(getState())) return;
    await delay(EDIT_DEBOUNCE_MS);
    await dispatch(requestSync());
  },
});

const retryListener = addAppListener({
  matcher: isAnyOf(syncStarted, syncFinished),
  async effect(_action, { cancelActiveListeners, delay, dispatch, getState }) {
    cancelActiveListeners();
    const { isRunning, consecutiveFailureCount } = selectSyncState(getState());
    if (isRunning || consecutiveFailureCount === 0) return;
    await delay(getRetryDelay(consecutiveFailureCount));
    await dispatch(requestSync());
  },
});

/** Syncs on launch, on foreground, after edits and after failures. Dispatch once per process. */
export function startSync(): AppThunk {
  return dispatch => {
    dispatch(foregroundListener);
    dispatch(editListener);
    dispatch(retryListener);
  };
}

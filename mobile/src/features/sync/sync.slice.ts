import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { AccountLink } from '../../data/accountLink.repository';
import { rootReducer } from '../../store';
import type { SyncFailure } from './syncFailure';

/** A copy of database state, for display. The engine itself reads the database. */
interface SyncSnapshot {
  link: AccountLink | null;
  changeCount: number;
  uploadCount: number;
  downloadCount: number;
}

interface SyncState extends SyncSnapshot {
  isRunning: boolean;
  /** True from a request until the start of the run that serves it. */
  isRequested: boolean;
  /** The outcome of the last run. */
  failure: SyncFailure | null;
  consecutiveFailureCount: number;
}

const initialState: SyncState = {
  link: null,
  changeCount: 0,
  uploadCount: 0,
  downloadCount: 0,
  isRunning: false,
  isRequested: false,
  failure: null,
  consecutiveFailureCount: 0,
};

const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    snapshotRead(state, { payload }: PayloadAction<Partial<SyncSnapshot>>) {
      Object.assign(state, payload);
    },
    mediaQueued(state, { payload: fileCount }: PayloadAction<number>) {
      state.uploadCount += fileCount;
    },
    mediaUploaded(state) {
      state.uploadCount -= 1;
    },
    mediaDownloaded(state) {
      state.downloadCount -= 1;
    },
    syncRequested(state) {
      state.isRequested = true;
    },
    syncStarted(state) {
      state.isRunning = true;
      state.isRequested = false;
    },
    syncFinished(state, { payload: failure }: PayloadAction<SyncFailure | null>) {
      state.isRunning = false;
      state.failure = failure;
      state.consecutiveFailureCount = failure ? state.consecutiveFailureCount + 1 : 0;
    },
  },
  selectors: {
    selectSyncState: state => state,
    selectIsGuest: state => state.link === null || state.link.sessionStatus === 'signedOut',
    selectIsSignedIn: state => state.link?.sessionStatus === 'active',
    selectIsSessionExpired: state => state.link?.sessionStatus === 'expired',
  },
});

declare module '../../store/rootReducer' {
  interface FeatureSlices {
    sync: SyncState;
  }
}

export const {
  snapshotRead,
  mediaQueued,
  mediaUploaded,
  mediaDownloaded,
  syncRequested,
  syncStarted,
  syncFinished,
} = syncSlice.actions;
export const { selectSyncState, selectIsGuest, selectIsSignedIn, selectIsSessionExpired } =
  syncSlice.injectInto(rootReducer).selectors;

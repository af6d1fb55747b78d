export { deleteAccount, signOut } from './endSession';
export { requestSync } from './requestSync';
export { selectSyncStatus, type SyncStatus } from './selectSyncStatus';
export { type LocalDataChoice, startSession } from './startSession';
export { startSync } from './startSync';
export {
  selectIsGuest,
  selectIsSessionExpired,
  selectIsSignedIn,
  selectSyncState,
} from './sync.slice';

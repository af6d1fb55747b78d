import type { RootState } from '../../store';
import { selectIsSessionExpired, selectSyncState } from './sync.slice';
import type { SyncFailure } from './syncFailure';

export type SyncStatus = 'syncing' | 'waiting' | 'synced' | SyncFailure;

export function selectSyncStatus(state: RootState): SyncStatus {
  const { isRunning, failure, changeCount, uploadCount, downloadCount } = selectSyncState(state);
  if (selectIsSessionExpired(state)) return 'unauthorized';
  if (isRunning) return 'syncing';
  if (failure) return failure;
  return changeCount + uploadCount + downloadCount > 0 ? 'waiting' : 'synced';
}

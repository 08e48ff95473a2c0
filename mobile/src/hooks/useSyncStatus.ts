import { getSyncStatus, type SyncState, type SyncStatus } from '../domain/sync/syncState';
import { useAppSelector } from '../store/hooks';
import { useNetworkStatus } from './useNetworkStatus';
import { useSession } from './useSession';

export function useSyncStatus(): SyncState & { status: SyncStatus } {
  const syncState = useAppSelector(state => state.sync);
  const status = getSyncStatus(useSession(), syncState, useNetworkStatus().isOnline);
  return { ...syncState, status };
}

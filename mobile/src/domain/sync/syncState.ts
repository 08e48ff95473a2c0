import type { Session } from '../account/session';
import type { CountProgress } from '../progress';

/** The server does not say how many records a download has. */
export type SyncProgress =
  { step: 'download'; completedCount: number } | ({ step: 'upload' | 'refresh' } & CountProgress);

export interface SyncState {
  isRunning: boolean;
  progress: SyncProgress | null;
  /** Records that the server has not acknowledged, rejected ones included. */
  pendingCount: number;
  /** Why the last run failed, in the traveller's words. */
  errorMessage: string | null;
}

export type SyncStatus = 'expired' | 'offline' | 'syncing' | 'failed' | 'pending' | 'synced';

export function getSyncStatus(session: Session, state: SyncState, isOnline: boolean): SyncStatus {
  if (session.status === 'expired') {
    return 'expired';
  }
  if (!isOnline) {
    return 'offline';
  }
  if (state.isRunning) {
    return 'syncing';
  }
  if (state.errorMessage !== null) {
    return 'failed';
  }
  if (session.account?.lastSyncAt === null) {
    return 'syncing';
  }
  return state.pendingCount > 0 ? 'pending' : 'synced';
}

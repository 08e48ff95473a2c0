import { debounce, throttle } from 'es-toolkit';

import { getDeviceState } from '../../database/deviceState';
import type { Session } from '../../domain/account/session';
import type { SyncState } from '../../domain/sync/syncState';
import { completeOwnerSwitch } from '../account/completeOwnerSwitch';
import { refreshAccount } from '../account/refreshAccount';
import { getSession } from '../account/session';
import type { ServiceContext } from '../context';
import { createLiveConnection } from './liveConnection';
import { createRetryingRunner } from './retryingRunner';
import { countPendingRecords, syncRecords } from './syncRecords';
import { refreshQueuedTrips, resolveQueuedPhotos } from './tripJobs';

const EDIT_DEBOUNCE_MS = 250;
/** Each report makes the open screens reload. */
const PHOTO_REPORT_INTERVAL_MS = 1000;

export interface BackgroundSyncListeners {
  onStateChange: (changes: Partial<SyncState>) => void;
  onFailure: (error: unknown) => void;
  onSessionChange: (session: Session) => void;
  onRecordsChange: () => void;
}

export interface BackgroundSync {
  /** Syncs and renews the Pro cache. */
  syncNow: () => void;
  /** Shortly pushes what an edit left dirty, and resolves the photos that are waiting. */
  syncPendingChanges: () => void;
  stop: () => void;
}

export function createBackgroundSync(
  context: ServiceContext,
  { onStateChange, onFailure, onSessionChange, onRecordsChange }: BackgroundSyncListeners,
): BackgroundSync {
  const { config, database, device } = context;
  const syncRunner = createRetryingRunner(runAndReportSync);
  const accountRunner = createRetryingRunner(renewProCache);
  const editRunner = createRetryingRunner(checkPendingChanges);
  const reportPhotos = throttle(onRecordsChange, PHOTO_REPORT_INTERVAL_MS);
  const photoRunner = createRetryingRunner(() => resolveQueuedPhotos(context, reportPhotos));
  const liveConnection = createLiveConnection(config.apiUrl, syncRunner.requestRun);
  const syncPendingChanges = debounce(editRunner.requestRun, EDIT_DEBOUNCE_MS);
  let isStopped = false;

  async function canSync(): Promise<boolean> {
    const { signedInUserId } = await getDeviceState(database);
    return signedInUserId !== null && (await device.network.getStatus()).isOnline && !isStopped;
  }

  async function updateLiveConnection(): Promise<void> {
    const { deviceId } = await getDeviceState(database);
    const token = await device.keychain.getToken();
    liveConnection.setSubscriber(token !== null && (await canSync()) ? { token, deviceId } : null);
  }

  /** The local steps run offline and for a guest too, to finish what a crash interrupted. */
  async function runSync(): Promise<void> {
    let hasNewRecords = await completeOwnerSwitch(database);
    try {
      if (await canSync()) {
        await syncRecords(context, {
          onProgress: progress => onStateChange({ progress }),
          onPull: () => (hasNewRecords = true),
        });
      }
    } finally {
      const hasRefreshedTrips = await refreshQueuedTrips(database, 'remote', progress =>
        onStateChange({ progress: { step: 'refresh', ...progress } }),
      );
      if (hasNewRecords || hasRefreshedTrips) {
        onRecordsChange();
      }
    }
  }

  async function runAndReportSync(): Promise<void> {
    onStateChange({ isRunning: true });
    try {
      await runSync();
      onStateChange({ errorMessage: null });
    } catch (error) {
      onFailure(error);
      throw error;
    } finally {
      onSessionChange(await getSession(database));
      const pendingCount = await countPendingRecords(database);
      onStateChange({ isRunning: false, progress: null, pendingCount });
      photoRunner.requestRun();
      await updateLiveConnection();
    }
  }

  async function renewProCache(): Promise<void> {
    if (await canSync()) {
      await refreshAccount(context);
    }
    onSessionChange(await getSession(database));
  }

  async function checkPendingChanges(): Promise<void> {
    const pendingCount = await countPendingRecords(database);
    onStateChange({ pendingCount });
    if (pendingCount > 0 && (await canSync())) {
      syncRunner.requestRun();
    }
    photoRunner.requestRun();
  }

  return {
    syncNow() {
      syncRunner.requestRun();
      accountRunner.requestRun();
    },
    syncPendingChanges,
    stop() {
      isStopped = true;
      syncPendingChanges.cancel();
      reportPhotos.cancel();
      [syncRunner, accountRunner, editRunner, photoRunner].forEach(runner => runner.stop());
      liveConnection.setSubscriber(null);
    },
  };
}

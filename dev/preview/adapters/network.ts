import { isEqual } from 'es-toolkit';

import type { Network, NetworkStatus } from '../../../mobile/src/platform/network';
import { createFakeNetwork } from '../../fakes/network';
import { getSettings, subscribeToSettings } from '../phoneSettings';
import { requestDevice } from './deviceClient';

export interface BrowserNetwork extends Network {
  waitForUpdate(): Promise<void>;
}

/** Follows the phone's settings and the browser's own connection. */
export async function createBrowserNetwork(): Promise<BrowserNetwork> {
  const network = createFakeNetwork();
  let appliedStatus: NetworkStatus | undefined;

  async function updateStatus(): Promise<void> {
    const { isOffline, hasWifi, wifiAddress } = getSettings();
    const isOnline = navigator.onLine && !isOffline;
    const status = { isOnline, wifiAddress: hasWifi ? wifiAddress : null };
    if (isEqual(status, appliedStatus)) return;
    appliedStatus = status;
    // The proxy must know before the app reacts. An offline browser cannot reach it either way.
    await requestDevice('PUT', '/connection', { isOnline: String(isOnline) }).catch(console.warn);
    network.setStatus(status);
  }

  let pendingUpdate = updateStatus();
  function queueUpdate(): void {
    pendingUpdate = pendingUpdate.then(updateStatus);
  }

  subscribeToSettings(queueUpdate);
  window.addEventListener('online', queueUpdate);
  window.addEventListener('offline', queueUpdate);
  await pendingUpdate;
  return { ...network, waitForUpdate: () => pendingUpdate };
}

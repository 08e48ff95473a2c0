import type { Network, NetworkStatus } from '../../mobile/src/platform/network';
import { createListeners } from './listeners';

export const LOOPBACK_ADDRESS = '127.0.0.1';

export interface FakeNetwork extends Network {
  setStatus(change: Partial<NetworkStatus>): void;
}

/** Starts online and on Wi-Fi. */
export function createFakeNetwork(): FakeNetwork {
  const listeners = createListeners<NetworkStatus>();
  let status: NetworkStatus = { isOnline: true, wifiAddress: LOOPBACK_ADDRESS };
  return {
    getStatus: async () => status,
    subscribe: listeners.subscribe,
    setStatus(change) {
      status = { ...status, ...change };
      listeners.emit(status);
    },
  };
}

import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import type { Network, NetworkStatus } from '../network';

const UNASSIGNED_ADDRESS = '0.0.0.0';

/** Queries the interface itself: on Wi-Fi without internet, the active connection is cellular. */
async function getWifiAddress(): Promise<string | null> {
  const { details } = await NetInfo.fetch('wifi');
  const address = details && 'ipAddress' in details ? details.ipAddress : null;
  return typeof address === 'string' && address !== UNASSIGNED_ADDRESS ? address : null;
}

async function toNetworkStatus({ isConnected }: NetInfoState): Promise<NetworkStatus> {
  // isConnected is null until the system reports, and a request is then worth trying.
  return { isOnline: isConnected !== false, wifiAddress: await getWifiAddress() };
}

export function createNativeNetwork(): Network {
  // By default NetInfo polls a Google address on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    getStatus: async () => toNetworkStatus(await NetInfo.fetch()),
    subscribe: listener =>
      NetInfo.addEventListener(state => void toNetworkStatus(state).then(listener)),
  };
}

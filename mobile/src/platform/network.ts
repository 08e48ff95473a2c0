import type { Unsubscribe } from './subscription';

export interface NetworkStatus {
  isOnline: boolean;
  /** The phone's IPv4 address on the Wi-Fi network, or null without Wi-Fi. */
  wifiAddress: string | null;
}

export interface Network {
  getStatus(): Promise<NetworkStatus>;
  subscribe(listener: (status: NetworkStatus) => void): Unsubscribe;
}

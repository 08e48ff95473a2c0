import type { Unsubscribe } from './subscription';

export interface CastDevice {
  id: string;
  name: string;
}

export interface CastSession {
  loadMedia(media: { url: string; mimeType: string }): Promise<void>;
  /** Calls `listener` when a video has played to its end or has failed. */
  subscribeToMediaEnd(listener: () => void): Unsubscribe;
  subscribeToDisconnect(listener: () => void): Unsubscribe;
  disconnect(): Promise<void>;
}

export interface Cast {
  /** Calls `listener` with the receivers on the network, at once and on every change. */
  discoverDevices(listener: (devices: CastDevice[]) => void): Promise<Unsubscribe>;
  connect(deviceId: string): Promise<CastSession>;
}

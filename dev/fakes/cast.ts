import type { Cast, CastDevice } from '../../mobile/src/platform/cast';
import { createListeners } from './listeners';

export const SAMPLE_CAST_DEVICE: CastDevice = { id: 'living-room', name: 'Living room TV' };

export interface CastMedia {
  url: string;
  mimeType: string;
}

export interface FakeCast extends Cast {
  setDevices(devices: CastDevice[]): void;
  getConnectedDeviceId(): string | null;
  /** Everything that the app has sent to a receiver, in order. */
  loadedMedia: CastMedia[];
  /** Reports that the receiver has played the current video to its end. */
  endMedia(): void;
}

/** Starts without receivers. Removing the connected receiver ends its session. */
export function createFakeCast(): FakeCast {
  const deviceListeners = createListeners<CastDevice[]>();
  const mediaEndListeners = createListeners();
  const disconnectListeners = createListeners();
  const loadedMedia: CastMedia[] = [];
  let devices: CastDevice[] = [];
  let connectedDeviceId: string | null = null;

  const hasDevice = (deviceId: string): boolean => devices.some(({ id }) => id === deviceId);

  function endSession(): void {
    if (connectedDeviceId === null) return;
    connectedDeviceId = null;
    disconnectListeners.emit();
  }

  return {
    async discoverDevices(listener) {
      listener(devices);
      return deviceListeners.subscribe(listener);
    },
    async connect(deviceId) {
      if (!hasDevice(deviceId)) throw new Error(`deviceId ${deviceId} is not on the network`);
      connectedDeviceId = deviceId;
      return {
        async loadMedia(media) {
          if (connectedDeviceId !== deviceId) throw new Error(`${deviceId} is disconnected`);
          loadedMedia.push(media);
        },
        subscribeToMediaEnd: mediaEndListeners.subscribe,
        subscribeToDisconnect: disconnectListeners.subscribe,
        disconnect: async () => endSession(),
      };
    },
    setDevices(nextDevices) {
      devices = nextDevices;
      deviceListeners.emit(devices);
      if (connectedDeviceId !== null && !hasDevice(connectedDeviceId)) endSession();
    },
    getConnectedDeviceId: () => connectedDeviceId,
    loadedMedia,
    endMedia: mediaEndListeners.emit,
  };
}

import { withTimeout } from 'es-toolkit/promise';
import {
  CastContext,
  type Device,
  MediaPlayerIdleReason,
  MediaPlayerState,
  type MediaStatus,
  MediaStreamType,
  type RemoteMediaClient,
} from 'react-native-google-cast';

import type { Cast, CastDevice, CastSession } from '../cast';

const CONNECT_TIMEOUT_MS = 30_000;

function toCastDevices(devices: Device[]): CastDevice[] {
  return devices
    .filter(device => device.capabilities.includes('VideoOut'))
    .map(device => ({ id: device.deviceId, name: device.friendlyName }));
}

function hasMediaEnded(status: MediaStatus | null): boolean {
  return (
    status?.playerState === MediaPlayerState.IDLE &&
    (status.idleReason === MediaPlayerIdleReason.FINISHED ||
      status.idleReason === MediaPlayerIdleReason.ERROR)
  );
}

/** `startSession` resolves when the attempt begins, and an event reports its outcome. */
async function startSession(deviceId: string): Promise<RemoteMediaClient> {
  const { sessionManager } = CastContext;
  const subscriptions: { remove(): void }[] = [];
  const connection = new Promise<RemoteMediaClient>((resolve, reject) => {
    subscriptions.push(
      sessionManager.onSessionStarted(session => resolve(session.client)),
      sessionManager.onSessionStartFailed((_session, reason) =>
        reject(new Error(`Cast session failed to start: ${reason}`)),
      ),
    );
    sessionManager.startSession(deviceId).then(isStarting => {
      if (!isStarting) {
        reject(new Error(`Cast device ${deviceId} is unavailable`));
      }
    }, reject);
  });

  try {
    return await withTimeout(() => connection, CONNECT_TIMEOUT_MS);
  } finally {
    subscriptions.forEach(subscription => subscription.remove());
  }
}

function createCastSession(client: RemoteMediaClient): CastSession {
  const { sessionManager } = CastContext;

  return {
    loadMedia: ({ url, mimeType }) =>
      client.loadMedia({
        autoplay: true,
        mediaInfo: { contentUrl: url, contentType: mimeType, streamType: MediaStreamType.BUFFERED },
      }),
    subscribeToMediaEnd(listener) {
      // A receiver repeats its idle status, so only the transition counts.
      let previousStatus: MediaStatus | null = null;
      const subscription = client.onMediaStatusUpdated(status => {
        if (hasMediaEnded(status) && !hasMediaEnded(previousStatus)) {
          listener();
        }
        previousStatus = status;
      });
      return () => subscription.remove();
    },
    subscribeToDisconnect(listener) {
      const subscription = sessionManager.onSessionEnded(() => listener());
      return () => subscription.remove();
    },
    disconnect() {
      const shouldStopReceiver = true;
      return sessionManager.endCurrentSession(shouldStopReceiver);
    },
  };
}

export const nativeCast: Cast = {
  async discoverDevices(listener) {
    // Without Google Play services, discovery starts without an error and finds nothing.
    if ((await CastContext.getCastState()) === null) {
      throw new Error('The Cast SDK is unavailable on this device');
    }
    const { discoveryManager } = CastContext;
    await discoveryManager.startDiscovery();
    const subscription = discoveryManager.onDevicesUpdated(devices =>
      listener(toCastDevices(devices)),
    );
    listener(toCastDevices(await discoveryManager.getDevices()));

    return () => {
      subscription.remove();
      void discoveryManager.stopDiscovery();
    };
  },
  async connect(deviceId) {
    // The Cast SDK resumes a session after a restart, and then reports no second start.
    const currentSession = await CastContext.sessionManager.getCurrentCastSession();
    if (currentSession && (await currentSession.getCastDevice())?.deviceId === deviceId) {
      return createCastSession(currentSession.client);
    }
    return createCastSession(await startSession(deviceId));
  },
};

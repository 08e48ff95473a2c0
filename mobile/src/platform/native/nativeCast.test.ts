import { DeviceEventEmitter, NativeModules } from 'react-native';

const emitter = { addListener: jest.fn(), removeListeners: jest.fn() };
const television = { deviceId: 'tv', friendlyName: 'Living room', capabilities: ['VideoOut'] };
const speaker = { deviceId: 'speaker', friendlyName: 'Kitchen', capabilities: ['AudioOut'] };

const castContext = { getCastState: jest.fn().mockResolvedValue('notConnected') };
const discoveryManager = {
  ...emitter,
  DEVICES_UPDATED: 'devicesUpdated',
  getDevices: async () => [television, speaker],
  startDiscovery: jest.fn(),
  stopDiscovery: jest.fn(),
};
const sessionManager = {
  ...emitter,
  SESSION_STARTED: 'sessionStarted',
  SESSION_START_FAILED: 'sessionStartFailed',
  SESSION_ENDED: 'sessionEnded',
  getCurrentCastSession: jest.fn(),
  startSession: jest.fn(),
};
const mediaClient = { ...emitter, MEDIA_STATUS_UPDATED: 'mediaStatus', loadMedia: jest.fn() };

// The library reads its native modules while it loads.
Object.assign(NativeModules, {
  RNGCCastContext: castContext,
  RNGCCastSession: { getCastDevice: async () => television },
  RNGCDiscoveryManager: discoveryManager,
  RNGCRemoteMediaClient: mediaClient,
  RNGCSessionManager: sessionManager,
});
const { nativeCast } = jest.requireActual<typeof import('./nativeCast')>('./nativeCast');

function mockSessionOutcome(eventName: string, error?: string) {
  sessionManager.startSession.mockImplementation(async () => {
    setTimeout(() => DeviceEventEmitter.emit(eventName, { session: {}, error }));
    return true;
  });
}

beforeEach(() => {
  jest.clearAllMocks();
  mockSessionOutcome('sessionStarted');
});

afterEach(() => DeviceEventEmitter.removeAllListeners());

describe('discoverDevices', () => {
  it('lists only the receivers that have a screen', async () => {
    const listener = jest.fn();

    await nativeCast.discoverDevices(listener);

    expect(listener).toHaveBeenCalledWith([{ id: 'tv', name: 'Living room' }]);
  });

  it('reports a change of the receivers', async () => {
    const listener = jest.fn();
    await nativeCast.discoverDevices(listener);

    DeviceEventEmitter.emit('devicesUpdated', []);

    expect(listener).toHaveBeenLastCalledWith([]);
  });

  it('rejects on a phone without Google Play services', async () => {
    castContext.getCastState.mockResolvedValueOnce(null);

    await expect(nativeCast.discoverDevices(jest.fn())).rejects.toThrow('unavailable');
  });

  it('stops scanning on unsubscribe', async () => {
    const unsubscribe = await nativeCast.discoverDevices(jest.fn());

    unsubscribe();

    expect(discoveryManager.stopDiscovery).toHaveBeenCalledTimes(1);
  });
});

describe('connect', () => {
  it('rejects when the receiver has left the network', async () => {
    sessionManager.startSession.mockResolvedValue(false);

    await expect(nativeCast.connect('tv')).rejects.toThrow('unavailable');
  });

  it('rejects when the session fails to start', async () => {
    mockSessionOutcome('sessionStartFailed', 'NETWORK_ERROR');

    await expect(nativeCast.connect('tv')).rejects.toThrow('NETWORK_ERROR');
  });

  it('reuses a resumed session with the same receiver', async () => {
    sessionManager.getCurrentCastSession.mockResolvedValueOnce({ id: 'resumed' });

    await nativeCast.connect('tv');

    expect(sessionManager.startSession).not.toHaveBeenCalled();
  });
});

describe('a session', () => {
  it('loads media by URL', async () => {
    const session = await nativeCast.connect('tv');

    await session.loadMedia({ url: 'http://192.0.2.24/1.jpg', mimeType: 'image/jpeg' });

    expect(mediaClient.loadMedia.mock.lastCall[0].mediaInfo).toMatchObject({
      contentUrl: 'http://192.0.2.24/1.jpg',
      contentType: 'image/jpeg',
    });
  });

  it.each([
    ['finished', 1],
    ['error', 1],
    ['interrupted', 0],
  ])('reports a repeated idle reason %s as %i media ends', async (idleReason, expectedCount) => {
    const listener = jest.fn();
    (await nativeCast.connect('tv')).subscribeToMediaEnd(listener);

    DeviceEventEmitter.emit('mediaStatus', { playerState: 'idle', idleReason });
    DeviceEventEmitter.emit('mediaStatus', { playerState: 'idle', idleReason });

    expect(listener).toHaveBeenCalledTimes(expectedCount);
  });

  it('reports a disconnect', async () => {
    const listener = jest.fn();
    (await nativeCast.connect('tv')).subscribeToDisconnect(listener);

    DeviceEventEmitter.emit('sessionEnded', { session: {} });

    expect(listener).toHaveBeenCalledTimes(1);
  });
});

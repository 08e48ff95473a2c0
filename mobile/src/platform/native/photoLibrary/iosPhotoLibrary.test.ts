import { copyFile } from '@dr.pogodin/react-native-fs';
import {
  CameraRoll,
  cameraRollEventEmitter,
  iosReadGalleryPermission,
} from '@react-native-camera-roll/camera-roll';
import { AppState } from 'react-native';

import { iosPhotoLibrary } from './iosPhotoLibrary';

jest.mock('@dr.pogodin/react-native-fs', () => ({ copyFile: jest.fn() }));
jest.mock('@react-native-camera-roll/camera-roll', () => ({
  CameraRoll: { iosGetImageDataById: jest.fn() },
  cameraRollEventEmitter: jest.requireActual('react-native').DeviceEventEmitter,
  iosReadGalleryPermission: jest.fn(),
}));

const CHANGE_EVENT = 'onLibrarySelectionChange';
const readStatus = jest.mocked(iosReadGalleryPermission);
const getAssetData = CameraRoll.iosGetImageDataById as jest.Mock;

jest.useFakeTimers();

afterEach(() => cameraRollEventEmitter.removeAllListeners(CHANGE_EVENT));

it.each([
  ['granted', 'full'],
  ['limited', 'limited'],
  ['denied', 'denied'],
  ['unavailable', 'denied'],
  ['not-determined', 'undetermined'],
] as const)('reads the status %s as %s access', async (status, access) => {
  readStatus.mockResolvedValue(status);

  expect(await iosPhotoLibrary.getPermission()).toMatchObject({ access });
});

describe('subscribe', () => {
  it('registers no PhotoKit observer before access is granted', async () => {
    readStatus.mockResolvedValue('not-determined');

    iosPhotoLibrary.subscribe(jest.fn());
    await jest.runAllTimersAsync();

    expect(cameraRollEventEmitter.listenerCount(CHANGE_EVENT)).toBe(0);
  });

  it('reports library changes once access is granted', async () => {
    const listener = jest.fn();
    readStatus.mockResolvedValueOnce('not-determined').mockResolvedValue('limited');
    iosPhotoLibrary.subscribe(listener);
    jest.mocked(AppState.addEventListener).mock.lastCall?.[1]('active');
    await jest.runAllTimersAsync();
    listener.mockClear();

    cameraRollEventEmitter.emit(CHANGE_EVENT);
    jest.runAllTimers();

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('reports a burst of library changes once', async () => {
    const listener = jest.fn();
    readStatus.mockResolvedValue('granted');
    iosPhotoLibrary.subscribe(listener);
    await jest.runAllTimersAsync();

    cameraRollEventEmitter.emit(CHANGE_EVENT);
    cameraRollEventEmitter.emit(CHANGE_EVENT);
    jest.runAllTimers();

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('leaves no observer after an immediate unsubscribe', async () => {
    readStatus.mockResolvedValue('granted');

    const unsubscribe = iosPhotoLibrary.subscribe(jest.fn());
    unsubscribe();
    await jest.runAllTimersAsync();

    expect(cameraRollEventEmitter.listenerCount(CHANGE_EVENT)).toBe(0);
  });
});

describe('copyVideo', () => {
  it("copies the file without PhotoKit's URL fragment", async () => {
    getAssetData.mockResolvedValue({ node: { image: { filepath: 'file:///DCIM/1.MOV#YnBs' } } });

    await iosPhotoLibrary.copyVideo('ph://A/L0/001', '/cache/1.mp4');

    expect(copyFile).toHaveBeenCalledWith('/DCIM/1.MOV', '/cache/1.mp4');
  });

  it('rejects when the iCloud download does not finish', async () => {
    getAssetData.mockReturnValue(new Promise(() => {}));

    const copy = iosPhotoLibrary.copyVideo('ph://A/L0/001', '/cache/1.mp4');
    jest.runOnlyPendingTimers();

    await expect(copy).rejects.toThrow('timed out');
  });
});

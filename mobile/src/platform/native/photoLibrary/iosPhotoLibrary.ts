import { copyFile } from '@dr.pogodin/react-native-fs';
import {
  CameraRoll,
  type CameraRollAuthorizationStatus,
  cameraRollEventEmitter,
  iosReadGalleryPermission,
  iosRefreshGallerySelection,
  iosRequestReadWriteGalleryPermission,
} from '@react-native-camera-roll/camera-roll';
import { debounce, withTimeout } from 'es-toolkit';
import { type EventSubscription, Linking } from 'react-native';

import type { PhotoAccess, PhotoLibrary, PhotoPermission } from '../../photoLibrary';
import type { Unsubscribe } from '../../subscription';
import { toFilePath, toFileUrl } from '../fileUrl';
import { getLatestCaptureTime, listAssets, readAssets } from './assetQueries';
import { subscribeToForeground } from './subscribeToForeground';

const ICLOUD_DOWNLOAD_TIMEOUT_MS = 60_000;
/** PhotoKit reports every step of an iCloud sync, and each report restarts a running scan. */
const CHANGE_DEBOUNCE_MS = 1000;

const ACCESS_BY_STATUS: Record<CameraRollAuthorizationStatus, PhotoAccess> = {
  granted: 'full',
  limited: 'limited',
  denied: 'denied',
  blocked: 'denied',
  unavailable: 'denied',
  'not-determined': 'undetermined',
};

function canReadPhotos(access: PhotoAccess): boolean {
  return access === 'full' || access === 'limited';
}

function toPermission(status: CameraRollAuthorizationStatus): PhotoPermission {
  const access = ACCESS_BY_STATUS[status];
  return { access, canReadLocation: canReadPhotos(access) };
}

async function getPermission(): Promise<PhotoPermission> {
  return toPermission(await iosReadGalleryPermission('readWrite'));
}

async function copyVideo(uri: string, destinationPath: string): Promise<void> {
  const { node } = await withTimeout(
    () => CameraRoll.iosGetImageDataById(uri),
    ICLOUD_DOWNLOAD_TIMEOUT_MS,
  );
  if (!node.image.filepath) {
    throw new Error(`Video ${uri} has no file`);
  }
  await copyFile(toFilePath(node.image.filepath), destinationPath);
}

function subscribe(listener: () => void): Unsubscribe {
  let isSubscribed = true;
  let librarySubscription: EventSubscription | undefined;
  const reportChange = debounce(listener, CHANGE_DEBOUNCE_MS);

  // Registering a PhotoKit observer shows the permission prompt, so it waits for access.
  async function observeLibrary(): Promise<void> {
    const { access } = await getPermission();
    if (isSubscribed && canReadPhotos(access)) {
      librarySubscription ??= cameraRollEventEmitter.addListener('onLibrarySelectionChange', () =>
        reportChange(),
      );
    }
  }

  void observeLibrary();
  const unsubscribeFromForeground = subscribeToForeground(() => {
    void observeLibrary();
    listener();
  });

  return () => {
    isSubscribed = false;
    librarySubscription?.remove();
    reportChange.cancel();
    unsubscribeFromForeground();
  };
}

export const iosPhotoLibrary: PhotoLibrary = {
  getPermission,
  requestPermission: async () => toPermission(await iosRequestReadWriteGalleryPermission()),
  async selectMorePhotos() {
    await iosRefreshGallerySelection();
  },
  openSettings: () => Linking.openSettings(),
  getLatestCaptureTime,
  listAssets,
  readAssets,
  copyVideo,
  async saveImage(path) {
    await CameraRoll.saveAsset(toFileUrl(path), { type: 'photo' });
  },
  subscribe,
};

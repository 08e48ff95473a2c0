import { copyFile } from '@dr.pogodin/react-native-fs';
import { CameraRoll } from '@react-native-camera-roll/camera-roll';
import { Linking, type Permission, PermissionsAndroid, Platform } from 'react-native';

import type { KeyValueStorage } from '../../keyValueStorage';
import type { PhotoAccess, PhotoLibrary, PhotoPermission } from '../../photoLibrary';
import { toFileUrl } from '../fileUrl';
import { getLatestCaptureTime, listAssets, readAssets } from './assetQueries';
import { subscribeToForeground } from './subscribeToForeground';

const SCOPED_STORAGE_API_LEVEL = 29;
const MEDIA_PERMISSIONS_API_LEVEL = 33;
const PARTIAL_ACCESS_API_LEVEL = 34;

const LOCATION_PERMISSION = 'android.permission.ACCESS_MEDIA_LOCATION';
const PARTIAL_ACCESS_PERMISSION = 'android.permission.READ_MEDIA_VISUAL_USER_SELECTED';

/** Android does not distinguish a denied permission from one that was never requested. */
const HAS_REQUESTED_KEY = 'photoLibrary.hasRequestedPermission';

function hasApiLevel(apiLevel: number): boolean {
  return Number(Platform.Version) >= apiLevel;
}

function getFullAccessPermissions(): Permission[] {
  return hasApiLevel(MEDIA_PERMISSIONS_API_LEVEL)
    ? ['android.permission.READ_MEDIA_IMAGES', 'android.permission.READ_MEDIA_VIDEO']
    : ['android.permission.READ_EXTERNAL_STORAGE'];
}

async function getAccess(storage: KeyValueStorage): Promise<PhotoAccess> {
  const grants = await Promise.all(
    getFullAccessPermissions().map(permission => PermissionsAndroid.check(permission)),
  );
  if (grants.every(Boolean)) {
    return 'full';
  }
  if (
    hasApiLevel(PARTIAL_ACCESS_API_LEVEL) &&
    (await PermissionsAndroid.check(PARTIAL_ACCESS_PERMISSION))
  ) {
    return 'limited';
  }
  return (await storage.getItem(HAS_REQUESTED_KEY)) === null ? 'undetermined' : 'denied';
}

async function getPermission(storage: KeyValueStorage): Promise<PhotoPermission> {
  const locationPermission = hasApiLevel(SCOPED_STORAGE_API_LEVEL)
    ? LOCATION_PERMISSION
    : 'android.permission.READ_EXTERNAL_STORAGE';
  return {
    access: await getAccess(storage),
    canReadLocation: await PermissionsAndroid.check(locationPermission),
  };
}

/** With partial access, the same request reopens the system's photo picker. */
async function showPermissionDialog(): Promise<void> {
  const permissions = getFullAccessPermissions();
  if (hasApiLevel(PARTIAL_ACCESS_API_LEVEL)) {
    permissions.push(PARTIAL_ACCESS_PERMISSION);
  }
  if (hasApiLevel(SCOPED_STORAGE_API_LEVEL)) {
    permissions.push(LOCATION_PERMISSION);
  }
  await PermissionsAndroid.requestMultiple(permissions);
}

async function saveImage(path: string): Promise<void> {
  if (!hasApiLevel(SCOPED_STORAGE_API_LEVEL)) {
    await PermissionsAndroid.request('android.permission.WRITE_EXTERNAL_STORAGE');
  }
  await CameraRoll.saveAsset(toFileUrl(path), { type: 'photo' });
}

export function createAndroidPhotoLibrary(storage: KeyValueStorage): PhotoLibrary {
  return {
    getPermission: () => getPermission(storage),
    async requestPermission() {
      await showPermissionDialog();
      await storage.setItem(HAS_REQUESTED_KEY, 'true');
      // The request's own result reports partial access as never_ask_again.
      return getPermission(storage);
    },
    selectMorePhotos: showPermissionDialog,
    openSettings: () => Linking.openSettings(),
    getLatestCaptureTime,
    listAssets,
    readAssets,
    copyVideo: (uri, destinationPath) => copyFile(uri, destinationPath),
    saveImage,
    // The library has no change event on Android.
    subscribe: subscribeToForeground,
  };
}

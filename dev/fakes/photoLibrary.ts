import sortedIndex from 'es-toolkit/compat/sortedIndex';
import sortedLastIndex from 'es-toolkit/compat/sortedLastIndex';

import type { LibraryAsset } from '../../mobile/src/domain/assets';
import type { TimeRange } from '../../mobile/src/domain/time';
import type { PhotoLibrary, PhotoPermission } from '../../mobile/src/platform/photoLibrary';
import { createListeners } from './listeners';

export const permissions = {
  undetermined: { access: 'undetermined', canReadLocation: false },
  denied: { access: 'denied', canReadLocation: false },
  limited: { access: 'limited', canReadLocation: true },
  locationWithheld: { access: 'full', canReadLocation: false },
  full: { access: 'full', canReadLocation: true },
} satisfies Record<string, PhotoPermission>;

export type PermissionName = keyof typeof permissions;

export interface FakePhotoLibrary extends PhotoLibrary {
  /** Every asset on the phone, oldest first, whatever the permission. */
  getAssets(): LibraryAsset[];
  setAssets(assets: LibraryAsset[]): void;
  setPermission(permission: PhotoPermission): void;
  /** Sets the user's answer to the system prompt. The default is full access. */
  setPermissionResponse(permission: PhotoPermission): void;
  /** Sets the assets that limited access shows. Null, the default, selects the newer half. */
  setSelectedAssetIds(assetIds: string[] | null): void;
  savedImagePaths: string[];
  getOpenSettingsCount(): number;
}

/** Starts with full access. `copyFile` implements `copyVideo`. */
export function createFakePhotoLibrary(
  initialAssets: LibraryAsset[] = [],
  copyFile: PhotoLibrary['copyVideo'] = uri => Promise.reject(new Error(`uri ${uri} has no file`)),
): FakePhotoLibrary {
  const listeners = createListeners();
  const savedImagePaths: string[] = [];
  let assets = sortByCaptureTime(initialAssets);
  let permission: PhotoPermission = permissions.full;
  let permissionResponse: PhotoPermission = permissions.full;
  let selectedAssetIds: Set<string> | null = null;
  let visibleAssets = assets;
  let captureTimes = assets.map(asset => asset.takenAt);
  let openSettingsCount = 0;

  function applyChange(): void {
    const middleIndex = Math.floor(assets.length / 2);
    visibleAssets =
      permission.access === 'limited'
        ? assets.filter((asset, index) => selectedAssetIds?.has(asset.id) ?? index >= middleIndex)
        : assets;
    captureTimes = visibleAssets.map(asset => asset.takenAt);
    listeners.emit();
  }

  function assertAccess(): void {
    if (permission.access === 'undetermined' || permission.access === 'denied') {
      throw new Error(`photo access must be limited or full, got ${permission.access}`);
    }
  }

  function findAssets({ startTime, endTime }: TimeRange): LibraryAsset[] {
    assertAccess();
    return visibleAssets.slice(
      sortedIndex(captureTimes, startTime),
      sortedLastIndex(captureTimes, endTime),
    );
  }

  function setPermission(nextPermission: PhotoPermission): void {
    permission = nextPermission;
    applyChange();
  }

  function setSelectedAssetIds(assetIds: string[] | null): void {
    selectedAssetIds = assetIds && new Set(assetIds);
    applyChange();
  }

  return {
    getPermission: async () => permission,
    async requestPermission() {
      // A phone shows the system prompt once.
      if (permission.access === 'undetermined') setPermission(permissionResponse);
      return permission;
    },
    async selectMorePhotos() {
      if (permission.access !== 'limited') {
        throw new Error(`photo access must be limited, got ${permission.access}`);
      }
      setSelectedAssetIds(assets.map(asset => asset.id));
    },
    async openSettings() {
      openSettingsCount += 1;
    },
    async getLatestCaptureTime() {
      assertAccess();
      return captureTimes.at(-1) ?? null;
    },
    listAssets: async range =>
      findAssets(range).map(({ id, uri, takenAt }) => ({ id, uri, takenAt })),
    readAssets: async range =>
      findAssets(range).map(asset => ({
        ...asset,
        location: permission.canReadLocation ? asset.location : null,
      })),
    async copyVideo(uri, destinationPath) {
      assertAccess();
      await copyFile(uri, destinationPath);
    },
    async saveImage(path) {
      savedImagePaths.push(path);
    },
    subscribe: listeners.subscribe,

    getAssets: () => assets,
    setAssets(nextAssets) {
      assets = sortByCaptureTime(nextAssets);
      applyChange();
    },
    setPermission,
    setPermissionResponse(response) {
      permissionResponse = response;
    },
    setSelectedAssetIds,
    savedImagePaths,
    getOpenSettingsCount: () => openSettingsCount,
  };
}

function sortByCaptureTime(assets: LibraryAsset[]): LibraryAsset[] {
  return assets.toSorted((first, second) => first.takenAt - second.takenAt);
}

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

interface LibraryState {
  assets: LibraryAsset[];
  permission: PhotoPermission;
  selectedAssetIds: string[] | null;
}

export interface FakePhotoLibrary extends PhotoLibrary {
  /** Applies several changes with one notification. */
  setState(change: Partial<LibraryState>): void;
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
  let assets: LibraryAsset[] = [];
  let permission: PhotoPermission = permissions.full;
  let permissionResponse: PhotoPermission = permissions.full;
  let selectedAssetIds: string[] | null = null;
  let visibleAssets: LibraryAsset[] = [];
  let captureTimes: number[] = [];
  let openSettingsCount = 0;

  function setState(change: Partial<LibraryState>): void {
    ({ assets, permission, selectedAssetIds } = {
      assets,
      permission,
      selectedAssetIds,
      ...change,
    });
    assets = assets.toSorted((first, second) => first.takenAt - second.takenAt);
    visibleAssets =
      permission.access === 'limited' ? selectAssets(assets, selectedAssetIds) : assets;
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

  setState({ assets: initialAssets });

  return {
    getPermission: async () => permission,
    async requestPermission() {
      // A phone shows the system prompt once.
      if (permission.access === 'undetermined') setState({ permission: permissionResponse });
      return permission;
    },
    async selectMorePhotos() {
      if (permission.access !== 'limited') {
        throw new Error(`photo access must be limited, got ${permission.access}`);
      }
      setState({ selectedAssetIds: assets.map(asset => asset.id) });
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
    setState,
    setAssets: nextAssets => setState({ assets: nextAssets }),
    setPermission: nextPermission => setState({ permission: nextPermission }),
    setPermissionResponse(response) {
      permissionResponse = response;
    },
    setSelectedAssetIds: assetIds => setState({ selectedAssetIds: assetIds }),
    savedImagePaths,
    getOpenSettingsCount: () => openSettingsCount,
  };
}

function selectAssets(assets: LibraryAsset[], assetIds: string[] | null): LibraryAsset[] {
  if (assetIds === null) return assets.slice(Math.floor(assets.length / 2));
  const selectedIds = new Set(assetIds);
  return assets.filter(asset => selectedIds.has(asset.id));
}

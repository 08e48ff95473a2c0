import { isEqual, pick } from 'es-toolkit';

import {
  createFakePhotoLibrary,
  type FakePhotoLibrary,
  permissions,
} from '../../fakes/photoLibrary';
import type { AdapterFault } from '../controls';
import { getSettings, subscribeToSettings, updateSettings } from '../phoneSettings';
import { showSettingsSheet } from '../views/SettingsSheet';
import { fetchAssets, getAssetRoute, requestDevice } from './deviceClient';
import { readFile } from './fileSystem';
import { injectFault } from './injectFault';
import { uploadMissingPosters } from './videoPosters';

const LIBRARY_SETTING_NAMES = ['permission', 'selectedAssetIds', 'removedAssetIds'] as const;

export interface BrowserPhotoLibrary extends FakePhotoLibrary {
  reloadAssets: () => Promise<void>;
}

/** The server's photos behind the fake library, whose state follows the phone's settings. */
export async function createBrowserPhotoLibrary(): Promise<BrowserPhotoLibrary> {
  const library = createFakePhotoLibrary([], async (uri, destinationPath) => {
    await requestDevice('PUT', `${getAssetRoute(uri)}/copy`, { destinationPath });
  });
  let assets = await fetchAssets();
  let settings = pick(getSettings(), LIBRARY_SETTING_NAMES);

  function updateLibrary(): void {
    const removedAssetIds = new Set(settings.removedAssetIds);
    library.setState({
      assets: assets.filter(asset => !removedAssetIds.has(asset.id)),
      permission: permissions[settings.permission],
      selectedAssetIds: settings.selectedAssetIds,
    });
  }

  subscribeToSettings(() => {
    const previousSettings = settings;
    settings = pick(getSettings(), LIBRARY_SETTING_NAMES);
    if (!isEqual(settings, previousSettings)) updateLibrary();
  });
  updateLibrary();
  void uploadMissingPosters(assets);

  return {
    ...library,
    listAssets: injectFault(range => library.listAssets(range), getLibraryFault),
    readAssets: injectFault(range => library.readAssets(range), getLibraryFault),
    requestPermission() {
      const { permission, permissionResponse } = getSettings();
      if (permission === 'undetermined') updateSettings({ permission: permissionResponse });
      return library.getPermission();
    },
    async selectMorePhotos() {
      await library.selectMorePhotos();
      updateSettings({ selectedAssetIds: library.getAssets().map(asset => asset.id) });
    },
    openSettings: async () => void showSettingsSheet(),
    saveImage: downloadFile,
    async reloadAssets() {
      assets = await fetchAssets();
      updateLibrary();
    },
  };
}

function getLibraryFault(): AdapterFault {
  return getSettings().libraryFault;
}

async function downloadFile(path: string): Promise<void> {
  const file = await readFile(path);
  const url = URL.createObjectURL(file);
  Object.assign(document.createElement('a'), { href: url, download: file.name }).click();
  URL.revokeObjectURL(url);
}

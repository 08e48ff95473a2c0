import type { PlatformAdapters } from '../../../mobile/src/platform/adapters';
import { createFakeKeychain } from '../../fakes/keychain';
import { createFakeWakeLock } from '../../fakes/wakeLock';
import { BrowserMapView } from '../map/BrowserMapView';
import { updateSettings } from '../phoneSettings';
import { BrowserDatePicker } from '../views/BrowserDatePicker';
import { BrowserVideoView } from '../views/BrowserVideoView';
import { showShareSheet } from '../views/ShareSheet';
import { createBrowserCast } from './cast';
import { createBrowserClipboard } from './clipboard';
import { createBrowserDatabaseDriver } from './databaseDriver';
import { createBrowserDocumentPicker } from './documentPicker';
import { createBrowserFileSystem } from './fileSystem';
import { createBrowserGraphics } from './graphics';
import { createBrowserNetwork } from './network';
import { createBrowserPhotoLibrary } from './photoLibrary';
import { browserStaticServer } from './staticServer';
import { createBrowserStorage } from './storage';
import { createBrowserViewCapture } from './viewCapture';

/** Creates the browser's adapters, and publishes their controls as `window.phone`. */
export async function createBrowserPlatform(): Promise<PlatformAdapters> {
  // This comes first, because it sets the cookie by which the server knows the phone.
  const fileSystem = await createBrowserFileSystem();
  const [databaseDriver, network, photoLibrary] = await Promise.all([
    createBrowserDatabaseDriver(),
    createBrowserNetwork(),
    createBrowserPhotoLibrary(),
  ]);
  const cast = createBrowserCast();
  const clipboard = createBrowserClipboard();
  const wakeLock = createFakeWakeLock();

  window.phone = {
    cast,
    clipboard,
    wakeLock,
    reloadLibrary: photoLibrary.reloadAssets,
    async updateSettings(change) {
      updateSettings(change);
      await network.waitForUpdate();
    },
  };

  return {
    cast,
    clipboard,
    databaseDriver,
    documentPicker: createBrowserDocumentPicker(fileSystem),
    fileSystem,
    graphics: createBrowserGraphics(photoLibrary),
    keychain: createFakeKeychain(createBrowserStorage('keychain')),
    network,
    photoLibrary,
    // The preview draws its system dialogs in the app's own theme.
    setAppearance: () => {},
    shareSheet: { shareFiles: showShareSheet },
    staticServer: browserStaticServer,
    storage: createBrowserStorage('storage'),
    viewCapture: createBrowserViewCapture(fileSystem),
    wakeLock,
    views: { DatePicker: BrowserDatePicker, MapView: BrowserMapView, VideoView: BrowserVideoView },
  };
}

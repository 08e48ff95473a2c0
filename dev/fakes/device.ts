import { copyFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';

import type { LibraryAsset } from '../../mobile/src/domain/assets';
import type { DeviceAdapters } from '../../mobile/src/platform/adapters';
import { createFakeCast, type FakeCast } from './cast';
import { createFakeClipboard, type FakeClipboard } from './clipboard';
import { createFakeDocumentPicker, type FakeDocumentPicker } from './documentPicker';
import { createNodeFileSystem } from './fileSystem';
import { createNodeGraphics } from './graphics';
import { createFakeKeychain } from './keychain';
import { createFakeNetwork, type FakeNetwork } from './network';
import { type PhotoFileOptions, writePhotoFile } from './photoFile';
import { createFakePhotoLibrary, type FakePhotoLibrary } from './photoLibrary';
import { createFakeShareSheet, type FakeShareSheet } from './shareSheet';
import { type ClosableDriver, createSqlJsDriver } from './sqlJsDriver';
import { createLoopbackStaticServer, type LoopbackStaticServer } from './staticServer';
import { createFakeStorage } from './storage';
import { createFakeViewCapture } from './viewCapture';
import { createFakeWakeLock, type FakeWakeLock } from './wakeLock';

export interface FakeDevice extends DeviceAdapters {
  cast: FakeCast;
  clipboard: FakeClipboard;
  documentPicker: FakeDocumentPicker;
  network: FakeNetwork;
  photoLibrary: FakePhotoLibrary;
  shareSheet: FakeShareSheet;
  staticServer: LoopbackStaticServer;
  wakeLock: FakeWakeLock;
  /** Writes a photo that `graphics` can decode. It does not add the asset to `photoLibrary`. */
  createPhoto(options?: PhotoFileOptions): Promise<LibraryAsset>;
  /** Stops the device's servers, and deletes its files and database. Under Jest this is automatic. */
  dispose(): Promise<void>;
}

const activeDevices = new Set<FakeDevice>();

if (typeof afterAll === 'function') {
  afterAll(() => Promise.all([...activeDevices].map(device => device.dispose())));
}

/** A phone for Node: online, on Wi-Fi, with full photo access and an empty database. */
export async function createFakeDevice(
  options: { assets?: LibraryAsset[]; databaseDriver?: ClosableDriver } = {},
): Promise<FakeDevice> {
  const databaseDriver = options.databaseDriver ?? (await createSqlJsDriver());
  const fileSystem = createNodeFileSystem();
  const photoFileSystem = createNodeFileSystem();
  const staticServer = createLoopbackStaticServer();
  const device: FakeDevice = {
    cast: createFakeCast(),
    clipboard: createFakeClipboard(),
    databaseDriver,
    documentPicker: createFakeDocumentPicker(fileSystem),
    fileSystem,
    graphics: createNodeGraphics(),
    keychain: createFakeKeychain(),
    network: createFakeNetwork(),
    photoLibrary: createFakePhotoLibrary(options.assets, async (uri, destinationPath) =>
      copyFile(fileURLToPath(uri), await fileSystem.resolvePath(destinationPath)),
    ),
    shareSheet: createFakeShareSheet(fileSystem.cacheDirectory),
    staticServer,
    storage: createFakeStorage(),
    viewCapture: createFakeViewCapture(fileSystem),
    wakeLock: createFakeWakeLock(),
    createPhoto: photoOptions => writePhotoFile(photoFileSystem, photoOptions),
    async dispose() {
      activeDevices.delete(device);
      await Promise.all(staticServer.getRunningServers().map(server => server.stop()));
      await Promise.all([fileSystem.dispose(), photoFileSystem.dispose()]);
      databaseDriver.closeDatabase();
    },
  };
  activeDevices.add(device);
  return device;
}

import { copyFile } from 'node:fs/promises';
import { basename, join } from 'node:path';

import type { LibraryAsset } from '../../../mobile/src/domain/assets';
import type { Postcard } from '../../../mobile/src/domain/postcard/postcard';
import type { PrintPhoto } from '../../../mobile/src/domain/print/printPhoto';
import { getDeviceUtcOffsetMinutes, toDeviceDate } from '../../../mobile/src/domain/time';
import { exportPostcard } from '../../../mobile/src/services/print/exportPostcard';
import { createFakeDevice, type FakeDevice } from '../../fakes/device';
import { readDirectoryAssets } from '../../library/readDirectoryAssets';
import { printJson } from '../printJson';

export interface PostcardOptions extends Omit<Postcard, 'photo'> {
  outputPath: string;
}

/** Copies the photo to the device, as a library of one asset. */
async function importPhoto({ fileSystem }: FakeDevice, photoPath: string): Promise<LibraryAsset> {
  const libraryDirectory = join(fileSystem.cacheDirectory, 'library');
  await fileSystem.createDirectory(libraryDirectory);
  await copyFile(photoPath, join(libraryDirectory, basename(photoPath)));
  const asset = (await readDirectoryAssets(libraryDirectory)).at(0);
  if (!asset || asset.isVideo) {
    throw new Error(`photo must be a readable image file, got ${photoPath}`);
  }
  return asset;
}

function toPrintPhoto(asset: LibraryAsset): PrintPhoto {
  return {
    ...asset,
    date: toDeviceDate(asset.takenAt),
    utcOffsetMinutes: getDeviceUtcOffsetMinutes(asset.takenAt),
    caption: '',
    stopId: '',
    stopName: asset.id,
    city: null,
    countryCode: null,
  };
}

export async function writePostcard(photoPath: string, options: PostcardOptions): Promise<void> {
  const { outputPath, ...postcard } = options;
  const device = await createFakeDevice();
  try {
    const photo = toPrintPhoto(await importPhoto(device, photoPath));
    const { path, ...file } = await exportPostcard(device, { ...postcard, photo });
    await copyFile(path, outputPath);
    printJson({ outputPath, ...file });
  } finally {
    await device.dispose();
  }
}

import { readdir, stat } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import { resolve, sep } from 'node:path';
import { pathToFileURL } from 'node:url';

import { ExifTool } from 'exiftool-vendored';

import type { LibraryAsset } from '../../mobile/src/domain/assets';
import {
  type ExifTags,
  EXIFTOOL_ARGUMENTS,
  getCaptureTime,
  getLocation,
  getUprightSize,
  isVideo,
} from './exifTags';
import { isMediaPath } from './mediaTypes';

/**
 * Reads every photo and video under `directory`, oldest first. An asset's `id` is its relative
 * path and its `uri` a `file:` URL. An unreadable file is skipped with a warning on stderr.
 */
export async function readDirectoryAssets(directory: string): Promise<LibraryAsset[]> {
  const relativePaths = (await readdir(directory, { recursive: true }))
    .filter(path => isMediaPath(path) && !isHiddenPath(path))
    .sort();
  const exifTool = new ExifTool({ maxProcs: availableParallelism() });
  try {
    const assets = await Promise.all(
      relativePaths.map(relativePath =>
        readAsset(exifTool, directory, relativePath).catch((error: Error) => {
          console.warn(`Skipped ${relativePath}: ${error.message}`);
          return null;
        }),
      ),
    );
    return assets
      .filter(asset => asset !== null)
      .sort((first, second) => first.takenAt - second.takenAt);
  } finally {
    await exifTool.end();
  }
}

async function readAsset(
  exifTool: ExifTool,
  directory: string,
  relativePath: string,
): Promise<LibraryAsset> {
  const path = resolve(directory, relativePath);
  const tags = await exifTool.readRaw<ExifTags>(path, { readArgs: EXIFTOOL_ARGUMENTS });
  return {
    id: relativePath.replaceAll(sep, '/'),
    uri: pathToFileURL(path).href,
    takenAt: getCaptureTime(tags) ?? Math.round((await stat(path)).mtimeMs),
    location: getLocation(tags),
    ...getUprightSize(tags),
    isVideo: isVideo(tags),
  };
}

function isHiddenPath(relativePath: string): boolean {
  return relativePath.split(sep).some(name => name.startsWith('.'));
}

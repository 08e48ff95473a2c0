import { hash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { convertToJpeg } from '../../library/convertToJpeg';

export interface ImageCache {
  getJpeg(sourcePath: string, maxSidePixels: number): Promise<Buffer>;
  /** Stores the image that `getJpeg` uses for a video without cover art. */
  setPoster(videoPath: string, jpeg: Buffer): Promise<void>;
}

/** Converted photos on disk, shared by every preview server. */
export function createImageCache(cacheDirectory: string): ImageCache {
  async function getCachePath(sourcePath: string, variant: number | 'poster'): Promise<string> {
    const { mtimeMs, size } = await stat(sourcePath);
    const key = hash('sha1', `${sourcePath}:${mtimeMs}:${size}`);
    return join(cacheDirectory, `${key}-${variant}.jpg`);
  }

  async function writeAtomically(path: string, bytes: Buffer): Promise<void> {
    const temporaryPath = `${path}.${randomUUID()}`;
    await mkdir(cacheDirectory, { recursive: true });
    await writeFile(temporaryPath, bytes);
    await rename(temporaryPath, path);
  }

  return {
    async getJpeg(sourcePath, maxSidePixels) {
      const cachePath = await getCachePath(sourcePath, maxSidePixels);
      if (existsSync(cachePath)) return readFile(cachePath);
      const posterPath = await getCachePath(sourcePath, 'poster');
      const imagePath = existsSync(posterPath) ? posterPath : sourcePath;
      const jpeg = await convertToJpeg(imagePath, maxSidePixels);
      await writeAtomically(cachePath, jpeg);
      return jpeg;
    },
    setPoster: async (videoPath, jpeg) =>
      writeAtomically(await getCachePath(videoPath, 'poster'), jpeg),
  };
}

import { execFile } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { promisify } from 'node:util';

import sharp, { type Sharp } from 'sharp';

import { isHeicPath, isVideoPath } from './mediaTypes';

/** Converts a photo, or a video's cover art, to an upright JPEG within `maxSidePixels`. */
export async function convertToJpeg(path: string, maxSidePixels: number): Promise<Buffer> {
  const image = await openImage(path);
  return image
    .autoOrient()
    .resize(maxSidePixels, maxSidePixels, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 92 })
    .toBuffer();
}

async function openImage(path: string): Promise<Sharp> {
  if (isVideoPath(path)) return sharp(await readCoverArt(path));
  if (!isHeicPath(path)) return sharp(path, { failOn: 'error' });
  // The prebuilt sharp has no HEVC decoder.
  const { default: decodeHeic } = await import('heic-decode');
  const { data, width, height } = await decodeHeic({ buffer: await readFile(path) });
  return sharp(data, { raw: { width, height, channels: 4 } });
}

async function readCoverArt(path: string): Promise<Buffer> {
  const { exiftoolPath } = await import('exiftool-vendored');
  const { stdout } = await promisify(execFile)(await exiftoolPath(), ['-b', '-CoverArt', path], {
    encoding: 'buffer',
    maxBuffer: Infinity,
  });
  if (stdout.length === 0) throw new Error(`video ${path} has no cover art`);
  return stdout;
}

import { CachesDirectoryPath, copyAssetsFileIOS } from '@dr.pogodin/react-native-fs';
import ImageEditor from '@react-native-community/image-editor';
import { Platform } from 'react-native';
import { v4 as createUuid } from 'uuid';

import type { Size } from '../../domain/map/plane';
import type { ImageSource } from '../graphics';

/** High, because the caller encodes the pixels a second time. */
const JPEG_QUALITY = 0.95;

/**
 * Writes a downscaled JPEG of a library photo to a temporary file, and resolves with its path.
 * On Android the file keeps the photo's EXIF tags, GPS included, so it must not leave the app.
 */
export function exportJpeg(source: ImageSource, maxSidePixels: number): Promise<string> {
  const size = getTargetSize(source, maxSidePixels);
  return Platform.OS === 'ios' ? exportIosJpeg(source, size) : exportAndroidJpeg(source, size);
}

function getTargetSize({ width, height }: Size, maxSidePixels: number): Size {
  // PhotoKit reports a size of 0 for an unmeasured photo, and fits that photo inside a square.
  if (width === 0 || height === 0) {
    return { width: maxSidePixels, height: maxSidePixels };
  }
  const scale = Math.min(1, maxSidePixels / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

function exportIosJpeg({ uri }: ImageSource, { width, height }: Size): Promise<string> {
  const path = `${CachesDirectoryPath}/${createUuid()}.jpg`;
  const pixelsPerPoint = 1;
  return copyAssetsFileIOS(uri, path, width, height, pixelsPerPoint, JPEG_QUALITY, 'contain');
}

async function exportAndroidJpeg(source: ImageSource, displaySize: Size): Promise<string> {
  const options = {
    offset: { x: 0, y: 0 },
    size: { width: source.width, height: source.height },
    format: 'jpeg',
    quality: JPEG_QUALITY,
  } as const;

  try {
    return (await ImageEditor.cropImage(source.uri, { ...options, displaySize })).path;
  } catch {
    // The rounded crop bounds can exceed a subsampled bitmap that has an odd width or height.
    return (await ImageEditor.cropImage(source.uri, options)).path;
  }
}

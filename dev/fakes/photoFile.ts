import { randomUUID } from 'node:crypto';
import { pathToFileURL } from 'node:url';

import type { LibraryAsset } from '../../mobile/src/domain/assets';
import type { FileSystem } from '../../mobile/src/platform/fileSystem';

export interface PhotoFileOptions extends Partial<Omit<LibraryAsset, 'uri'>> {
  /** CSS colours, drawn as vertical stripes of equal width. */
  colors?: string[];
}

/** Writes a JPEG that has an EXIF block, and returns its asset. */
export async function writePhotoFile(
  fileSystem: FileSystem,
  { colors = ['#3c78c8'], width = 400, height = 300, ...fields }: PhotoFileOptions = {},
): Promise<LibraryAsset> {
  const { default: sharp } = await import('sharp');
  const stripeWidth = width / colors.length;
  const stripes = colors.map(
    (color, index) =>
      `<rect x="${index * stripeWidth}" width="${width}" height="${height}" fill="${color}"/>`,
  );
  const svg = `<svg width="${width}" height="${height}">${stripes.join('')}</svg>`;
  const image = sharp(Buffer.from(svg)).withExif({ IFD0: { Make: 'Test camera' } });
  const id = randomUUID();
  const path = `${fileSystem.cacheDirectory}/${id}.jpg`;
  await fileSystem.writeBytes(path, await image.jpeg({ quality: 95 }).toBuffer());
  const uri = pathToFileURL(path).href;
  return { id, uri, takenAt: 0, location: null, width, height, isVideo: false, ...fields };
}

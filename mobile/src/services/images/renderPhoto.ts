import type { SkImage } from '@shopify/react-native-skia';

import type { Size } from '../../domain/map/plane';
import type { Graphics, ImageSource } from '../../platform/graphics';
import { runWithDisposal } from './disposal';
import { decodeForBox, drawPhoto, type PhotoAppearance } from './drawPhoto';
import { shrinkToFit } from './geometry';
import { type EncodedImage, renderImage } from './renderImage';

export interface PhotoOptions extends Size, PhotoAppearance {
  /** From 1 to 100. */
  quality?: number;
}

/** Never enlarges: with `cover`, a small image gives the requested aspect ratio in fewer pixels. */
export function encodePhoto(
  graphics: Graphics,
  image: SkImage,
  { fit, style, quality, ...box }: PhotoOptions,
): Promise<EncodedImage> {
  const imageSize = { width: image.width(), height: image.height() };
  const size = fit === 'contain' ? shrinkToFit(imageSize, box) : shrinkToFit(box, imageSize);
  return renderImage(graphics, { ...size, format: 'jpeg', quality }, context =>
    drawPhoto(context, image, { x: 0, y: 0, ...size }, { fit: 'cover', style }),
  );
}

/** Re-encodes a library photo as an upright JPEG without EXIF. Rejects when it cannot be decoded. */
export function renderPhoto(
  graphics: Graphics,
  source: ImageSource,
  options: PhotoOptions,
): Promise<EncodedImage> {
  return runWithDisposal(async track => {
    const image = track(await decodeForBox(graphics, source, options, options.fit));
    return encodePhoto(graphics, image, options);
  });
}

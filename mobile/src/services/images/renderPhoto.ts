import type { Size } from '../../domain/map/plane';
import type { Graphics, ImageSource } from '../../platform/graphics';
import { runWithDisposal } from './disposal';
import { decodeForBox, drawImage, type PhotoAppearance } from './drawPhoto';
import { shrinkToFit } from './geometry';
import { type EncodedImage, renderImage } from './renderImage';

export interface PhotoOptions extends Size, PhotoAppearance {
  /** From 1 to 100. */
  quality?: number;
}

/**
 * Re-encodes a library photo as an upright JPEG without EXIF. It never enlarges: with `cover`, a
 * small photo gives the requested aspect ratio in fewer pixels.
 */
export function renderPhoto(
  graphics: Graphics,
  source: ImageSource,
  { fit, style, quality, ...box }: PhotoOptions,
): Promise<EncodedImage> {
  return runWithDisposal(async track => {
    const image = track(await decodeForBox(graphics, source, box, fit));
    const imageSize = { width: image.width(), height: image.height() };
    const size = fit === 'contain' ? shrinkToFit(imageSize, box) : getCropSize(source, box);
    return renderImage(graphics, { ...size, format: 'jpeg', quality }, context =>
      drawImage(context, image, { x: 0, y: 0, ...size }, { fit: 'cover', style }),
    );
  });
}

/** Uses the library's size, because a decoder's rounding can leave the image a pixel short. */
function getCropSize(source: ImageSource, box: Size): Size {
  return source.width > 0 && source.height > 0 ? shrinkToFit(box, source) : box;
}

import type { ClipOp, FilterMode, MipmapMode, SkImage } from '@shopify/react-native-skia';

import type { Size } from '../../domain/map/plane';
import { PHOTO_STYLE_MATRICES } from '../../domain/photoStyles';
import type { Frame } from '../../domain/print/printPage';
import type { PhotoStyle } from '../../domain/records';
import type { Graphics, ImageSource } from '../../platform/graphics';
import { fitInside, getFitScale, type PhotoFit, roundFrame } from './geometry';
import type { DrawingContext } from './renderImage';

const INTERSECT: ClipOp.Intersect = 1;
const LINEAR_FILTER: FilterMode.Linear = 1;
const NEAREST_MIPMAP: MipmapMode.Nearest = 1;
/** A decoder rounds each side of an image to whole pixels. */
const MAX_ROUNDING_PIXELS = 2;

export interface PhotoAppearance {
  fit: PhotoFit;
  style?: PhotoStyle;
}

/** Decodes no more pixels than `box` shows. The caller disposes of the image. */
export function decodeForBox(
  graphics: Graphics,
  source: ImageSource,
  box: Size,
  fit: PhotoFit,
): Promise<SkImage> {
  const longSidePixels = Math.max(source.width, source.height);
  // A photo library reports a size of 0 for a file that it has not measured.
  const maxSidePixels =
    longSidePixels > 0
      ? longSidePixels * Math.min(1, getFitScale(source, box, fit))
      : Math.max(box.width, box.height);
  return graphics.decodeImage(source, Math.ceil(maxSidePixels));
}

/** Draws `image` centred in `box`, never stretched. */
export function drawPhoto(
  { skia, canvas, track }: DrawingContext,
  image: SkImage,
  box: Frame,
  { fit, style = 'normal' }: PhotoAppearance,
): void {
  const bounds = { x: 0, y: 0, width: image.width(), height: image.height() };
  const crop = fit === 'cover' ? roundFrame(fitInside(box, bounds)) : bounds;
  const destination = fit === 'cover' ? box : roundFrame(fitInside(bounds, box));
  const paint = track(skia.Paint());
  if (style !== 'normal') {
    paint.setColorFilter(track(skia.ColorFilter.MakeMatrix(PHOTO_STYLE_MATRICES[style])));
  }
  const excessPixels = Math.min(crop.width - destination.width, crop.height - destination.height);
  if (excessPixels < 0 || excessPixels > MAX_ROUNDING_PIXELS) {
    canvas.drawImageRectOptions(image, crop, destination, LINEAR_FILTER, NEAREST_MIPMAP, paint);
    return;
  }
  // Copying the pixels of an image that has the right size is sharper than resampling, and faster.
  canvas.save();
  canvas.clipRect(destination, INTERSECT, false);
  canvas.drawImage(image, destination.x - crop.x, destination.y - crop.y, paint);
  canvas.restore();
}

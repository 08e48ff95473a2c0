import type { FilterMode, MipmapMode, SkImage } from '@shopify/react-native-skia';

import type { Size } from '../../domain/map/plane';
import { PHOTO_STYLE_MATRICES } from '../../domain/photoStyles';
import type { PhotoStyle } from '../../domain/records';
import type { Graphics, ImageSource } from '../../platform/graphics';
import { runWithDisposal } from './disposal';
import { fitInside, getFitScale, type PhotoFit, type Rectangle, roundRectangle } from './geometry';
import type { DrawingContext } from './renderImage';

const LINEAR_FILTER: FilterMode.Linear = 1;
const NEAREST_MIPMAP: MipmapMode.Nearest = 1;

export interface PhotoAppearance {
  fit: PhotoFit;
  style?: PhotoStyle;
}

/** Draws a library photo centred in `box`, never stretched. Rejects when it cannot be decoded. */
export function drawPhoto(
  context: DrawingContext,
  source: ImageSource,
  box: Rectangle,
  appearance: PhotoAppearance,
): Promise<void> {
  return runWithDisposal(async track => {
    const image = track(await decodeForBox(context.graphics, source, box, appearance.fit));
    drawImage(context, image, box, appearance);
  });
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
  return graphics.decodeImage(source, Math.max(1, Math.round(maxSidePixels)));
}

export function drawImage(
  { skia, canvas, track }: DrawingContext,
  image: SkImage,
  box: Rectangle,
  { fit, style = 'normal' }: PhotoAppearance,
): void {
  const bounds = { x: 0, y: 0, width: image.width(), height: image.height() };
  // A crop between pixels would resample, and blur, a photo that is drawn at its own scale.
  const crop = fit === 'cover' ? roundRectangle(fitInside(box, bounds)) : bounds;
  const destination = fit === 'cover' ? box : fitInside(bounds, box);
  const paint = track(skia.Paint());
  if (style !== 'normal') {
    paint.setColorFilter(track(skia.ColorFilter.MakeMatrix(PHOTO_STYLE_MATRICES[style])));
  }
  canvas.drawImageRectOptions(image, crop, destination, LINEAR_FILTER, NEAREST_MIPMAP, paint);
}

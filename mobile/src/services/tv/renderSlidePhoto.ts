import type { SkImage, TileMode } from '@shopify/react-native-skia';

import { buildRectanglePath } from '../../domain/print/shapes';
import type { SlideKind } from '../../domain/tv/showFormat';
import type { Graphics, ImageSource } from '../../platform/graphics';
import { darkColors } from '../../theme/colors';
import { runWithDisposal } from '../images/disposal';
import { decodeForBox, drawPhoto } from '../images/drawPhoto';
import { drawShapes } from '../images/drawShapes';
import type { PhotoFit } from '../images/geometry';
import { type DrawingContext, renderImage } from '../images/renderImage';
import { encodePhoto } from '../images/renderPhoto';

export const SCREEN_FRAME = { x: 0, y: 0, width: 1920, height: 1080 };
const PHOTO_QUALITY = 82;
/** The viewer enlarges it. A CSS blur is missing or too slow on a TV. */
const BACKDROP_FRAME = { x: 0, y: 0, width: 160, height: 90 };
const BACKDROP_QUALITY = 96;
const BACKDROP_BLUR_SIGMA = 5;
const BACKDROP_SCRIM_OPACITY = 0.35;
const CLAMP: TileMode.Clamp = 0;

/** JPEGs without metadata. */
interface SlideImages {
  photo: Uint8Array;
  backdrop: Uint8Array;
}

export function getPhotoFit(kind: SlideKind): PhotoFit {
  return kind === 'photo' ? 'contain' : 'cover';
}

function drawBackdrop(context: DrawingContext, image: SkImage): void {
  const { skia, canvas, track } = context;
  const paint = track(skia.Paint());
  const blur = skia.ImageFilter.MakeBlur(BACKDROP_BLUR_SIGMA, BACKDROP_BLUR_SIGMA, CLAMP, null);
  paint.setImageFilter(track(blur));
  // A blur fades out within three sigmas of the image's edge, so that edge lies outside the frame.
  const bleed = 3 * BACKDROP_BLUR_SIGMA;
  const { width, height } = BACKDROP_FRAME;
  const box = { x: -bleed, y: -bleed, width: width + 2 * bleed, height: height + 2 * bleed };
  canvas.saveLayer(paint);
  drawPhoto(context, image, box, { fit: 'cover' });
  canvas.restore();
  const path = buildRectanglePath(BACKDROP_FRAME);
  drawShapes(context, [{ path, color: darkColors.scrim, opacity: BACKDROP_SCRIM_OPACITY }]);
}

export async function renderBackdrop(graphics: Graphics, image: SkImage): Promise<Uint8Array> {
  const { bytes } = await renderImage(
    graphics,
    { ...BACKDROP_FRAME, format: 'jpeg', quality: BACKDROP_QUALITY },
    context => drawBackdrop(context, image),
  );
  return bytes;
}

/** Decodes `source` once for both images. Rejects when it cannot be decoded. */
export function renderSlidePhoto(
  graphics: Graphics,
  source: ImageSource,
  fit: PhotoFit,
): Promise<SlideImages> {
  return runWithDisposal(async track => {
    const image = track(await decodeForBox(graphics, source, SCREEN_FRAME, fit));
    const options = { ...SCREEN_FRAME, fit, quality: PHOTO_QUALITY };
    const photo = await encodePhoto(graphics, image, options);
    return { photo: photo.bytes, backdrop: await renderBackdrop(graphics, image) };
  });
}

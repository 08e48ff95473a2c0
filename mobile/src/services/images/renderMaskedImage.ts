import type { AlphaType, BlendMode, ColorType, SkCanvas } from '@shopify/react-native-skia';
import { invariant } from 'es-toolkit';

import type { Size } from '../../domain/map/plane';
import type { Graphics } from '../../platform/graphics';
import { type EncodedImage, renderImage } from './renderImage';

const RGBA_8888: ColorType.RGBA_8888 = 4;
const PREMULTIPLIED: AlphaType.Premul = 2;
const DESTINATION_OVER: BlendMode.DstOver = 4;
const BYTES_PER_PIXEL = 4;
const ALPHA_OFFSET = 3;

/** A JPEG, with the transparency that its format lacks. */
export interface MaskedImage extends EncodedImage {
  /** One byte for each pixel, row by row. */
  alphas: Uint8Array;
}

function readAlphas(canvas: SkCanvas, { width, height }: Size): Uint8Array {
  const pixels = canvas.readPixels(0, 0, {
    width,
    height,
    colorType: RGBA_8888,
    alphaType: PREMULTIPLIED,
  });
  invariant(pixels, `cannot read ${width}x${height} pixels`);
  const pixelCount = width * height;
  const alphas = new Uint8Array(pixelCount);
  for (let index = 0; index < pixelCount; index++) {
    alphas[index] = pixels[index * BYTES_PER_PIXEL + ALPHA_OFFSET];
  }
  return alphas;
}

/** `matteColor` fills the JPEG's transparent pixels, and so tints the edges of what `draw` draws. */
export async function renderMaskedImage(
  graphics: Graphics,
  { matteColor, ...size }: Size & { matteColor: string },
  draw: (canvas: SkCanvas) => void,
): Promise<MaskedImage> {
  let alphas: Uint8Array = new Uint8Array();
  const image = await renderImage(graphics, { ...size, format: 'jpeg' }, ({ skia, canvas }) => {
    canvas.clear(skia.Color('#00000000'));
    draw(canvas);
    alphas = readAlphas(canvas, size);
    canvas.drawColor(skia.Color(matteColor), DESTINATION_OVER);
  });
  return { ...image, alphas };
}

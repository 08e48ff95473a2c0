import sharp from 'sharp';

import { createFakeDevice } from '../../../../dev/fakes/device';
import { drawPhoto } from './drawPhoto';
import type { PhotoFit } from './geometry';
import { renderImage } from './renderImage';

const BOX = { x: 10, y: 10, width: 80, height: 80 };

/** Draws a photo that is twice as wide as high, and resolves with the frame that it covers. */
async function measureDrawnFrame(photoWidth: number, fit: PhotoFit) {
  const { graphics, createPhoto } = await createFakeDevice();
  const photo = await createPhoto({ width: photoWidth, height: photoWidth / 2 });
  const image = await graphics.decodeImage(photo, photoWidth);
  const { bytes } = await renderImage(
    graphics,
    { width: 100, height: 100, format: 'png' },
    context => drawPhoto(context, image, BOX, { fit }),
  );
  const { info } = await sharp(bytes).trim().toBuffer({ resolveWithObject: true });
  return {
    x: -info.trimOffsetLeft!,
    y: -info.trimOffsetTop!,
    width: info.width,
    height: info.height,
  };
}

it.each([400, 80])('centres a contained photo of %i pixels in its box', async photoWidth => {
  expect(await measureDrawnFrame(photoWidth, 'contain')).toEqual({ ...BOX, y: 30, height: 40 });
});

it.each([400, 162, 160, 158])(
  'crops a covering photo of %i pixels to its box',
  async photoWidth => {
    expect(await measureDrawnFrame(photoWidth, 'cover')).toEqual(BOX);
  },
);

import sharp from 'sharp';

import { createFakeDevice } from '../../../../dev/fakes/device';
import { renderImage } from './renderImage';

it.each([
  ['jpeg', [255, 255, 255]],
  ['png', [0, 0, 0, 0]],
] as const)('starts a %s with the pixel value %j', async (format, expectedPixel) => {
  const { graphics } = await createFakeDevice();

  const { bytes } = await renderImage(graphics, { width: 1, height: 1, format }, () => {});

  expect([...(await sharp(bytes).raw().toBuffer())]).toEqual(expectedPixel);
});

it('rejects an empty size', async () => {
  const { graphics } = await createFakeDevice();

  await expect(
    renderImage(graphics, { width: 0, height: 10, format: 'png' }, () => {}),
  ).rejects.toThrow('width and height must be at least 1, got 0x10');
});

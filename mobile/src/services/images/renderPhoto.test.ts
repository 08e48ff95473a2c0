import sharp from 'sharp';

import { createFakeDevice, type FakeDevice } from '../../../../dev/fakes/device';
import { renderPhoto } from './renderPhoto';

let device: FakeDevice;

beforeAll(async () => {
  device = await createFakeDevice();
});

async function readTopLeftColor(bytes: Uint8Array) {
  const [red, green, blue] = await sharp(bytes).raw().toBuffer();
  return [red, green, blue];
}

function matchColor(...channels: number[]) {
  return channels.map(channel => expect.closeTo(channel, -1));
}

it.each([
  ['fits a landscape photo within the box', 'contain', [800, 400], [200, 100]],
  ['fits a portrait photo within the box', 'contain', [400, 800], [100, 200]],
  ['does not enlarge a small photo', 'contain', [150, 100], [150, 100]],
  ['crops a panorama to the box', 'cover', [1801, 499], [200, 200]],
  ['crops a small photo to the aspect ratio of the box', 'cover', [150, 100], [100, 100]],
] as const)('%s', async (_name, fit, [width, height], expectedSize) => {
  const photo = await device.createPhoto({ width, height });

  const { bytes } = await renderPhoto(device.graphics, photo, { width: 200, height: 200, fit });

  const metadata = await sharp(bytes).metadata();
  expect([metadata.width, metadata.height]).toEqual(expectedSize);
});

it('crops around the centre', async () => {
  const colors = ['red', 'blue', 'blue', 'red'];
  const photo = await device.createPhoto({ width: 400, height: 100, colors });

  const image = await renderPhoto(device.graphics, photo, { width: 50, height: 50, fit: 'cover' });

  expect(await readTopLeftColor(image.bytes)).toEqual(matchColor(0, 0, 255));
});

it('keeps the aspect ratio of a photo whose size the library does not know', async () => {
  const photo = { ...(await device.createPhoto({ width: 400, height: 200 })), width: 0, height: 0 };

  const image = await renderPhoto(device.graphics, photo, {
    width: 80,
    height: 80,
    fit: 'contain',
  });

  expect(image).toMatchObject({ width: 80, height: 40 });
});

it('writes a JPEG without EXIF', async () => {
  const photo = await device.createPhoto();

  const image = await renderPhoto(device.graphics, photo, { width: 50, height: 50, fit: 'cover' });

  const { format, exif } = await sharp(image.bytes).metadata();
  expect({ format, exif }).toEqual({ format: 'jpeg', exif: undefined });
});

it.each([
  ['normal', [200, 100, 50]],
  ['bw', [118, 118, 118]],
  ['sepia', [136, 120, 93]],
] as const)('applies the %s style', async (style, expectedColor) => {
  const photo = await device.createPhoto({ colors: ['rgb(200, 100, 50)'] });
  const options = { width: 50, height: 50, fit: 'cover', style } as const;

  const image = await renderPhoto(device.graphics, photo, options);

  expect(await readTopLeftColor(image.bytes)).toEqual(matchColor(...expectedColor));
});

it('keeps light grey darker than white in sepia', async () => {
  const photo = await device.createPhoto({ colors: ['rgb(215, 215, 215)'] });
  const options = { width: 50, height: 50, fit: 'cover', style: 'sepia' } as const;

  const image = await renderPhoto(device.graphics, photo, options);

  const [, green] = await readTopLeftColor(image.bytes);
  expect(green).toBeLessThan(230);
});

it('rejects when the photo is missing', async () => {
  const photo = await device.createPhoto();
  const missingPhoto = { ...photo, uri: `${photo.uri}.deleted` };

  await expect(
    renderPhoto(device.graphics, missingPhoto, { width: 50, height: 50, fit: 'cover' }),
  ).rejects.toThrow('missing');
});

import { mkdir, mkdtemp, rm, utimes, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import sharp, { type Exif } from 'sharp';

import { readDirectoryAssets } from './readDirectoryAssets';

let directory: string;

beforeEach(async () => {
  directory = await mkdtemp(join(tmpdir(), 'wayprint-library-'));
});

afterEach(async () => {
  jest.restoreAllMocks();
  await rm(directory, { recursive: true });
});

async function writePhoto(name: string, exif: Exif = {}, orientation = 1) {
  await sharp({ create: { width: 40, height: 30, channels: 3, background: 'blue' } })
    .withMetadata({ orientation })
    .withExif(exif)
    .toFile(join(directory, name));
}

it('finds photos in subdirectories', async () => {
  await mkdir(join(directory, 'Italy'));
  await writePhoto('Italy/rome.png');

  expect(await readDirectoryAssets(directory)).toMatchObject([{ id: 'Italy/rome.png' }]);
});

it.each([
  ['its UTC offset', { OffsetTimeOriginal: '-05:00' }, '2026-05-09T15:30:00Z'],
  ["the device's time zone when it has no offset", {}, '2026-05-09T10:30:00'],
])('reads a capture time in %s', async (_name, offsetTags, expectedTime) => {
  await writePhoto('a.jpg', { IFD2: { DateTimeOriginal: '2026:05:09 10:30:00', ...offsetTags } });

  const [asset] = await readDirectoryAssets(directory);

  expect(asset.takenAt).toBe(Date.parse(expectedTime));
});

it('uses the modification time when there is no capture time', async () => {
  await writePhoto('a.jpg');
  await utimes(join(directory, 'a.jpg'), 0, 1_700_000_000);

  expect(await readDirectoryAssets(directory)).toMatchObject([{ takenAt: 1_700_000_000_000 }]);
});

it('reads a signed location in metric units', async () => {
  await writePhoto('a.jpg', {
    IFD3: {
      GPSLatitudeRef: 'S',
      GPSLatitude: '33/1 30/1 0/1',
      GPSLongitudeRef: 'W',
      GPSLongitude: '70/1 15/1 0/1',
      GPSSpeedRef: 'K',
      GPSSpeed: '900/1',
    },
  });

  const [asset] = await readDirectoryAssets(directory);

  expect(asset.location).toEqual({ lat: -33.5, lon: -70.25, speedMetersPerSecond: 250 });
});

it('swaps the width and height of a rotated photo', async () => {
  await writePhoto('a.jpg', {}, 6);

  expect(await readDirectoryAssets(directory)).toMatchObject([{ width: 30, height: 40 }]);
});

it('skips an unreadable file with a warning', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  await writeFile(join(directory, 'damaged.jpg'), 'not an image');
  await writePhoto('intact.jpg');

  expect(await readDirectoryAssets(directory)).toMatchObject([{ id: 'intact.jpg' }]);
  expect(warn).toHaveBeenCalledWith(expect.stringContaining('damaged.jpg'));
});

import { rmSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import sharp from 'sharp';

import { createPhotoTrip, startTestShow, type TestTrip } from '../../../../dev/testing/testShow';

async function fetchImageMetadata(url: string) {
  return sharp(Buffer.from(await (await fetch(url)).arrayBuffer())).metadata();
}

function failWrite({ device }: TestTrip, fileName: string) {
  const { writeBytes } = device.fileSystem;
  jest
    .spyOn(device.fileSystem, 'writeBytes')
    .mockImplementation((path, bytes) =>
      path.endsWith(`/${fileName}`) ? Promise.reject(new Error('ENOSPC')) : writeBytes(path, bytes),
    );
}

it.each([
  { width: 4000, height: 3000, expected: { width: 1440, height: 1080 } },
  { width: 1500, height: 2000, expected: { width: 810, height: 1080 } },
])('fits a whole $width×$height photo to the screen', async ({ width, height, expected }) => {
  const { show } = await startTestShow(await createPhotoTrip([{ width, height }]));

  expect(await fetchImageMetadata(`${show.url}1.jpg`)).toMatchObject(expected);
});

it('publishes a photo as a JPEG without EXIF', async () => {
  const { show } = await startTestShow(await createPhotoTrip());

  const { format, exif } = await fetchImageMetadata(`${show.url}1.jpg`);

  expect({ format, exif }).toEqual({ format: 'jpeg', exif: undefined });
});

it('skips a photo that cannot be read, also when it is the cover', async () => {
  const trip = await createPhotoTrip();
  rmSync(fileURLToPath(trip.assets[0].uri));

  const { contents, fetchState } = await startTestShow(trip);

  expect((await fetchState()).readyIndexes).toEqual([0, 2, 3, 4]);
  expect(contents).toMatchObject({ readyCount: 2, unavailableCount: 1 });
});

it('fails when no photo can be read', async () => {
  const trip = await createPhotoTrip();
  trip.assets.forEach(asset => rmSync(fileURLToPath(asset.uri)));

  await expect(startTestShow(trip)).rejects.toMatchObject({ code: 'no_photos' });
});

it('starts no server for a trip whose photos are on another phone', async () => {
  const trip = await createPhotoTrip();
  await trip.database.deleteFrom('localAssets').execute();
  const startServer = jest.spyOn(trip.device.staticServer, 'start');

  await expect(startTestShow(trip)).rejects.toMatchObject({ code: 'no_photos' });

  expect(startServer).not.toHaveBeenCalled();
});

it('skips a video that cannot be copied', async () => {
  const trip = await createPhotoTrip([{ isVideo: true }, {}]);
  jest.spyOn(trip.device.photoLibrary, 'copyVideo').mockRejectedValue(new Error('offloaded'));

  const { fetchState } = await startTestShow(trip);

  expect((await fetchState()).readyIndexes).toEqual([0, 2, 3]);
});

it('leaves out the video that exceeds the budget, and keeps later photos', async () => {
  const trip = await createPhotoTrip([{ isVideo: true }, { isVideo: true }, {}]);
  jest.spyOn(trip.device.fileSystem, 'getSizeBytes').mockResolvedValue(300_000_000);

  const { show, contents, fetchState } = await startTestShow(trip);

  expect((await fetchState()).readyIndexes).toEqual([0, 1, 3, 4]);
  expect(contents.overBudgetCount).toBe(1);
  expect((await fetch(`${show.url}2.mp4`)).status).toBe(404);
});

it('closes the show after the last slide that fitted on a full disk', async () => {
  const trip = await createPhotoTrip();
  failWrite(trip, '2.jpg');

  const { contents, fetchState } = await startTestShow(trip);

  expect((await fetchState()).readyIndexes).toEqual([0, 1, 4]);
  expect(contents).toMatchObject({ readyCount: 1, isStorageFull: true });
});

it('fails when not even the first photo fits on the disk', async () => {
  const trip = await createPhotoTrip();
  failWrite(trip, '1.jpg');

  await expect(startTestShow(trip)).rejects.toMatchObject({ code: 'storage_failed' });
});

import sharp from 'sharp';

import { SAMPLE_CAST_DEVICE } from '../../../../dev/fakes/cast';
import {
  createPhotoTrip,
  startTestShow,
  type TestTrip,
  waitUntil,
} from '../../../../dev/testing/testShow';
import { castSlideshow } from './castSlideshow';

let controller: AbortController;

beforeEach(() => {
  controller = new AbortController();
});
afterEach(() => controller.abort());

async function startCasting(trip: TestTrip, { secondsPerSlide = 0.1 } = {}) {
  const { show, settings } = await startTestShow(trip);
  settings.secondsPerSlide = secondsPerSlide;
  const { cast } = trip.device;
  cast.setDevices([SAMPLE_CAST_DEVICE]);
  const request = { show, receiver: SAMPLE_CAST_DEVICE };
  return { cast, casting: castSlideshow(trip, request, { signal: controller.signal }) };
}

it('sends a slide as one screen-sized JPEG', async () => {
  const { cast } = await startCasting(await createPhotoTrip(), { secondsPerSlide: 30 });
  await waitUntil(() => cast.loadedMedia.length === 1);

  const bytes = Buffer.from(await (await fetch(cast.loadedMedia[0].url)).arrayBuffer());

  expect(await sharp(bytes).metadata()).toMatchObject({
    format: 'jpeg',
    width: 1920,
    height: 1080,
  });
});

it('advances from a video when the receiver reports its end', async () => {
  const { cast } = await startCasting(
    await createPhotoTrip([{ isVideo: true }, { isVideo: true }]),
  );
  await waitUntil(() => cast.loadedMedia.length === 2);

  cast.endMedia();
  await waitUntil(() => cast.loadedMedia.length === 3);

  expect(cast.loadedMedia.slice(1)).toEqual([
    { url: expect.stringMatching(/\/1\.mp4$/), mimeType: 'video/mp4' },
    { url: expect.stringMatching(/\/2\.mp4$/), mimeType: 'video/mp4' },
  ]);
});

it('disconnects when it is cancelled', async () => {
  const { cast, casting } = await startCasting(await createPhotoTrip());
  await waitUntil(() => cast.getConnectedDeviceId() !== null);

  controller.abort();
  await casting;

  expect(cast.getConnectedDeviceId()).toBeNull();
});

it('leaves the show running when the receiver disconnects', async () => {
  const trip = await createPhotoTrip();
  const { cast, casting } = await startCasting(trip);
  await waitUntil(() => cast.loadedMedia.length > 0);

  cast.setDevices([]);
  await casting;

  expect(trip.device.staticServer.getRunningServers()).toHaveLength(1);
});

it('names the receiver that it cannot connect to', async () => {
  const trip = await createPhotoTrip();
  jest.spyOn(trip.device.cast, 'connect').mockRejectedValue(new Error('timeout'));

  const { casting } = await startCasting(trip);

  await expect(casting).rejects.toThrow('Check that Living room TV is on');
});

it('fails when the receiver refuses three slides in a row', async () => {
  const trip = await createPhotoTrip();
  const { connect } = trip.device.cast;
  const loadMedia = jest.fn().mockRejectedValue(new Error('unreachable'));
  jest
    .spyOn(trip.device.cast, 'connect')
    .mockImplementation(async deviceId => ({ ...(await connect(deviceId)), loadMedia }));

  const { casting } = await startCasting(trip);

  await expect(casting).rejects.toMatchObject({ code: 'cast_failed' });
  expect(loadMedia).toHaveBeenCalledTimes(3);
});

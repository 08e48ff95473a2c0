import { existsSync, readdirSync } from 'node:fs';

import { createPhotoTrip, startTestShow, waitUntil } from '../../../../dev/testing/testShow';
import { getVisiblePhotos } from '../../database/photos';
import { saveRecords } from '../../database/records';
import { getStops } from '../../database/stops';
import { DEFAULT_SETTINGS } from '../../domain/settings';
import { setPhotosHidden } from '../photos/editPhotos';
import { runSlideshow } from './runSlideshow';
import { getShowsPath } from './ShowDirectory';
import { removeShowLeftovers } from './showServer';

afterEach(() => jest.restoreAllMocks());

describe('the server', () => {
  it('serves the viewer page under a 6-digit token', async () => {
    const { show } = await startTestShow(await createPhotoTrip());

    expect(new URL(show.url).pathname).toMatch(/^\/\d{6}\/$/);
    expect(await (await fetch(show.url)).text()).toContain('viewer.js');
  });

  it('serves every font that the stylesheet names', async () => {
    const { show } = await startTestShow(await createPhotoTrip());
    const stylesheet = await (await fetch(`${show.url}viewer.css`)).text();

    const fileNames = stylesheet.match(/[\w-]+\.ttf/g) ?? [];
    const responses = await Promise.all(fileNames.map(fileName => fetch(show.url + fileName)));

    expect(responses.map(response => response.status)).toEqual([200, 200, 200]);
  });

  it('binds to the Wi-Fi address', async () => {
    const trip = await createPhotoTrip();
    trip.device.network.setStatus({ wifiAddress: '192.0.2.24' });

    await startTestShow(trip);

    expect(trip.device.staticServer.getRunningServers()).toMatchObject([
      { hostname: '192.0.2.24' },
    ]);
  });

  it('answers 404 for a wrong token', async () => {
    const { show } = await startTestShow(await createPhotoTrip());
    const wrongUrl = show.url.replace(/\d(?=\/$)/, digit => String((Number(digit) + 1) % 10));

    expect((await fetch(wrongUrl)).status).toBe(404);
    expect((await fetch(`${wrongUrl}1.jpg`)).status).toBe(404);
  });

  it('has no file outside the directory of the token', async () => {
    const trip = await createPhotoTrip();
    const { show } = await startTestShow(trip);

    const [{ rootDirectory }] = trip.device.staticServer.getRunningServers();

    expect(readdirSync(rootDirectory)).toEqual([show.url.split('/').at(-2)]);
  });

  it('does not start without Wi-Fi', async () => {
    const trip = await createPhotoTrip();
    trip.device.network.setStatus({ wifiAddress: null });

    await expect(startTestShow(trip)).rejects.toThrow('Connect to the same network as the screen.');
  });
});

describe('a running show', () => {
  it('publishes no file of a hidden photo', async () => {
    const trip = await createPhotoTrip();
    const [cover] = await getVisiblePhotos(trip.database, trip.tripId);
    await setPhotosHidden(trip.database, {
      tripId: trip.tripId,
      photoIds: [cover.id],
      hidden: true,
    });
    const decodeImage = jest.spyOn(trip.device.graphics, 'decodeImage');

    const { slides } = await (await startTestShow(trip)).fetchManifest();

    expect(slides.map(slide => slide.kind)).toEqual(['title', 'photo', 'photo', 'closing']);
    expect(decodeImage.mock.calls.map(([source]) => source.uri)).not.toContain(cover.uri);
  });

  it('keeps asset ids and coordinates out of the manifest', async () => {
    const trip = await createPhotoTrip();

    const json = JSON.stringify(await (await startTestShow(trip)).fetchManifest());

    expect(json).not.toContain(trip.assets[0].id);
    expect(json).not.toContain('41.89');
  });

  it('publishes changed settings', async () => {
    const { settings, fetchState } = await startTestShow(await createPhotoTrip());

    Object.assign(settings, { secondsPerSlide: 12, isAutoplayEnabled: false });
    await waitUntil(async () => (await fetchState()).secondsPerSlide !== 6);

    expect(await fetchState()).toMatchObject({ secondsPerSlide: 12, isAutoplayEnabled: false });
  });

  it('keeps the phone awake until it ends', async () => {
    const trip = await createPhotoTrip();
    const { stopShow } = await startTestShow(trip);
    expect(trip.device.wakeLock.isHeld()).toBe(true);

    await stopShow();

    expect(trip.device.wakeLock.isHeld()).toBe(false);
  });

  it('keeps publishing while Wi-Fi is lost', async () => {
    const trip = await createPhotoTrip();
    const { settings, fetchState, stopShow } = await startTestShow(trip);

    trip.device.network.setStatus({ wifiAddress: null });
    settings.secondsPerSlide = 12;
    await waitUntil(async () => (await fetchState()).secondsPerSlide === 12);

    expect(await stopShow()).toBe('stopped');
  });
});

describe('the end of a show', () => {
  it('stops the server', async () => {
    const trip = await createPhotoTrip();

    await (await startTestShow(trip)).stopShow();

    expect(trip.device.staticServer.getRunningServers()).toEqual([]);
  });

  it('deletes the files', async () => {
    const trip = await createPhotoTrip();

    await (await startTestShow(trip)).stopShow();

    expect(readdirSync(getShowsPath(trip.device.fileSystem))).toEqual([]);
  });

  it('comes when the clock has advanced 2 hours, although no timer has', async () => {
    const trip = await createPhotoTrip();
    const { ending } = await startTestShow(trip);

    jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 2 * 3_600_000);

    expect(await ending).toBe('expired');
    expect(trip.device.staticServer.getRunningServers()).toEqual([]);
  });

  it('comes when the Wi-Fi address changes', async () => {
    const trip = await createPhotoTrip();
    const { ending } = await startTestShow(trip);

    trip.device.network.setStatus({ wifiAddress: '192.0.2.99' });

    expect(await ending).toBe('networkChanged');
  });

  it('does not wait for a video that is still being copied', async () => {
    const trip = await createPhotoTrip([{}, { isVideo: true }]);
    const controller = new AbortController();
    jest.spyOn(trip.device.photoLibrary, 'copyVideo').mockImplementation(() => {
      controller.abort();
      return new Promise(() => {});
    });
    const request = { tripId: trip.tripId, getSettings: () => DEFAULT_SETTINGS };

    expect(await runSlideshow(trip, request, { signal: controller.signal })).toBe('stopped');
  });

  it('leaves no files when the server fails to start', async () => {
    const trip = await createPhotoTrip();
    jest.spyOn(trip.device.staticServer, 'start').mockRejectedValue(new Error('bind failed'));

    await expect(startTestShow(trip)).rejects.toThrow('bind failed');

    expect(readdirSync(getShowsPath(trip.device.fileSystem))).toEqual([]);
  });
});

describe('the leftovers of a crash', () => {
  async function createCrashedTrip() {
    const trip = await createPhotoTrip();
    const leftoverPath = `${getShowsPath(trip.device.fileSystem)}/crashed-show`;
    await trip.device.fileSystem.createDirectory(leftoverPath);
    return { trip, leftoverPath };
  }

  it('are removed by the next show', async () => {
    const { trip, leftoverPath } = await createCrashedTrip();

    await startTestShow(trip);

    expect(existsSync(leftoverPath)).toBe(false);
  });

  it('are removed by removeShowLeftovers', async () => {
    const { trip, leftoverPath } = await createCrashedTrip();

    await removeShowLeftovers(trip.device);

    expect(existsSync(leftoverPath)).toBe(false);
  });
});

it('starts while a pulled stop has no totals yet', async () => {
  const trip = await createPhotoTrip();
  const [stop] = await getStops(trip.database, trip.tripId);
  await saveRecords(trip.database, 'stop', [
    { ...stop, id: 'pulled', arrivedAt: trip.assets[2].takenAt },
  ]);

  const show = await startTestShow(trip);

  expect(show.contents.readyCount).toBe(2);
});

import { CameraRoll } from '@react-native-camera-roll/camera-roll';
import { millisecondsInHour } from 'date-fns/constants';
import { range } from 'es-toolkit';

import { getLatestCaptureTime, listAssets, readAssets } from './assetQueries';

jest.mock('@react-native-camera-roll/camera-roll', () => ({
  CameraRoll: { getPhotos: jest.fn() },
}));

const getPhotos = CameraRoll.getPhotos as jest.Mock;
const NOON = Date.parse('2026-05-09T12:00:00Z');
const NOON_RANGE = { startTime: NOON, endTime: NOON };

/** Applies the platform's bounds and sort order to `captureTimes`, given in import order. */
function mockLibrary(os: string, captureTimes: number[]) {
  const rows = captureTimes.map((takenAt, index) => ({ id: String(index), takenAt })).reverse();
  if (os === 'ios') {
    rows.sort((first, second) => second.takenAt - first.takenAt);
  }
  const toBound = (time: number) => (os === 'ios' ? Math.floor(time / 1000) * 1000 : time);

  getPhotos.mockImplementation(async ({ first, fromTime, toTime = Infinity }) => ({
    edges: rows
      .filter(({ takenAt }) => takenAt > toBound(fromTime) && takenAt <= toBound(toTime))
      .slice(0, first)
      .map(({ id, takenAt }) => ({ node: { id, timestamp: takenAt / 1000, image: { uri: id } } })),
  }));
}

function mockNode(fields: object) {
  const image = { uri: 'uri', width: 3000, height: 4000 };
  const node = { id: '7', type: 'image', timestamp: NOON / 1000, location: null, image, ...fields };
  getPhotos.mockResolvedValue({ edges: [{ node }] });
}

async function listCaptureTimes(startTime: number, endTime: number) {
  return (await listAssets({ startTime, endTime })).map(asset => asset.takenAt);
}

describe.each(['ios', 'android'])('on %s', os => {
  it('includes both bounds to the millisecond', async () => {
    mockLibrary(os, [NOON - 1, NOON, NOON + 500, NOON + 501]);

    expect(await listCaptureTimes(NOON, NOON + 500)).toEqual([NOON, NOON + 500]);
  });

  it('lists the oldest asset first', async () => {
    mockLibrary(os, [NOON + 2, NOON, NOON + 1]);

    expect(await listCaptureTimes(NOON, NOON + 2)).toEqual([NOON, NOON + 1, NOON + 2]);
  });

  it('lists each of 9,001 hourly assets once', async () => {
    const captureTimes = range(9001).map(hour => NOON + hour * millisecondsInHour);
    mockLibrary(os, captureTimes);

    expect(await listCaptureTimes(NOON, captureTimes[9000])).toEqual(captureTimes);
  });

  it('lists 3,000 assets that share one capture time', async () => {
    mockLibrary(os, Array(3000).fill(NOON));

    expect(await listCaptureTimes(0, NOON)).toHaveLength(3000);
  });

  it('finds the latest capture time after an import of older photos', async () => {
    mockLibrary(
      os,
      range(500).map(hour => NOON + 250 - hour * millisecondsInHour),
    );

    expect(await getLatestCaptureTime()).toBe(NOON + 250);
  });

  it('has no latest capture time for an empty library', async () => {
    mockLibrary(os, []);

    expect(await getLatestCaptureTime()).toBeNull();
  });
});

it('lists assets without the fields that open a file', async () => {
  mockNode({});

  await listAssets(NOON_RANGE);

  expect(getPhotos.mock.lastCall[0].include).toEqual([]);
});

it('rejects when Android resolves without edges', async () => {
  getPhotos.mockResolvedValue({});

  await expect(listAssets(NOON_RANGE)).rejects.toThrow('without edges');
});

it('reads a photo without a location', async () => {
  mockNode({ type: 'image/jpeg' });

  expect(await readAssets(NOON_RANGE)).toEqual([
    {
      id: '7',
      uri: 'uri',
      takenAt: NOON,
      location: null,
      width: 3000,
      height: 4000,
      isVideo: false,
    },
  ]);
});

it.each(['video', 'video/mp4'])('reads the type %s as a video', async type => {
  mockNode({ type });

  expect(await readAssets(NOON_RANGE)).toMatchObject([{ isVideo: true }]);
});

it.each([
  ['Android', {}, {}],
  ['iOS', { altitude: 9000, speed: 240 }, { altitudeMeters: 9000, speedMetersPerSecond: 240 }],
  ['iOS with an unknown speed', { altitude: 12, speed: -1 }, { altitudeMeters: 12 }],
])('reads a location from %s', async (_source, fields, expectedFields) => {
  mockNode({ location: { latitude: 40.71, longitude: -74.01, ...fields } });

  const [asset] = await readAssets(NOON_RANGE);

  expect(asset.location).toEqual({ lat: 40.71, lon: -74.01, ...expectedFields });
});

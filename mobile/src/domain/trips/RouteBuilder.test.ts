import { chunk } from 'es-toolkit';

import { createAsset } from '../../../../dev/synthetic/createAsset';
import { moveNorth } from '../../../../dev/synthetic/moveNorth';
import type { AssetLocation, LibraryAsset } from '../assets';
import { loadPlaceData, type PlaceData } from '../places/placeData';
import { RouteBuilder } from './RouteBuilder';

const PARIS = { lat: 48.8584, lon: 2.2945 };
const ROME = { lat: 41.8902, lon: 12.4922 };
const SYDNEY = { lat: -33.8568, lon: 151.2153 };
const HELSINKI = { lat: 60.3172, lon: 24.9633 };
const SIBERIA = { lat: 66, lon: 90 };
const TOKYO = { lat: 35.6812, lon: 139.7671 };
const HONOLULU = { lat: 21.3, lon: -157.85 };
const DATES = { startDate: '2026-05-09', endDate: '2026-05-15' };

type Shot = [minute: number, location: AssetLocation | null];

let placeData: PlaceData;
beforeAll(async () => {
  placeData = await loadPlaceData();
});

function createAssets(shots: Shot[]) {
  const startTime = Date.parse('2026-05-10T08:00:00Z');
  return shots.map(([minute, location]) => createAsset(startTime + minute * 60_000, location));
}

async function buildRouteFromBatches(...batches: LibraryAsset[][]) {
  const builder = new RouteBuilder(DATES, placeData);
  for (const batch of batches) {
    await builder.addAssets(batch);
  }
  return builder.finishRoute();
}

const buildRoute = (...shots: Shot[]) => buildRouteFromBatches(createAssets(shots));
const getPhotoCounts = async (...shots: Shot[]) =>
  (await buildRoute(...shots)).stops.map(stop => stop.photos.length);
const getTransitFlags = async (...shots: Shot[]) =>
  (await buildRoute(...shots)).stops.map(stop => stop.inTransit);

describe('clustering', () => {
  it('makes a stop for each of two cities, in time order', async () => {
    const { stops } = await buildRoute([0, PARIS], [5, PARIS], [4320, ROME], [4325, ROME]);
    expect(stops.map(stop => stop.city)).toEqual(['Paris', 'Rome']);
  });

  it('starts a new stop after a gap above 3 hours', async () => {
    expect(await getPhotoCounts([0, PARIS], [180, PARIS], [361, PARIS])).toEqual([2, 1]);
  });

  it('measures the 500 m from the centroid', async () => {
    const shots = [0, 490, 740, 920].map((meters, minute): Shot => [
      minute,
      moveNorth(PARIS, meters),
    ]);
    expect(await getPhotoCounts(...shots)).toEqual([3, 1]);
  });

  it('keeps a stop on the antimeridian together', async () => {
    const { stops } = await buildRoute(
      [0, { lat: -16.795, lon: 179.999 }],
      [5, { lat: -16.795, lon: -179.999 }],
    );
    expect(stops.map(stop => stop.countryCode)).toEqual(['FJ']);
  });

  it('separates the times of two stops whose photos share a timestamp', async () => {
    const { stops } = await buildRoute([0, PARIS], [0, moveNorth(PARIS, 900)]);
    expect(stops[1].arrivedAt).toBe(stops[0].leftAt + 1);
  });

  it('gives the same route for any batch size', async () => {
    const assets = createAssets(
      [PARIS, SYDNEY, SYDNEY, null, SYDNEY, PARIS].map((location, minute) => [minute, location]),
    );
    expect(await buildRouteFromBatches(...chunk(assets, 1))).toEqual(
      await buildRouteFromBatches(assets),
    );
  });
});

describe('skipping', () => {
  it.each([
    null,
    { lat: 0, lon: 0 },
    { lat: NaN, lon: 2 },
    { lat: 91, lon: 2 },
    { lat: 48, lon: 181 },
  ])('skips the location %p', async location => {
    const route = await buildRoute([0, PARIS], [1, location], [2, PARIS]);
    expect(route).toMatchObject({ skippedCount: 1, stops: [{ photos: [PARIS, PARIS] }] });
  });

  it('keeps a photo on the prime meridian', async () => {
    expect(await buildRoute([0, { lat: 51.4779, lon: 0 }])).toMatchObject({
      skippedCount: 0,
      stops: [{ countryCode: 'GB' }],
    });
  });
});

describe('outliers', () => {
  it('moves an impossible photo to the previous position', async () => {
    const { stops } = await buildRoute([0, PARIS], [5, SYDNEY], [10, PARIS]);
    expect(stops).toMatchObject([{ photos: [PARIS, PARIS, PARIS] }]);
  });

  it('leaves a run of four in place', async () => {
    const run = [1, 2, 3, 4].map((minute): Shot => [minute, SYDNEY]);
    expect(await getPhotoCounts([0, PARIS], ...run, [5, PARIS])).toEqual([1, 4, 1]);
  });

  it('leaves a day trip by plane in place', async () => {
    expect(await getPhotoCounts([0, PARIS], [300, ROME], [600, PARIS])).toEqual([1, 1, 1]);
  });
});

describe('transit', () => {
  it('marks a photo between two legs at flight speed', async () => {
    expect(await getTransitFlags([0, HELSINKI], [240, SIBERIA], [600, TOKYO])).toEqual([
      false,
      true,
      false,
    ]);
  });

  it('marks window photos that are a minute apart', async () => {
    const flags = await getTransitFlags(
      [0, HELSINKI],
      [240, SIBERIA],
      [241, { lat: 66, lon: 90.32 }],
      [600, TOKYO],
    );
    expect(flags).toEqual([false, true, true, false]);
  });

  it('does not mark a layover of 20 minutes', async () => {
    expect(
      await getTransitFlags([0, HELSINKI], [240, SIBERIA], [260, SIBERIA], [600, TOKYO]),
    ).not.toContain(true);
  });

  it('marks a photo that reports the altitude and speed of a plane', async () => {
    expect(
      await getTransitFlags([0, { ...SIBERIA, altitudeMeters: 11_000, speedMetersPerSecond: 240 }]),
    ).toEqual([true]);
  });

  it('does not mark a mountain top', async () => {
    expect(
      await getTransitFlags([0, { ...SIBERIA, altitudeMeters: 3800, speedMetersPerSecond: 0 }]),
    ).toEqual([false]);
  });

  it('recognizes a flight that left the day before the trip', async () => {
    const { stops } = await buildRouteFromBatches([
      createAsset('2026-05-08T16:00:00Z', HELSINKI),
      createAsset('2026-05-08T20:00:00Z', SIBERIA),
      createAsset('2026-05-09T02:00:00Z', TOKYO),
    ]);
    expect(stops.map(stop => stop.inTransit)).toEqual([true, false]);
  });
});

describe('dates', () => {
  it.each([
    ['2026-05-08T23:59:00+09:00', TOKYO, 0],
    ['2026-05-09T00:00:00+09:00', TOKYO, 1],
    ['2026-05-15T23:59:00-10:00', HONOLULU, 1],
    ['2026-05-16T00:00:00-10:00', HONOLULU, 0],
  ])('judges a photo at %s by its local date', async (time, location, stopCount) => {
    const { stops } = await buildRouteFromBatches([createAsset(time, location)]);
    expect(stops).toHaveLength(stopCount);
  });

  it('judges an untagged item by the time zone of the nearest stop', async () => {
    const route = await buildRouteFromBatches([
      createAsset('2026-05-08T23:30:00+09:00', null),
      createAsset('2026-05-09T00:30:00+09:00', null),
      createAsset('2026-05-09T09:00:00+09:00', TOKYO),
    ]);
    expect(route.skippedCount).toBe(1);
  });
});

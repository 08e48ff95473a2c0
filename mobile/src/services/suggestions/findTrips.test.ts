import { range } from 'es-toolkit';

import { permissions } from '../../../../dev/fakes/photoLibrary';
import { COLOSSEUM, createTestAsset, EIFFEL_TOWER } from '../../../../dev/testing/testAssets';
import {
  createTestContext,
  createTestTrip,
  type TestContext,
} from '../../../../dev/testing/testContext';
import { dismissDates, getOpenSuggestions } from '../../database/suggestedTrips';
import type { Coordinates } from '../../domain/geo/coordinates';
import { addCalendarDays } from '../../domain/time';
import { CancelledError } from '../errors';
import { findRecentTrips, findTrips } from './findTrips';

function createDailyPhotos(startDate: string, dayCount: number, location: Coordinates) {
  return range(dayCount).map(day =>
    createTestAsset(`${addCalendarDays(startDate, day)}T10:00:00Z`, location),
  );
}

const HOME = { lat: 52.09, lon: 5.12 };
const LIBRARY = [
  ...createDailyPhotos('2025-01-01', 120, HOME),
  ...createDailyPhotos('2025-05-03', 5, COLOSSEUM),
  ...createDailyPhotos('2025-05-10', 120, HOME),
];
const PARIS_PHOTOS = createDailyPhotos('2025-09-20', 4, EIFFEL_TOWER);

async function createScannedContext() {
  const context = await createTestContext({ assets: LIBRARY });
  await findTrips(context);
  return context;
}

async function getSuggestedTitles({ database }: TestContext) {
  return (await getOpenSuggestions(database)).map(suggestion => suggestion.title);
}

async function countOpenedFiles(context: TestContext, runScan: () => Promise<void>) {
  const readAssets = jest.spyOn(context.device.photoLibrary, 'readAssets');
  await runScan();
  return (await Promise.all(readAssets.mock.results.map(result => result.value))).flat().length;
}

it('stores a trip with its dates, photo count, country and cover', async () => {
  const context = await createScannedContext();

  expect(await getOpenSuggestions(context.database)).toEqual([
    {
      title: 'Rome',
      startDate: '2025-05-03',
      endDate: '2025-05-07',
      photoCount: 5,
      countryCodes: ['IT'],
      coverUri: LIBRARY[120].uri,
    },
  ]);
});

it('opens only the new files in a later scan', async () => {
  const context = await createScannedContext();
  context.device.photoLibrary.setAssets([...LIBRARY, ...PARIS_PHOTOS]);

  expect(await countOpenedFiles(context, () => findTrips(context))).toBe(PARIS_PHOTOS.length);
});

it('resumes a cancelled scan without opening the same files again', async () => {
  const context = await createTestContext({ assets: LIBRARY });
  const controller = new AbortController();
  const cancelledScan = findTrips(context, {
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });
  await expect(cancelledScan).rejects.toThrow(CancelledError);

  // The newest window held 45 of the 245 photos.
  expect(await countOpenedFiles(context, () => findTrips(context))).toBe(200);
});

it('drops a suggestion whose photos were deleted', async () => {
  const context = await createScannedContext();
  context.device.photoLibrary.setAssets(LIBRARY.filter(asset => asset.location === HOME));

  await findTrips(context);

  expect(await getSuggestedTitles(context)).toEqual([]);
});

it('does not suggest dates that a trip covers', async () => {
  const context = await createScannedContext();

  await createTestTrip(context, { dates: { startDate: '2025-05-04', endDate: '2025-05-06' } });

  expect(await getSuggestedTitles(context)).toEqual([]);
});

it('keeps a suggestion of which a trip covers less than half', async () => {
  const context = await createScannedContext();

  await createTestTrip(context, { dates: { startDate: '2025-05-07', endDate: '2025-05-20' } });

  expect(await getSuggestedTitles(context)).toEqual(['Rome']);
});

it('keeps a suggestion dismissed after another scan', async () => {
  const context = await createScannedContext();
  await dismissDates(context.database, { startDate: '2025-05-03', endDate: '2025-05-07' });

  await findTrips(context);

  expect(await getSuggestedTitles(context)).toEqual([]);
});

it('refuses to scan while locations are withheld', async () => {
  const context = await createTestContext({ assets: LIBRARY });
  context.device.photoLibrary.setPermission(permissions.locationWithheld);

  await expect(findTrips(context)).rejects.toMatchObject({ code: 'photo_access_required' });
});

describe('findRecentTrips', () => {
  it('finds a trip taken since the last scan', async () => {
    const context = await createScannedContext();
    context.device.photoLibrary.setAssets([...LIBRARY, ...PARIS_PHOTOS]);

    await findRecentTrips(context);

    expect(await getSuggestedTitles(context)).toEqual(['Paris', 'Rome']);
  });

  it('finds the trip that a cancelled run had read but not stored', async () => {
    const context = await createScannedContext();
    context.device.photoLibrary.setAssets([...LIBRARY, ...PARIS_PHOTOS]);
    const controller = new AbortController();
    const options = { signal: controller.signal, onProgress: () => controller.abort() };
    await expect(findTrips(context, options)).rejects.toThrow(CancelledError);

    await findRecentTrips(context);

    expect(await getSuggestedTitles(context)).toEqual(['Paris', 'Rome']);
  });

  it('opens no file before the first search by the traveller', async () => {
    const context = await createTestContext({ assets: LIBRARY });

    expect(await countOpenedFiles(context, () => findRecentTrips(context))).toBe(0);
  });
});

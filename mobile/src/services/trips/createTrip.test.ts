import { createTestAsset, PARIS_AND_ROME_DATES } from '../../../../dev/testing/testAssets';
import { createTestContext, createTestTrip } from '../../../../dev/testing/testContext';
import { getAwards } from '../../database/awards';
import { getTripSummaries } from '../../database/trips';
import { CancelledError } from '../errors';
import { createTrip } from './createTrip';
import { getTripDetail } from './getTripDetail';
import { scanRoute } from './scanRoute';

it('saves the stops in time order with their photo counts', async () => {
  const context = await createTestContext();

  const { stops } = await getTripDetail(context.database, await createTestTrip(context));

  expect(stops).toMatchObject([
    { number: 1, name: 'Eiffel Tower', photoCount: 3 },
    { number: 2, name: 'Colosseum', photoCount: 2 },
    { number: 3, name: 'Trevi Fountain', photoCount: 1 },
  ]);
});

it('lists the new trip with its totals', async () => {
  const context = await createTestContext();

  await createTestTrip(context, { title: '  Spring  ' });

  expect(await getTripSummaries(context.database)).toMatchObject([
    { title: 'Spring', photoCount: 6, stopCount: 3, countryCodes: ['FR', 'IT'] },
  ]);
});

it('dates a country medal by the first visit', async () => {
  const context = await createTestContext();

  await createTestTrip(context);

  expect(await getAwards(context.database)).toContainEqual(
    expect.objectContaining({ id: 'country:IT', earnedAt: Date.parse('2026-05-13T08:00:00Z') }),
  );
});

it('counts a photo on the local date of its stop', async () => {
  const tokyoMorning = createTestAsset('2023-12-31T22:00:00Z', { lat: 35.6812, lon: 139.7671 });
  const context = await createTestContext({ assets: [tokyoMorning] });

  await createTestTrip(context, { dates: { startDate: '2024-01-01', endDate: '2024-01-01' } });

  expect(await getTripSummaries(context.database)).toMatchObject([{ photoCount: 1 }]);
});

it('lets overlapping trips hold the same photos', async () => {
  const context = await createTestContext();

  await createTestTrip(context);
  await createTestTrip(context);

  expect(await getTripSummaries(context.database)).toMatchObject([
    { photoCount: 6 },
    { photoCount: 6 },
  ]);
});

it('reports how many photos it has saved', async () => {
  const { database, device } = await createTestContext();
  const dates = PARIS_AND_ROME_DATES;
  const route = await scanRoute(device.photoLibrary, dates, {});
  const onProgress = jest.fn();

  await createTrip(database, { title: 'Spring', dates, route }, { onProgress });

  expect(onProgress).toHaveBeenLastCalledWith({ completedCount: 6, totalCount: 6 });
});

it('saves nothing when it is cancelled', async () => {
  const { database, device } = await createTestContext();
  const dates = PARIS_AND_ROME_DATES;
  const route = await scanRoute(device.photoLibrary, dates, {});

  await expect(
    createTrip(database, { title: 'Spring', dates, route }, { signal: AbortSignal.abort() }),
  ).rejects.toThrow(CancelledError);

  expect(await database.selectFrom('trips').selectAll().execute()).toEqual([]);
  expect(await database.selectFrom('tripPhotos').selectAll().execute()).toEqual([]);
});

it('refuses a blank title', async () => {
  const context = await createTestContext();

  await expect(createTestTrip(context, { title: ' ' })).rejects.toThrow('Give your trip a title.');
});

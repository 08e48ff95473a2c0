import { sortBy, sumBy } from 'es-toolkit';

import { generateTrip } from '../../../../dev/synthetic/generateTrip';
import { COLOSSEUM, createTestAsset } from '../../../../dev/testing/testAssets';
import {
  createTestContext,
  createTestTrip,
  type TestContext,
} from '../../../../dev/testing/testContext';
import { getVisiblePhotos } from '../../database/photos';
import { createViewport } from '../../domain/map/viewport';
import { getClusterArea } from '../../domain/world/clusterArea';
import { setPhotosHidden } from '../photos/editPhotos';
import { getStopClusters } from './getStopClusters';

async function getClusters({ database }: TestContext, zoom: number, center = COLOSSEUM) {
  const viewport = createViewport({ center, zoom }, { width: 390, height: 844 });
  return sortBy(await getStopClusters(database, getClusterArea(viewport)), ['photoCount']);
}

it('merges a trip into one cluster at a low zoom', async () => {
  const context = await createTestContext();
  const tripId = await createTestTrip(context);

  expect(await getClusters(context, 1)).toMatchObject([
    { stopCount: 3, photoCount: 6, tripIds: [tripId] },
  ]);
});

it('gives each nearby stop its own cluster at a high zoom', async () => {
  const context = await createTestContext();
  await createTestTrip(context);

  expect(await getClusters(context, 14)).toMatchObject([
    { stop: { name: 'Trevi Fountain' }, photoCount: 1 },
    { stop: { name: 'Colosseum' }, photoCount: 2 },
  ]);
});

it('lists every trip that visited a place', async () => {
  const context = await createTestContext();
  const tripIds = [await createTestTrip(context), await createTestTrip(context)];

  const [cluster] = await getClusters(context, 18);

  expect(cluster.tripIds.sort()).toEqual(tripIds.sort());
});

describe('a photo taken in flight', () => {
  const ABOVE_THE_ALPS = { lat: 47, lon: 10, altitudeMeters: 11_000, speedMetersPerSecond: 240 };

  it.each([
    ['outbound', '2026-05-10T08:00:00Z'],
    ['return', '2026-05-14T08:00:00Z'],
  ])('counts at the destination of the %s flight', async (_direction, takenAtIso) => {
    const context = await createTestContext({
      assets: [
        createTestAsset(takenAtIso, ABOVE_THE_ALPS),
        createTestAsset('2026-05-12T08:00:00Z', COLOSSEUM),
      ],
    });
    await createTestTrip(context);

    expect(await getClusters(context, 4)).toMatchObject([
      { stop: { name: 'Colosseum' }, stopCount: 2, photoCount: 2 },
    ]);
  });

  it('keeps its own marker in a trip without another stop', async () => {
    const context = await createTestContext({
      assets: [createTestAsset('2026-05-10T08:00:00Z', ABOVE_THE_ALPS)],
    });
    await createTestTrip(context);

    expect(await getClusters(context, 4)).toMatchObject([{ stop: { name: 'On the way' } }]);
  });
});

it('leaves out hidden photos', async () => {
  const context = await createTestContext();
  const tripId = await createTestTrip(context);
  const photoIds = (await getVisiblePhotos(context.database, tripId))
    .slice(0, 4)
    .map(({ id }) => id);

  await setPhotosHidden(context.database, { tripId, photoIds, hidden: true });

  expect(await getClusters(context, 1)).toMatchObject([{ stopCount: 2, photoCount: 2 }]);
});

it('leaves out the trips of another account', async () => {
  const context = await createTestContext();
  await createTestTrip(context);

  await context.database.updateTable('trips').set({ ownerId: 'other-account' }).execute();

  expect(await getClusters(context, 1)).toEqual([]);
});

it.each([179, -179])('finds stops across the antimeridian from longitude %d', async lon => {
  const context = await createTestContext({
    assets: [
      createTestAsset('2026-05-11T00:00:00Z', { lat: -18.14, lon: 178.44 }),
      createTestAsset('2026-05-13T00:00:00Z', { lat: -13.83, lon: -171.77 }),
    ],
  });
  await createTestTrip(context);

  expect(await getClusters(context, 4, { lat: -16, lon })).toHaveLength(2);
});

it('counts each photo of a long trip in exactly one cluster', async () => {
  const { assets, dates } = generateTrip({ seed: 3, photoCount: 2000 });
  const context = await createTestContext({ assets });
  const tripId = await createTestTrip(context, { dates });
  const photos = await getVisiblePhotos(context.database, tripId);

  for (const zoom of [1, 4.5, 8, 12]) {
    const area = { zoom, west: -180, south: -90, east: 180, north: 90 };
    const clusters = await getStopClusters(context.database, area);

    expect(sumBy(clusters, cluster => cluster.photoCount)).toBe(photos.length);
  }
});

import { range } from 'es-toolkit';

import { createAsset } from '../../../../dev/synthetic/createAsset';
import { generateLibrary } from '../../../../dev/synthetic/generateLibrary';
import { COLOSSEUM, EIFFEL_TOWER } from '../../../../dev/testing/testAssets';
import { createTestContext } from '../../../../dev/testing/testContext';
import { getOpenSuggestions } from '../../database/suggestedTrips';
import { getTripSummaries } from '../../database/trips';
import type { LibraryAsset } from '../../domain/assets';
import { addSuggestedTrips } from './addSuggestedTrips';
import { findTrips } from './findTrips';

const ROME_PHOTOS = range(1, 5).map(day => createAsset(Date.UTC(2025, 4, day, 10), COLOSSEUM));
const PARIS_PHOTOS = range(1, 5).map(day => createAsset(Date.UTC(2025, 8, day, 10), EIFFEL_TOWER));

async function findSuggestions(assets: LibraryAsset[]) {
  const context = await createTestContext({ assets });
  await findTrips(context);
  return { context, suggestions: await getOpenSuggestions(context.database) };
}

it('gives each trip the cover, photo count and flags of its suggestion', async () => {
  const library = generateLibrary({ yearCount: 1, receivedPhotoDayRate: 0.2 });
  const assets = library.assets.map((asset, index) => ({
    ...asset,
    isVideo: index % 3 === 0,
    width: index % 2 === 0 ? asset.height / 2 : asset.width,
  }));
  const { context, suggestions } = await findSuggestions(assets);

  await addSuggestedTrips(context, suggestions);

  const trips = await getTripSummaries(context.database);
  expect(trips).not.toEqual([]);
  expect(trips.map(trip => ({ ...trip, coverUri: trip.coverPhoto?.uri }))).toMatchObject(
    suggestions,
  );
});

describe('after the photos of the first suggestion were deleted', () => {
  async function startAddingBoth() {
    const { context, suggestions } = await findSuggestions([...ROME_PHOTOS, ...PARIS_PHOTOS]);
    context.device.photoLibrary.setAssets(ROME_PHOTOS);
    return { database: context.database, addition: addSuggestedTrips(context, suggestions) };
  }

  it('names that suggestion in the error', async () => {
    const { addition } = await startAddingBoth();

    await expect(addition).rejects.toThrow('The photos of “Paris” are no longer on this phone.');
  });

  it('adds the later suggestion', async () => {
    const { database, addition } = await startAddingBoth();
    await Promise.allSettled([addition]);

    expect(await getTripSummaries(database)).toMatchObject([{ title: 'Rome' }]);
  });
});

import { range } from 'es-toolkit';

import { createTestAsset, EIFFEL_TOWER } from '../../../dev/testing/testAssets';
import { createTripFixture, type TripFixture } from '../../../dev/testing/testTrip';
import { getVisiblePhotos } from './photos';

const BURST = range(1001).map(index =>
  createTestAsset('2026-05-10T08:00:00Z', EIFFEL_TOWER, { id: String(index) }),
);

let fixture: TripFixture;

beforeAll(async () => {
  fixture = await createTripFixture({ assets: BURST });
});

it('reads each photo once when several pages share a capture time', async () => {
  const photos = await getVisiblePhotos(fixture.database, fixture.tripId);

  expect(photos.map(photo => photo.assetId).sort()).toEqual(BURST.map(asset => asset.id).sort());
});

it('awaits the checkpoint before each page', async () => {
  const checkpoint = jest.fn();

  await getVisiblePhotos(fixture.database, fixture.tripId, checkpoint);

  expect(checkpoint).toHaveBeenCalledTimes(3);
});

import { COLOSSEUM, PARIS_AND_ROME_ASSETS } from '../../../../dev/testing/testAssets';
import { createBackup, restoreText } from '../../../../dev/testing/testBackup';
import {
  assignNewIds,
  createTripFixture,
  type TripFixture,
} from '../../../../dev/testing/testTrip';
import { getVisiblePhotos } from '../../database/photos';
import { getTripSummaries } from '../../database/trips';
import { checkTripLibrary } from '../library/checkTripLibrary';
import { resolveTripPhotos } from '../library/resolveTripPhotos';
import { deleteTrip } from '../trips/deleteTrip';

const [FIRST_ASSET, SECOND_ASSET, THIRD_ASSET] = PARIS_AND_ROME_ASSETS;
const ASSETS = [FIRST_ASSET, { ...SECOND_ASSET, location: COLOSSEUM }, THIRD_ASSET];
const COPIES = assignNewIds(ASSETS);

let fixture: TripFixture;

/** Resolves with the trip's new id. */
async function deleteAndRecoverTrip(tripId: string) {
  const backup = await createBackup(fixture);
  await deleteTrip(fixture.database, tripId);
  await restoreText(fixture, backup);
  return (await getTripSummaries(fixture.database))[0].id;
}

async function resolveUris(tripId: string) {
  await resolveTripPhotos(fixture, tripId);
  return (await getVisiblePhotos(fixture.database, tripId)).map(photo => photo.uri);
}

describe('a GPS outlier in a recovered trip, on a phone with other asset ids', () => {
  let tripId: string;

  beforeEach(async () => {
    fixture = await createTripFixture({ assets: ASSETS });
    fixture.library.setAssets(COPIES);
    tripId = await deleteAndRecoverTrip(fixture.tripId);
  });

  it('resolves to its asset', async () => {
    expect(await resolveUris(tripId)).toEqual(COPIES.map(asset => asset.uri));
  });

  it('resolves after a second recovery', async () => {
    expect(await resolveUris(await deleteAndRecoverTrip(tripId))).toEqual(
      COPIES.map(asset => asset.uri),
    );
  });

  it('is not offered as a new photo', async () => {
    expect((await checkTripLibrary(fixture, { tripId })).newAssets).toEqual([]);
  });
});

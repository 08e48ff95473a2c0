import { range } from 'es-toolkit';

import { createAsset } from '../../../../dev/synthetic/createAsset';
import { generateLongTrip, LONG_TRIP_DATES } from '../../../../dev/synthetic/largeLibraries';
import { createBackup, restoreText } from '../../../../dev/testing/testBackup';
import { createTestContext } from '../../../../dev/testing/testContext';
import { assignNewIds, createTripFixture } from '../../../../dev/testing/testTrip';
import { rescanTrip } from '../edit/rescanTrip';
import { checkTripLibrary } from '../library/checkTripLibrary';

// Two stops a day, which is more than one page, batch or segment of each kind.
const ASSETS = generateLongTrip(365).flatMap(({ takenAt, lat, lon }) => [
  createAsset(takenAt, { lat, lon }),
  createAsset(takenAt + 3_600_000, { lat: lat + 0.01, lon }),
]);

function createLongTrip() {
  return createTripFixture({ assets: ASSETS, dates: LONG_TRIP_DATES });
}

describe('a trip of 730 stops', () => {
  it('numbers its stops without a gap', async () => {
    const stops = await (await createLongTrip()).getStops();

    expect(stops.map(stop => stop.number)).toEqual(range(1, 731));
  });

  it('finds every photo under a new asset id', async () => {
    const fixture = await createLongTrip();
    const newAssets = assignNewIds(ASSETS);
    fixture.library.setAssets(newAssets);

    await checkTripLibrary(fixture, fixture);

    const uris = (await fixture.getPhotos()).map(photo => photo.uri);
    expect(uris).toEqual(newAssets.map(asset => asset.uri));
  });

  it('is the same when its dates are widened from one day', async () => {
    const dates = { startDate: '2013-06-01', endDate: '2013-06-01' };
    const fixture = await createTripFixture({ assets: ASSETS, dates });

    await rescanTrip(fixture, { tripId: fixture.tripId, dates: LONG_TRIP_DATES });

    expect(await fixture.describeRoute()).toEqual(await (await createLongTrip()).describeRoute());
  });

  it('is restored from a backup that takes several reads', async () => {
    const backup = await createBackup(await createLongTrip());

    const summary = await restoreText(await createTestContext(), backup);

    expect(summary).toMatchObject({ addedTripCount: 1, photoCount: 730 });
  });
});

import { moveNorth } from '../../../../dev/synthetic/moveNorth';
import { COLOSSEUM, createTestAsset } from '../../../../dev/testing/testAssets';
import { createTestContext, createTestTrip } from '../../../../dev/testing/testContext';
import { getVisiblePhotos } from '../../database/photos';
import type { Coordinates } from '../../domain/geo/coordinates';
import { setPhotosHidden } from '../photos/editPhotos';
import { deleteTrip } from '../trips/deleteTrip';
import { getVisitedPlace } from './getVisitedPlace';

const COUNTRYSIDE = { lat: 47.3, lon: 2.6 };
const MAY = { title: 'May', dates: { startDate: '2026-05-01', endDate: '2026-05-31' } };
const JUNE = { title: 'June', dates: { startDate: '2026-06-01', endDate: '2026-06-30' } };

/** Two trips with one photo each. */
async function setUpTrips(mayLocation: Coordinates, juneLocation: Coordinates) {
  const assets = [
    createTestAsset('2026-05-10T08:00:00Z', mayLocation),
    createTestAsset('2026-06-10T08:00:00Z', juneLocation),
  ];
  const context = await createTestContext({ assets });
  const { database } = context;
  const [mayPhoto] = await getVisiblePhotos(database, await createTestTrip(context, MAY));
  const [junePhoto] = await getVisiblePhotos(database, await createTestTrip(context, JUNE));
  const getJunePlace = () => getVisitedPlace(database, junePhoto.stopId);
  const getTripTitles = async () => (await getJunePlace()).visits.map(visit => visit.tripTitle);
  return { context, mayPhoto, junePhoto, getJunePlace, getTripTitles };
}

describe('getVisitedPlace', () => {
  it('lists the visits of all trips to a landmark, oldest first', async () => {
    const { getTripTitles } = await setUpTrips(COLOSSEUM, moveNorth(COLOSSEUM, 60));

    expect(await getTripTitles()).toEqual(['May', 'June']);
  });

  it('treats stops within 200 m as one place', async () => {
    const { getTripTitles } = await setUpTrips(COUNTRYSIDE, moveNorth(COUNTRYSIDE, 190));

    expect(await getTripTitles()).toEqual(['May', 'June']);
  });

  it('treats stops over 200 m apart as two places', async () => {
    const { getTripTitles } = await setUpTrips(COUNTRYSIDE, { ...COUNTRYSIDE, lon: 2.603 });

    expect(await getTripTitles()).toEqual(['June']);
  });

  it('lists a photo of overlapping trips once', async () => {
    const { context, getTripTitles } = await setUpTrips(COLOSSEUM, COLOSSEUM);

    await createTestTrip(context, { ...JUNE, title: 'June again' });

    expect(await getTripTitles()).toEqual(['May', 'June']);
  });

  it('omits hidden photos', async () => {
    const { context, mayPhoto, getTripTitles } = await setUpTrips(COLOSSEUM, COLOSSEUM);
    const { tripId, id } = mayPhoto;

    await setPhotosHidden(context.database, { tripId, photoIds: [id], hidden: true });

    expect(await getTripTitles()).toEqual(['June']);
  });

  it.each([
    ['a medal for a landmark', COLOSSEUM, true],
    ['no medal for any other place', COUNTRYSIDE, false],
  ])('reports %s', async (_description, location, hasMedal) => {
    const { getJunePlace } = await setUpTrips(COLOSSEUM, location);

    expect(await getJunePlace()).toMatchObject({ hasMedal });
  });

  it('rejects for a stop of a deleted trip', async () => {
    const { context, junePhoto, getJunePlace } = await setUpTrips(COLOSSEUM, COLOSSEUM);

    await deleteTrip(context.database, junePhoto.tripId);

    await expect(getJunePlace()).rejects.toMatchObject({ code: 'stop_not_found' });
  });
});

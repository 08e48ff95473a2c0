import { permissions } from '../../../../dev/fakes/photoLibrary';
import {
  PARIS_AND_ROME_ASSETS as ASSETS,
  PARIS_AND_ROME_DATES as DATES,
} from '../../../../dev/testing/testAssets';
import {
  assignNewIds,
  createTripFixture,
  type TripFixture,
} from '../../../../dev/testing/testTrip';
import { checkTripLibrary } from '../library/checkTripLibrary';
import { setCaption, setCoverPhoto, setPhotosHidden } from '../photos/editPhotos';
import { mergeStops, renameStop, setStopInTransit, splitStop } from './editStops';
import { rescanTrip } from './rescanTrip';

const EXPECTED_JOURNAL = {
  route: ['On the way: 1', 'Eiffel Tower: 1', 'Roman holiday: 3'],
  captions: ['First light', '', '', '', 'One coin each'],
  coverIndex: 4,
  placeholderCount: 0,
};

/** A trip with one edit of each kind. */
async function createEditedTrip() {
  const fixture = await createTripFixture();
  const { database, tripId } = fixture;
  const photos = await fixture.getPhotos();
  const [paris, colosseum, trevi] = await fixture.getStops();
  await setCaption(database, { photoId: photos[0].id, caption: 'First light' });
  await setCaption(database, { photoId: photos[5].id, caption: 'One coin each' });
  await setPhotosHidden(database, { tripId, photoIds: [photos[2].id], hidden: true });
  await setCoverPhoto(database, { tripId, photoId: photos[5].id });
  await splitStop(database, { stopId: paris.id, photoId: photos[1].id });
  await setStopInTransit(database, { stopId: paris.id, inTransit: true });
  await mergeStops(database, { earlierStopId: colosseum.id, laterStopId: trevi.id });
  await renameStop(database, { stopId: colosseum.id, name: 'Roman holiday' });
  return fixture;
}

async function getJournal(fixture: TripFixture) {
  const photos = await fixture.getPhotos();
  const { coverPhoto } = await fixture.getTrip();
  return {
    route: await fixture.describeRoute(),
    captions: photos.map(photo => photo.caption),
    coverIndex: photos.findIndex(photo => photo.id === coverPhoto?.id),
    placeholderCount: photos.filter(photo => photo.uri === null).length,
  };
}

async function openAndRescanTrip(fixture: TripFixture, dates = DATES) {
  await checkTripLibrary(fixture, { tripId: fixture.tripId });
  await rescanTrip(fixture, { tripId: fixture.tripId, dates });
}

describe('every caption and edit', () => {
  it('survives a period of limited access', async () => {
    const fixture = await createEditedTrip();
    fixture.library.setPermission(permissions.limited);
    await openAndRescanTrip(fixture);
    expect(await getJournal(fixture)).toEqual({ ...EXPECTED_JOURNAL, placeholderCount: 2 });

    fixture.library.setPermission(permissions.full);
    await openAndRescanTrip(fixture);

    expect(await getJournal(fixture)).toEqual(EXPECTED_JOURNAL);
  });

  it.each([
    ['the same ids', ASSETS],
    ['other ids', assignNewIds(ASSETS)],
  ])('survives a library that is emptied and refilled under %s', async (_name, assets) => {
    const fixture = await createEditedTrip();
    fixture.library.setAssets([]);
    await openAndRescanTrip(fixture);
    expect(await fixture.getPhotos()).toEqual([]);

    fixture.library.setAssets(assets);
    await openAndRescanTrip(fixture);

    expect(await getJournal(fixture)).toEqual(EXPECTED_JOURNAL);
  });

  it('survives narrowing and then widening the dates', async () => {
    const fixture = await createEditedTrip();
    await openAndRescanTrip(fixture, { startDate: '2026-05-13', endDate: '2026-05-13' });
    expect(await fixture.describeRoute()).toEqual(['Roman holiday: 2']);

    await openAndRescanTrip(fixture);

    expect(await getJournal(fixture)).toEqual(EXPECTED_JOURNAL);
  });
});

import { createTripFixture, type TripFixture } from '../../../../dev/testing/testTrip';
import { getAwards } from '../../database/awards';
import { deleteRecords } from '../../database/records';
import { getEditableStops } from '../../database/stops';
import type { Photo } from '../../domain/trips/tripSummary';
import { setCoverPhoto, setPhotosHidden } from '../photos/editPhotos';
import { changeTrip } from './refreshTrip';

function hidePhotos({ database, tripId }: TripFixture, photos: Photo[]) {
  return setPhotosHidden(database, {
    tripId,
    photoIds: photos.map(photo => photo.id),
    hidden: true,
  });
}

describe('refreshTrip', () => {
  it('renumbers the route around a hidden stop', async () => {
    const fixture = await createTripFixture();

    await hidePhotos(fixture, (await fixture.getPhotos()).slice(3, 5));

    const stops = await getEditableStops(fixture.database, fixture.tripId);
    expect(stops.map(stop => stop.number)).toEqual([1, null, 2]);
  });

  it('dates a medal by the next visit when the first is hidden', async () => {
    const fixture = await createTripFixture();
    const photos = await fixture.getPhotos();

    await hidePhotos(fixture, photos.slice(3, 5));

    expect(await getAwards(fixture.database)).toContainEqual(
      expect.objectContaining({ id: 'country:IT', earnedAt: photos[5].takenAt }),
    );
  });

  it('takes the automatic cover from the stop with the most visible photos', async () => {
    const fixture = await createTripFixture();
    const photos = await fixture.getPhotos();

    await hidePhotos(fixture, photos.slice(0, 2));

    expect((await fixture.getTrip()).coverPhoto?.id).toBe(photos[3].id);
  });

  it('replaces a chosen cover that is hidden', async () => {
    const fixture = await createTripFixture();
    const photos = await fixture.getPhotos();
    await setCoverPhoto(fixture.database, { tripId: fixture.tripId, photoId: photos[5].id });

    await hidePhotos(fixture, [photos[5]]);

    expect((await fixture.getTrip()).coverPhoto?.id).toBe(photos[0].id);
  });

  it('counts photos from before the first stop in that stop', async () => {
    const fixture = await createTripFixture();
    const [firstPhoto] = await fixture.getPhotos();
    await changeTrip(fixture.database, fixture.tripId, transaction =>
      deleteRecords(transaction, 'stop', [firstPhoto.stopId]),
    );

    await hidePhotos(fixture, [firstPhoto]);

    expect(await fixture.describeRoute()).toEqual(['Colosseum: 4', 'Trevi Fountain: 1']);
  });
});

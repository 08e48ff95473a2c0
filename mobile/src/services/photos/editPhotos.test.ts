import { createTestContext, createTestTrip } from '../../../../dev/testing/testContext';
import { getVisiblePhotos } from '../../database/photos';
import { getTripDetail } from '../trips/getTripDetail';
import { setCaption, setCoverPhoto, setPhotosHidden } from './editPhotos';

async function setUpTrip() {
  const context = await createTestContext();
  const { database } = context;
  const tripId = await createTestTrip(context);
  const photos = await getVisiblePhotos(database, tripId);
  // The last photo is the only one of its stop.
  return { database, tripId, photoId: photos[5].id };
}

describe('setCaption', () => {
  it('saves the trimmed caption', async () => {
    const { database, tripId, photoId } = await setUpTrip();

    await setCaption(database, { photoId, caption: ' One coin each \n' });

    expect((await getVisiblePhotos(database, tripId))[5].caption).toBe('One coin each');
  });

  it('refuses more than 200 characters', async () => {
    const { database, photoId } = await setUpTrip();

    await expect(setCaption(database, { photoId, caption: 'x'.repeat(201) })).rejects.toThrow(
      'A caption can have up to 200 characters.',
    );
  });
});

describe('setPhotosHidden', () => {
  it('removes a stop from the route with its last photo', async () => {
    const { database, tripId, photoId } = await setUpTrip();

    await setPhotosHidden(database, { tripId, photoIds: [photoId], hidden: true });

    expect((await getTripDetail(database, tripId)).trip).toMatchObject({
      photoCount: 5,
      stopCount: 2,
    });
  });

  it('restores the trip when the photo is shown again', async () => {
    const { database, tripId, photoId } = await setUpTrip();
    const expectedDetail = await getTripDetail(database, tripId);
    await setPhotosHidden(database, { tripId, photoIds: [photoId], hidden: true });

    await setPhotosHidden(database, { tripId, photoIds: [photoId], hidden: false });

    expect(await getTripDetail(database, tripId)).toEqual(expectedDetail);
  });
});

describe('setCoverPhoto', () => {
  it('replaces the automatic cover', async () => {
    const { database, tripId, photoId } = await setUpTrip();

    await setCoverPhoto(database, { tripId, photoId });

    expect((await getTripDetail(database, tripId)).trip.coverPhoto?.id).toBe(photoId);
  });
});

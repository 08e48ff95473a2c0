import { range } from 'es-toolkit';

import { generateTrip } from '../../../../dev/synthetic/generateTrip';
import { createTestContext, createTestTrip } from '../../../../dev/testing/testContext';
import { getVisiblePhotos } from '../../database/photos';
import { deleteRecords } from '../../database/records';
import type { Database } from '../../database/schema';
import { BLOG_PAGE_SIZE } from '../../domain/blog/blogPage';
import { changeTrip } from '../trips/refreshTrip';
import { getBlogPage, getBlogStartIndex } from './blogPhotos';
import { setPhotosHidden } from './editPhotos';

const PHOTO_COUNT = 180;

async function setUpTrip() {
  const { assets, dates } = generateTrip({ seed: 1, photoCount: PHOTO_COUNT });
  const context = await createTestContext({ assets });
  const { database } = context;
  const tripId = await createTestTrip(context, { dates });
  return { database, tripId, photos: await getVisiblePhotos(database, tripId) };
}

async function readAllPages(database: Database, tripId: string) {
  const pages = await Promise.all(
    range(0, PHOTO_COUNT, BLOG_PAGE_SIZE).map(firstIndex =>
      getBlogPage(database, { tripId, firstIndex }),
    ),
  );
  return pages.flatMap(page => page.photos);
}

describe('getBlogPage', () => {
  it('returns each photo once, in time order, with its stop', async () => {
    const { database, tripId, photos } = await setUpTrip();

    expect(await readAllPages(database, tripId)).toMatchObject(
      photos.map(({ id, stopId }) => ({ id, stop: { id: stopId } })),
    );
  });

  it('skips hidden photos and hidden stops', async () => {
    const { database, tripId, photos } = await setUpTrip();
    const photoIds = photos
      .filter((photo, index) => photo.stopId === photos[0].stopId || index % 7 === 0)
      .map(photo => photo.id);

    await setPhotosHidden(database, { tripId, photoIds, hidden: true });

    expect(await readAllPages(database, tripId)).toMatchObject(
      photos.filter(photo => !photoIds.includes(photo.id)),
    );
  });

  it('includes photos that were taken before the first stop began', async () => {
    const { database, tripId, photos } = await setUpTrip();

    await changeTrip(database, tripId, transaction =>
      deleteRecords(transaction, 'stop', [photos[0].stopId]),
    );

    expect(await readAllPages(database, tripId)).toMatchObject(photos.map(({ id }) => ({ id })));
  });

  it('is empty when every photo is hidden', async () => {
    const { database, tripId, photos } = await setUpTrip();

    await setPhotosHidden(database, { tripId, photoIds: photos.map(({ id }) => id), hidden: true });

    expect(await readAllPages(database, tripId)).toEqual([]);
  });
});

describe('getBlogStartIndex', () => {
  it('returns the index of the requested photo', async () => {
    const { database, tripId, photos } = await setUpTrip();

    const indexes = await Promise.all(
      photos.map(photo => getBlogStartIndex(database, { tripId, photoId: photo.id })),
    );

    expect(indexes).toEqual(range(photos.length));
  });

  it('returns the index of the first photo of the requested stop', async () => {
    const { database, tripId, photos } = await setUpTrip();
    const { stopId } = photos[120];

    expect(await getBlogStartIndex(database, { tripId, stopId })).toBe(
      photos.findIndex(photo => photo.stopId === stopId),
    );
  });

  it('returns 0 for an unknown photo', async () => {
    const { database, tripId } = await setUpTrip();

    expect(await getBlogStartIndex(database, { tripId, photoId: 'unknown' })).toBe(0);
  });
});

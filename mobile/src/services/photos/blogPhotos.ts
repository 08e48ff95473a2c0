import { keyBy } from 'es-toolkit';

import {
  findIndexedStop,
  findStopOfPhotoIndex,
  findVisiblePhoto,
  getOffsetInStop,
  getPhotosFromStop,
  getStopsOfPhotos,
} from '../../database/photoRanges';
import type { Database } from '../../database/schema';
import { BLOG_PAGE_SIZE, type BlogPage } from '../../domain/blog/blogPage';

export interface BlogPageRequest {
  tripId: string;
  firstIndex: number;
}

export interface BlogStart {
  tripId: string;
  stopId?: string;
  photoId?: string;
}

/** Reads in one transaction, so that an edit cannot separate a photo from its stop. */
export function getBlogPage(
  database: Database,
  { tripId, firstIndex }: BlogPageRequest,
): Promise<BlogPage> {
  return database.transaction().execute(async transaction => {
    const startStop = await findStopOfPhotoIndex(transaction, tripId, firstIndex);
    if (!startStop) {
      return { firstIndex, photos: [] };
    }
    const photos = await getPhotosFromStop(transaction, startStop, {
      offset: firstIndex - startStop.firstIndex,
      limit: BLOG_PAGE_SIZE,
    });
    const stopsById = keyBy(await getStopsOfPhotos(transaction, photos), stop => stop.id);
    return {
      firstIndex,
      photos: photos.map(photo => ({ ...photo, stop: stopsById[photo.stopId] })),
    };
  });
}

/** The index of the photo, or else of the stop's first photo, or else 0. */
export async function getBlogStartIndex(database: Database, start: BlogStart): Promise<number> {
  const photo = start.photoId ? await findVisiblePhoto(database, start.photoId) : undefined;
  const stopId = photo?.stopId ?? start.stopId;
  const stop = stopId ? await findIndexedStop(database, start.tripId, stopId) : undefined;
  if (!stop) {
    return 0;
  }
  return stop.firstIndex + (photo ? await getOffsetInStop(database, stop, photo) : 0);
}

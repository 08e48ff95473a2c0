import { type SelectQueryBuilder, sql } from 'kysely';

import type { Stop } from '../domain/records';
import type { Photo, RouteStop } from '../domain/trips/tripSummary';
import type { Database, Schema } from './schema';

type StartStop = Pick<RouteStop, 'tripId' | 'number' | 'arrivedAt'>;

export interface IndexedStop extends StartStop {
  id: string;
  /** The count of the trip's visible photos before this stop. */
  firstIndex: number;
}

function selectIndexedStops(
  database: Database,
  tripId: string,
): SelectQueryBuilder<Schema & { indexedStops: IndexedStop }, 'indexedStops', IndexedStop> {
  const indexedStops = database
    .selectFrom('stopTotals')
    .innerJoin('stops', 'stops.id', 'stopTotals.stopId')
    .select(['id', 'stops.tripId', 'number', 'arrivedAt'])
    .select(sql<number>`sum(photoCount) over (order by number) - photoCount`.as('firstIndex'))
    .where('stopTotals.tripId', '=', tripId);
  return database.selectFrom(indexedStops.as('indexedStops')).selectAll();
}

export function findIndexedStop(
  database: Database,
  tripId: string,
  stopId: string,
): Promise<IndexedStop | undefined> {
  return selectIndexedStops(database, tripId).where('id', '=', stopId).executeTakeFirst();
}

export function findStopOfPhotoIndex(
  database: Database,
  tripId: string,
  photoIndex: number,
): Promise<IndexedStop | undefined> {
  return selectIndexedStops(database, tripId)
    .where('firstIndex', '<=', photoIndex)
    .orderBy('number', 'desc')
    .limit(1)
    .executeTakeFirst();
}

/** Seeks to `stop` in the index on capture times, so the cost does not depend on earlier photos. */
function selectPhotosFromStop(
  database: Database,
  stop: StartStop,
): SelectQueryBuilder<Schema, 'visiblePhotos', object> {
  const photos = database.selectFrom('visiblePhotos').where('tripId', '=', stop.tripId);
  // The first stop also holds the photos that were taken before it began.
  return stop.number === 1 ? photos : photos.where('takenAt', '>=', stop.arrivedAt);
}

/** Visible photos in time order. `offset` counts from the first photo of `stop`. */
export function getPhotosFromStop(
  database: Database,
  stop: StartStop,
  { offset, limit }: { offset: number; limit: number },
): Promise<Photo[]> {
  return selectPhotosFromStop(database, stop)
    .selectAll()
    .orderBy('takenAt')
    .orderBy('id')
    .limit(limit)
    .offset(offset)
    .execute();
}

/** The count of the visible photos of `stop` that come before `photo`. */
export async function getOffsetInStop(
  database: Database,
  stop: StartStop,
  photo: Photo,
): Promise<number> {
  const { photoCount } = await selectPhotosFromStop(database, stop)
    .select(database.fn.countAll<number>().as('photoCount'))
    .where(sql<boolean>`(takenAt, id) < (${photo.takenAt}, ${photo.id})`)
    .executeTakeFirstOrThrow();
  return photoCount;
}

export function findVisiblePhoto(database: Database, photoId: string): Promise<Photo | undefined> {
  return database
    .selectFrom('visiblePhotos')
    .selectAll()
    .where('id', '=', photoId)
    .executeTakeFirst();
}

export function getStopsOfPhotos(database: Database, photos: Photo[]): Promise<Stop[]> {
  const stopIds = photos.map(photo => photo.stopId);
  return database.selectFrom('stops').selectAll().where('id', 'in', stopIds).execute();
}

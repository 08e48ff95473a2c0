import { sql } from 'kysely';

import type { StoredLink } from '../domain/library/matchAssets';
import type { TimeRange } from '../domain/time';
import type { PhotoLink } from '../domain/trips/photoLinks';
import type { Photo } from '../domain/trips/tripSummary';
import { splitIntoBatches } from './batches';
import { saveScannedRecords } from './records';
import type { Database, LocalAssetRow } from './schema';

export const ALL_TIME: TimeRange = {
  startTime: Number.MIN_SAFE_INTEGER,
  endTime: Number.MAX_SAFE_INTEGER,
};

function getPhotos(
  database: Database,
  view: 'photosInDates' | 'visiblePhotos',
  tripId: string,
  { startTime, endTime }: TimeRange,
): Promise<Photo[]> {
  return database
    .selectFrom(view)
    .selectAll()
    .where('tripId', '=', tripId)
    .where('takenAt', '>=', startTime)
    .where('takenAt', '<=', endTime)
    .orderBy('takenAt')
    .orderBy('id')
    .execute();
}

/** In time order, with hidden and missing photos. */
export function getPhotosInDates(
  database: Database,
  tripId: string,
  range: TimeRange = ALL_TIME,
): Promise<Photo[]> {
  return getPhotos(database, 'photosInDates', tripId, range);
}

/** In time order: the photos of the blog, the book, the TV show and shares. */
export function getVisiblePhotos(database: Database, tripId: string): Promise<Photo[]> {
  return getPhotos(database, 'visiblePhotos', tripId, ALL_TIME);
}

/** The visible photos that have no asset on this phone. */
export async function countPlaceholders(database: Database, tripId: string): Promise<number> {
  const { photoCount } = await database
    .selectFrom('visiblePhotos')
    .select(database.fn.countAll<number>().as('photoCount'))
    .where('tripId', '=', tripId)
    .where('uri', 'is', null)
    .executeTakeFirstOrThrow();
  return photoCount;
}

/** From the first to the last of the photos. Null when `photoIds` names none. */
export async function findCaptureRange(
  database: Database,
  photoIds: string[],
): Promise<TimeRange | null> {
  const { rows } = await sql<TimeRange>`
    select min(takenAt) as startTime, max(takenAt) as endTime from tripPhotos
    where id in (select value from json_each(${photoIds}))
    having count(*) > 0
  `.execute(database);
  return rows.at(0) ?? null;
}

/** Every link of the trip in time order, also those outside its dates. */
export function getStoredLinks(database: Database, tripId: string): Promise<StoredLink[]> {
  return database
    .selectFrom('tripPhotos')
    .leftJoin('localAssets', 'localAssets.photoId', 'tripPhotos.id')
    .select(['id', 'tripPhotos.assetId', 'takenAt', 'lat', 'lon', 'uri', 'isMissing'])
    .select('localAssets.assetId as localAssetId')
    .where('tripId', '=', tripId)
    .orderBy('takenAt')
    .$narrowType<{ isMissing: boolean }>()
    .execute();
}

export async function saveLocalAssets(database: Database, rows: LocalAssetRow[]): Promise<void> {
  for (const batch of splitIntoBatches(rows)) {
    await database.replaceInto('localAssets').values(batch).execute();
  }
}

/** Saves links that were just made from this phone's own assets. */
export async function savePhotoLinks(database: Database, links: PhotoLink[]): Promise<void> {
  await saveScannedRecords(database, 'tripPhoto', links);
  await saveLocalAssets(
    database,
    links.map(({ id, assetId, uri }) => ({ photoId: id, assetId, uri, isMissing: false })),
  );
}

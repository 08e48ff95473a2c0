import { sql } from 'kysely';

import type { StoredLink } from '../domain/library/matchAssets';
import type { Checkpoint } from '../domain/mapInBatches';
import type { TimeRange } from '../domain/time';
import type { PhotoLink } from '../domain/trips/photoLinks';
import type { Photo } from '../domain/trips/tripSummary';
import { splitIntoBatches } from './batches';
import { readInPages } from './readInPages';
import { saveScannedRecords } from './records';
import type { Database, LocalAssetRow } from './schema';

export const ALL_TIME: TimeRange = {
  startTime: Number.MIN_SAFE_INTEGER,
  endTime: Number.MAX_SAFE_INTEGER,
};

/** In time order, with hidden and missing photos. */
export function getPhotosInDates(
  database: Database,
  tripId: string,
  { startTime, endTime }: TimeRange = ALL_TIME,
): Promise<Photo[]> {
  const photos = database.selectFrom('photosInDates').selectAll().where('tripId', '=', tripId);
  return readInPages(photos.where('takenAt', '<=', endTime), { timeColumn: 'takenAt', startTime });
}

/** In time order: the photos of the blog, the book, the TV show and shares. */
export function getVisiblePhotos(
  database: Database,
  tripId: string,
  checkpoint?: Checkpoint,
): Promise<Photo[]> {
  const photos = database.selectFrom('visiblePhotos').selectAll().where('tripId', '=', tripId);
  return readInPages(photos, { timeColumn: 'takenAt', checkpoint });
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
export function getStoredLinks(
  database: Database,
  tripId: string,
  checkpoint?: Checkpoint,
): Promise<StoredLink[]> {
  const links = database
    .selectFrom('tripPhotos')
    .leftJoin('localAssets', 'localAssets.photoId', 'tripPhotos.id')
    .select(['id', 'tripPhotos.assetId', 'takenAt', 'lat', 'lon', 'uri', 'isMissing'])
    .select('localAssets.assetId as localAssetId')
    .where('tripId', '=', tripId)
    .$narrowType<{ isMissing: boolean }>();
  return readInPages(links, { timeColumn: 'takenAt', checkpoint });
}

export async function saveLocalAssets(
  database: Database,
  rows: LocalAssetRow[],
  checkpoint?: Checkpoint,
): Promise<void> {
  for (const batch of splitIntoBatches(rows)) {
    await database.replaceInto('localAssets').values(batch).execute();
    await checkpoint?.();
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

import type { PhotoLink } from '../domain/trips/photoLinks';
import type { Photo } from '../domain/trips/tripSummary';
import { splitIntoBatches } from './batches';
import { saveScannedRecords } from './records';
import type { Database, LocalAssetRow } from './schema';

function getPhotos(
  database: Database,
  view: 'photosInDates' | 'visiblePhotos',
  tripId: string,
): Promise<Photo[]> {
  return database
    .selectFrom(view)
    .selectAll()
    .where('tripId', '=', tripId)
    .orderBy('takenAt')
    .orderBy('id')
    .execute();
}

/** In time order, with hidden and missing photos. */
export function getPhotosInDates(database: Database, tripId: string): Promise<Photo[]> {
  return getPhotos(database, 'photosInDates', tripId);
}

/** In time order: the photos of the blog, the book, the TV show and shares. */
export function getVisiblePhotos(database: Database, tripId: string): Promise<Photo[]> {
  return getPhotos(database, 'visiblePhotos', tripId);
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

import { updateRecords } from '../../database/records';
import type { Database } from '../../database/schema';
import { captionSchema } from '../../domain/trips/caption';
import { parseInput } from '../parseInput';
import { changePhotos } from '../trips/refreshTrip';

export interface CaptionChange {
  photoId: string;
  /** An empty caption removes the current one. */
  caption: string;
}

export interface VisibilityChange {
  tripId: string;
  photoIds: string[];
  hidden: boolean;
}

export interface CoverChange {
  tripId: string;
  /** Null restores the automatic cover. */
  photoId: string | null;
}

/** No total or medal depends on a caption, so the trip is not refreshed. */
export async function setCaption(database: Database, change: CaptionChange): Promise<void> {
  const caption = parseInput(captionSchema, change.caption);
  await updateRecords(database, 'tripPhoto', [change.photoId], { caption });
}

export function setPhotosHidden(
  database: Database,
  { tripId, photoIds, hidden }: VisibilityChange,
): Promise<void> {
  return changePhotos(database, { tripId, photoIds }, transaction =>
    updateRecords(transaction, 'tripPhoto', photoIds, { hidden }),
  );
}

export function setCoverPhoto(database: Database, { tripId, photoId }: CoverChange): Promise<void> {
  return changePhotos(database, { tripId, photoIds: [] }, transaction =>
    updateRecords(transaction, 'trip', [tripId], { coverPhotoId: photoId }),
  );
}

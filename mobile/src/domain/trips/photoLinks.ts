import type { TripPhoto } from '../records';
import { createPhotoId, getPhotoFingerprint } from './recordIds';
import type { PhotoDraft } from './routeDraft';

export interface PhotoLink extends TripPhoto {
  uri: string;
}

/**
 * Returns a function that turns each photo of one scan, in time order, into its link. It has state
 * because a link's id depends on how many identical photos came before it. A rescan passes
 * `savedIds`, so that a new photo of a burst never takes the id, and the caption, of a saved one.
 */
export function createPhotoLinker(
  tripId: string,
  savedIds: ReadonlySet<string> = new Set(),
): (photo: PhotoDraft) => PhotoLink {
  const countByFingerprint = new Map<string, number>();

  function createUnusedId(fingerprint: string): string {
    const duplicateIndex = countByFingerprint.get(fingerprint) ?? 0;
    countByFingerprint.set(fingerprint, duplicateIndex + 1);
    const id = createPhotoId(tripId, fingerprint, duplicateIndex);
    return savedIds.has(id) ? createUnusedId(fingerprint) : id;
  }

  return ({ asset, takenAt, lat, lon }) => ({
    id: createUnusedId(getPhotoFingerprint(takenAt, asset.location)),
    tripId,
    assetId: asset.id,
    uri: asset.uri,
    takenAt,
    lat,
    lon,
    width: asset.width,
    height: asset.height,
    isVideo: asset.isVideo,
    hidden: false,
    caption: '',
  });
}

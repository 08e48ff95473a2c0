import type { TripPhoto } from '../records';
import { createPhotoId, getPhotoFingerprint } from './recordIds';
import type { PhotoDraft } from './routeDraft';

export interface PhotoLink extends TripPhoto {
  uri: string;
}

/**
 * Returns a function that turns each photo of one scan, in time order, into its link. It has state
 * because a link's id depends on how many identical photos came before it.
 */
export function createPhotoLinker(tripId: string): (photo: PhotoDraft) => PhotoLink {
  const countByFingerprint = new Map<string, number>();
  return ({ asset, takenAt, lat, lon }) => {
    const fingerprint = getPhotoFingerprint(takenAt, asset.location);
    const duplicateIndex = countByFingerprint.get(fingerprint) ?? 0;
    countByFingerprint.set(fingerprint, duplicateIndex + 1);
    return {
      id: createPhotoId(tripId, fingerprint, duplicateIndex),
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
    };
  };
}

import type { LibraryAsset } from '../assets';
import type { Coordinates } from '../geo/coordinates';
import type { PhotoDraft, TaggedAsset } from './routeDraft';

/** Rejects NaN, out-of-range values and (0,0), which cameras write when they have no GPS fix. */
function isValidLocation({ lat, lon }: Coordinates): boolean {
  return lat >= -90 && lat <= 90 && lon >= -180 && lon <= 180 && (lat !== 0 || lon !== 0);
}

export function isTagged(asset: LibraryAsset): asset is TaggedAsset {
  return asset.location !== null && isValidLocation(asset.location);
}

export function toPhotoDraft(asset: TaggedAsset): PhotoDraft {
  return { lat: asset.location.lat, lon: asset.location.lon, takenAt: asset.takenAt, asset };
}

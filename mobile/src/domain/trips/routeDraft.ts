import type { AssetLocation, LibraryAsset } from '../assets';
import type { Coordinates } from '../geo/coordinates';
import type { Stop } from '../records';
import type { Timestamp } from '../time';

export interface TaggedAsset extends LibraryAsset {
  location: AssetLocation;
}

/** Its coordinates differ from `asset.location` only for a GPS outlier. */
export interface PhotoDraft extends Coordinates {
  takenAt: Timestamp;
  asset: TaggedAsset;
}

export interface StopDraft extends Omit<Stop, 'id' | 'tripId'> {
  /** In time order, never empty. */
  photos: PhotoDraft[];
}

/** A route built from the photo library and not yet saved. */
export interface RouteDraft {
  /** In time order, with distinct `arrivedAt` values. */
  stops: StopDraft[];
  skippedCount: number;
}

import type { Coordinates } from './geo/coordinates';
import type { Timestamp } from './time';

/** What the photo library knows about a photo or video without opening its file. */
export interface AssetReference {
  /** Unique on this phone only. */
  id: string;
  /** Displayable by `<Image>`; a video shows its poster frame. */
  uri: string;
  /** An integer. */
  takenAt: Timestamp;
}

export interface AssetLocation extends Coordinates {
  altitudeMeters?: number;
  speedMetersPerSecond?: number;
}

export interface LibraryAsset extends AssetReference {
  /** As the file reports it, which can be (0,0), NaN or out of range. */
  location: AssetLocation | null;
  /** Pixels, after the EXIF orientation is applied. */
  width: number;
  height: number;
  isVideo: boolean;
}

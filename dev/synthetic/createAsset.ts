import type { AssetLocation, LibraryAsset } from '../../mobile/src/domain/assets';
import type { Timestamp } from '../../mobile/src/domain/time';

let assetCount = 0;

/** A photo with a unique id and no image. A string `takenAt` is an ISO 8601 time. */
export function createAsset(
  takenAt: Timestamp | string,
  location: AssetLocation | null,
): LibraryAsset {
  const id = `synthetic-${assetCount++}`;
  return {
    id,
    uri: `synthetic:${id}`,
    takenAt: new Date(takenAt).getTime(),
    location,
    width: 4032,
    height: 3024,
    isVideo: false,
  };
}

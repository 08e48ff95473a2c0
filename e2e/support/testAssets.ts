import { partition } from 'es-toolkit';

import type { AssetLocation, LibraryAsset } from '../../mobile/src/domain/assets';

/** A photo that borrows its image from the sample library. Without `lat` it has no location. */
export interface TestAsset extends Partial<AssetLocation> {
  /** A timestamp, or an ISO 8601 time with a UTC offset. */
  takenAt: number | string;
  /** The default is `asset-0`, `asset-1` and so on. */
  id?: string;
  isVideo?: boolean;
}

export function toLibraryAssets(
  testAssets: TestAsset[],
  sampleAssets: LibraryAsset[],
  firstIndex = 0,
): LibraryAsset[] {
  const [videos, photos] = partition(sampleAssets, asset => asset.isVideo);
  return testAssets.map(({ id, takenAt, isVideo, lat, lon, ...motion }, offset) => {
    const index = firstIndex + offset;
    const samples = isVideo ? videos : photos;
    return {
      ...replaceAssetId(samples[index % samples.length], id ?? `asset-${index}`),
      takenAt: new Date(takenAt).getTime(),
      location: lat === undefined || lon === undefined ? null : { lat, lon, ...motion },
    };
  });
}

/** The fragment gives the asset its own `uri` for the same image. */
export function replaceAssetId(asset: LibraryAsset, id: string): LibraryAsset {
  return { ...asset, id, uri: `${asset.uri}#${encodeURIComponent(id)}` };
}

import { getScannedAssets, saveScannedAssets } from '../../database/scannedAssets';
import type { ScannedAssetRow } from '../../database/schema';
import type { AssetLocation, AssetReference, LibraryAsset } from '../../domain/assets';
import { isTagged } from '../../domain/trips/photoDraft';
import type { ServiceContext } from '../context';
import { readSelectedAssets } from '../library/readSelectedAssets';

/** Android reuses ids after its media database is rebuilt, so the id alone is not enough. */
function getCacheKey({ id, takenAt }: Pick<AssetReference, 'id' | 'takenAt'>): string {
  return `${id}@${takenAt}`;
}

function toRow(asset: LibraryAsset): ScannedAssetRow {
  const { id, takenAt, width, height, isVideo } = asset;
  const location = isTagged(asset) ? asset.location : null;
  return {
    id,
    takenAt,
    width,
    height,
    isVideo,
    lat: location?.lat ?? null,
    lon: location?.lon ?? null,
    altitudeMeters: location?.altitudeMeters ?? null,
    speedMetersPerSecond: location?.speedMetersPerSecond ?? null,
  };
}

function toLocation(row: ScannedAssetRow): AssetLocation | null {
  if (row.lat === null || row.lon === null) {
    return null;
  }
  return {
    lat: row.lat,
    lon: row.lon,
    altitudeMeters: row.altitudeMeters ?? undefined,
    speedMetersPerSecond: row.speedMetersPerSecond ?? undefined,
  };
}

function toAsset(row: ScannedAssetRow, { id, uri, takenAt }: AssetReference): LibraryAsset {
  const { width, height, isVideo } = row;
  return { id, uri, takenAt, width, height, isVideo, location: toLocation(row) };
}

/**
 * The assets of `references`, which are consecutive and oldest first. Android opens a file to read
 * its location, so each result is cached, the lack of a location too.
 */
export async function readCachedAssets(
  { database, device }: ServiceContext,
  references: AssetReference[],
): Promise<LibraryAsset[]> {
  const cachedRows = await getScannedAssets(database, {
    startTime: references[0].takenAt,
    endTime: references[references.length - 1].takenAt,
  });
  const rowsByKey = new Map(cachedRows.map(row => [getCacheKey(row), row]));
  const newAssets = await readSelectedAssets(device.photoLibrary, {
    listing: references,
    selection: references.filter(reference => !rowsByKey.has(getCacheKey(reference))),
  });
  const newRows = newAssets.map(toRow);
  await saveScannedAssets(database, newRows);
  newRows.forEach(row => rowsByKey.set(getCacheKey(row), row));
  return references.flatMap(reference => {
    // An asset that was deleted after the listing has no row.
    const row = rowsByKey.get(getCacheKey(reference));
    return row ? toAsset(row, reference) : [];
  });
}

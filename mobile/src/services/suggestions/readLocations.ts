import { differenceBy, intersectionBy } from 'es-toolkit';

import { getScannedAssets, saveScannedAssets } from '../../database/scannedAssets';
import type { ScannedAssetRow } from '../../database/schema';
import type { AssetReference, LibraryAsset } from '../../domain/assets';
import type { PhotoLocation } from '../../domain/suggestions/stayPoints';
import { isTagged } from '../../domain/trips/photoDraft';
import { isAirborne } from '../../domain/trips/transit';
import type { ServiceContext } from '../context';
import { readSelectedAssets } from '../library/readSelectedAssets';

/** Android reuses ids after its media database is rebuilt, so the id alone is not enough. */
function getCacheKey({ id, takenAt }: Pick<AssetReference, 'id' | 'takenAt'>): string {
  return `${id}@${takenAt}`;
}

function toScannedAsset(asset: LibraryAsset): ScannedAssetRow {
  const { id, takenAt } = asset;
  if (!isTagged(asset)) {
    return { id, takenAt, lat: null, lon: null, isAirborne: false };
  }
  const { lat, lon } = asset.location;
  return { id, takenAt, lat, lon, isAirborne: isAirborne(asset.location) };
}

function hasLocation(row: ScannedAssetRow): row is ScannedAssetRow & PhotoLocation {
  return row.lat !== null;
}

/**
 * The valid locations of `references`, which are consecutive and oldest first. Android opens a
 * file to read its location, so each result is cached, the lack of a location too.
 */
export async function readLocations(
  { database, device }: ServiceContext,
  references: AssetReference[],
): Promise<PhotoLocation[]> {
  const range = {
    startTime: references[0].takenAt,
    endTime: references[references.length - 1].takenAt,
  };
  const cachedRows = await getScannedAssets(database, range);
  const newAssets = await readSelectedAssets(device.photoLibrary, {
    listing: references,
    selection: differenceBy(references, cachedRows, getCacheKey),
  });
  const newRows = newAssets.map(toScannedAsset);
  await saveScannedAssets(database, newRows);
  // The cache still holds the assets that were deleted since.
  return intersectionBy([...cachedRows, ...newRows], references, getCacheKey)
    .filter(hasLocation)
    .sort((a, b) => a.takenAt - b.takenAt);
}

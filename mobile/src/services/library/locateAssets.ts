import { getInspectedAssets, saveInspectedAssets } from '../../database/inspectedAssets';
import type { InspectedAssetRow } from '../../database/schema';
import { findTrip } from '../../database/trips';
import type { AssetReference, LibraryAsset } from '../../domain/assets';
import type { LocatedAsset } from '../../domain/library/matchAssets';
import { isTagged } from '../../domain/trips/photoDraft';
import type { ServiceContext } from '../context';
import { readSelectedAssets } from './readSelectedAssets';

export type LibraryContext = Pick<ServiceContext, 'database' | 'device'>;

export interface InspectedAsset extends LocatedAsset {
  isDismissed: boolean;
}

function toRow(tripId: string, asset: LibraryAsset): InspectedAssetRow {
  const { lat, lon } = isTagged(asset) ? asset.location : { lat: null, lon: null };
  return { tripId, assetId: asset.id, takenAt: asset.takenAt, lat, lon, isDismissed: false };
}

/**
 * The assets of `selection` that have a location. Each file is opened once per trip, and the result
 * is kept, so the caller must hold the permission to read locations.
 */
export async function locateAssets(
  { database, device }: LibraryContext,
  tripId: string,
  { listing, selection }: { listing: AssetReference[]; selection: AssetReference[] },
): Promise<InspectedAsset[]> {
  const assetIds = selection.map(reference => reference.id);
  const savedRows = await getInspectedAssets(database, { tripId, assetIds });
  const rowsByAssetId = new Map(savedRows.map(row => [row.assetId, row]));
  const assets = await readSelectedAssets(device.photoLibrary, {
    listing,
    selection: selection.filter(({ id, takenAt }) => rowsByAssetId.get(id)?.takenAt !== takenAt),
  });
  const newRows = assets.map(asset => toRow(tripId, asset));
  await database.transaction().execute(async transaction => {
    // The trip can be deleted while the files are read.
    if (await findTrip(transaction, tripId)) {
      await saveInspectedAssets(transaction, newRows);
    }
  });
  newRows.forEach(row => rowsByAssetId.set(row.assetId, row));

  return selection.flatMap(reference => {
    const { lat = null, lon = null, isDismissed = false } = rowsByAssetId.get(reference.id) ?? {};
    return lat === null || lon === null
      ? []
      : { ...reference, location: { lat, lon }, isDismissed };
  });
}

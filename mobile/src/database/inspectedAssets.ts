import { sql } from 'kysely';

import { splitIntoBatches } from './batches';
import type { Database, InspectedAssetRow } from './schema';

export interface AssetSelection {
  tripId: string;
  assetIds: string[];
}

export function getInspectedAssets(
  database: Database,
  { tripId, assetIds }: AssetSelection,
): Promise<InspectedAssetRow[]> {
  return database
    .selectFrom('inspectedAssets')
    .selectAll()
    .where('tripId', '=', tripId)
    .where('assetId', 'in', sql<string>`(select value from json_each(${assetIds}))`)
    .execute();
}

export async function saveInspectedAssets(
  database: Database,
  rows: InspectedAssetRow[],
): Promise<void> {
  for (const batch of splitIntoBatches(rows)) {
    await database.replaceInto('inspectedAssets').values(batch).execute();
  }
}

export async function dismissAssets(
  database: Database,
  { tripId, assetIds }: AssetSelection,
): Promise<void> {
  for (const batch of splitIntoBatches(assetIds)) {
    await database
      .updateTable('inspectedAssets')
      .set({ isDismissed: true })
      .where('tripId', '=', tripId)
      .where('assetId', 'in', batch)
      .execute();
  }
}

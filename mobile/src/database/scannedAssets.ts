import type { TimeRange } from '../domain/time';
import { splitIntoBatches } from './batches';
import type { Database, ScannedAssetRow } from './schema';

export function getScannedAssets(
  database: Database,
  { startTime, endTime }: TimeRange,
): Promise<ScannedAssetRow[]> {
  return database
    .selectFrom('scannedAssets')
    .selectAll()
    .where('takenAt', '>=', startTime)
    .where('takenAt', '<=', endTime)
    .execute();
}

export async function saveScannedAssets(
  database: Database,
  rows: ScannedAssetRow[],
): Promise<void> {
  for (const batch of splitIntoBatches(rows)) {
    await database.replaceInto('scannedAssets').values(batch).execute();
  }
}

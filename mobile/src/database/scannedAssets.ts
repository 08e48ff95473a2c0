import type { TimeRange, Timestamp } from '../domain/time';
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

/** Undefined until the traveller first searches the library. */
export async function getLatestScannedTime(database: Database): Promise<Timestamp | undefined> {
  const row = await database
    .selectFrom('scannedAssets')
    .select('takenAt')
    .orderBy('takenAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  return row?.takenAt;
}

export async function saveScannedAssets(
  database: Database,
  rows: ScannedAssetRow[],
): Promise<void> {
  for (const batch of splitIntoBatches(rows)) {
    await database.replaceInto('scannedAssets').values(batch).execute();
  }
}

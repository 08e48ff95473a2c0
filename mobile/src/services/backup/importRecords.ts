import { splitIntoBatches } from '../../database/batches';
import { getCorrectedTime, getDeviceState } from '../../database/deviceState';
import { getOwnerIdsByTripId, getTripIdsByStopId } from '../../database/importTargets';
import { mergeRecords } from '../../database/mergeRecords';
import type { StoredRecord } from '../../database/recordPages';
import type { Database } from '../../database/schema';
import { isRestorable } from '../../domain/backup/backupFormat';
import type { ImportSummary } from '../../domain/backup/importSummary';
import type { CountProgress } from '../../domain/progress';
import { getMaxPlausibleStamp } from '../../domain/sync/clockOffset';
import { isLaterVersion } from '../../domain/sync/mergeRules';
import { findTripId, type RecordVersion } from '../../domain/sync/recordVersion';
import { createCheckpoint, type TaskOptions } from '../scheduling';

/**
 * Merges the pins and the trips among `records` into this phone's, as changes to push. The only
 * thing that it deletes is a stop that was merged away in one of those trips.
 */
export async function importRecords(
  transaction: Database,
  records: RecordVersion[],
  { signal, onProgress }: TaskOptions<CountProgress>,
): Promise<ImportSummary> {
  const { signedInUserId } = await getDeviceState(transaction);
  const maxStamp = getMaxPlausibleStamp(await getCorrectedTime(transaction));
  const ownerIdsByTripId = await getOwnerIdsByTripId(transaction);
  const importedTripIds = new Set(
    records.filter(record => record.kind === 'trip' && record.data).map(trip => trip.id),
  );

  function toLocalChange(record: RecordVersion, tripId: string): StoredRecord {
    return {
      ...record,
      // The true age of a version from the future is unknown, so it only fills a gap.
      updatedAt: record.updatedAt > maxStamp ? 0 : record.updatedAt,
      ownerId: ownerIdsByTripId.get(tripId) ?? signedInUserId,
      isDirty: true,
    };
  }

  const checkpoint = createCheckpoint(signal);
  const countByKind = { trip: 0, stop: 0, tripPhoto: 0, pin: 0, book: 0, award: 0 };
  const changedTripIds = new Set<string>();
  let completedCount = 0;
  for (const batch of splitIntoBatches(records)) {
    const tombstoneIds = batch.filter(record => !record.data).map(record => record.id);
    const tripIdsByStopId = await getTripIdsByStopId(transaction, tombstoneIds);
    const getTripId = (record: RecordVersion): string =>
      findTripId(record) ?? tripIdsByStopId.get(record.id) ?? '';

    const changes = batch
      .filter(isRestorable)
      .filter(record => record.kind === 'pin' || importedTripIds.has(getTripId(record)))
      .map(record => toLocalChange(record, getTripId(record)));
    for (const record of await mergeRecords(transaction, changes, isLaterVersion)) {
      countByKind[record.kind] += 1;
      changedTripIds.add(getTripId(record));
    }
    completedCount += batch.length;
    onProgress?.({ completedCount, totalCount: records.length });
    await checkpoint();
  }

  const tripIds = [...importedTripIds].filter(tripId => changedTripIds.has(tripId));
  const updatedTripCount = tripIds.filter(tripId => ownerIdsByTripId.has(tripId)).length;
  return {
    addedTripCount: tripIds.length - updatedTripCount,
    updatedTripCount,
    photoCount: countByKind.tripPhoto,
    bookCount: countByKind.book,
    pinCount: countByKind.pin,
  };
}

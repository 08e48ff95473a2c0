import { memoize, partition } from 'es-toolkit';

import { splitIntoBatches } from '../../database/batches';
import { getDeletedTripIds } from '../../database/importTargets';
import type { Database } from '../../database/schema';
import { createIdReassigner, createRecoveredTripId } from '../../domain/backup/reassignTripIds';
import { findTripId, type RecordVersion } from '../../domain/sync/recordVersion';
import { createCheckpoint } from '../scheduling';

/** The deletion of a trip id is final, so the records of a deleted trip get new ids. */
export async function recoverDeletedTrips(
  database: Database,
  records: RecordVersion[],
  signal?: AbortSignal,
): Promise<RecordVersion[]> {
  const deletedTripIds = await getDeletedTripIds(database);

  function findUsableTripId(tripId: string): string {
    return deletedTripIds.has(tripId) ? findUsableTripId(createRecoveredTripId(tripId)) : tripId;
  }

  const getReassigner = memoize((tripId: string) => createIdReassigner(findUsableTripId(tripId)));
  const [photoLinks, otherRecords] = partition(records, record => record.kind === 'tripPhoto');
  const checkpoint = createCheckpoint(signal);
  const usableRecords: RecordVersion[] = [];
  for (const batch of splitIntoBatches([...photoLinks, ...otherRecords])) {
    for (const record of batch) {
      const tripId = findTripId(record) ?? '';
      usableRecords.push(deletedTripIds.has(tripId) ? getReassigner(tripId)(record) : record);
    }
    await checkpoint();
  }
  return usableRecords;
}

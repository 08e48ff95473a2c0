import { memoize } from 'es-toolkit';

import { getDeletedTripIds } from '../../database/importTargets';
import type { Database } from '../../database/schema';
import { createIdReassigner, createRecoveredTripId } from '../../domain/backup/reassignTripIds';
import { mapInBatches } from '../../domain/mapInBatches';
import { findTripId, type RecordVersion } from '../../domain/sync/recordVersion';
import { createCheckpoint } from '../scheduling';

/** The new id of a GPS outlier's link takes 60 hashes. */
const RECORD_BATCH_SIZE = 2;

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
  const checkpoint = createCheckpoint(signal);

  function reassignIds(
    versions: RecordVersion[],
    isSelected: (record: RecordVersion) => boolean,
  ): Promise<RecordVersion[]> {
    return mapInBatches(
      versions,
      record => {
        const tripId = findTripId(record) ?? '';
        return deletedTripIds.has(tripId) && isSelected(record)
          ? getReassigner(tripId)(record)
          : record;
      },
      { batchSize: RECORD_BATCH_SIZE, checkpoint },
    );
  }

  // The photo links come first, because a trip's cover and its book refer to them.
  const recordsWithNewLinks = await reassignIds(records, ({ kind }) => kind === 'tripPhoto');
  return reassignIds(recordsWithNewLinks, ({ kind }) => kind !== 'tripPhoto');
}

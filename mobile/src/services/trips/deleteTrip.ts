import { deleteRecords } from '../../database/records';
import type { Database } from '../../database/schema';
import { deleteTripChildren } from '../../database/trips';
import { changeTrip } from './refreshTrip';

export function deleteTrip(database: Database, tripId: string): Promise<void> {
  return changeTrip(database, tripId, async transaction => {
    await deleteTripChildren(transaction, tripId);
    await deleteRecords(transaction, 'trip', [tripId]);
  });
}

import { SYNCED_TABLES } from './recordTables';
import type { Database } from './schema';

/**
 * A guest can hold and delete a copy of the account's trip or pin, which must not delete the
 * original or any part of it. The tombstones within a trip that remains, such as a merge's, stay.
 */
async function discardGuestDeletions(database: Database): Promise<void> {
  const tripIds = database.selectFrom('trips').select('id');
  await database
    .deleteFrom('tombstones')
    .where('ownerId', 'is', null)
    .where(builder => builder('tripId', 'is', null).or('tripId', 'not in', tripIds))
    .execute();
}

export async function assignGuestRecords(database: Database, ownerId: string): Promise<void> {
  await discardGuestDeletions(database);
  for (const table of SYNCED_TABLES) {
    await database.updateTable(table).set({ ownerId }).where('ownerId', 'is', null).execute();
  }
}

/** Turns the records of `ownerId` into a guest's, which a future account uploads in full. */
export async function releaseRecords(database: Database, ownerId: string): Promise<void> {
  for (const table of SYNCED_TABLES) {
    await database
      .updateTable(table)
      .set({ ownerId: null, isDirty: true })
      .where('ownerId', '=', ownerId)
      .execute();
  }
}

/** Leaves no tombstones, because the previous account keeps its awards on the server. */
export async function clearAwards(database: Database): Promise<void> {
  await database.deleteFrom('awards').execute();
  await database.deleteFrom('tombstones').where('kind', '=', 'award').execute();
}

import { SYNCED_TABLES } from './recordTables';
import type { Database } from './schema';

export async function assignGuestRecords(database: Database, ownerId: string): Promise<void> {
  // A guest can restore and delete a copy of the account's trip, which must not delete the original.
  await database
    .deleteFrom('tombstones')
    .where('ownerId', 'is', null)
    .where('kind', 'in', ['trip', 'pin'])
    .execute();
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

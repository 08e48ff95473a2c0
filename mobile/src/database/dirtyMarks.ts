import { groupBy } from 'es-toolkit';
import { sql } from 'kysely';

import { getMaxPlausibleStamp } from '../domain/sync/clockOffset';
import type { RecordVersion } from '../domain/sync/recordVersion';
import { splitIntoBatches } from './batches';
import { getCorrectedTime } from './deviceState';
import { createDirtyFilter } from './recordPages';
import { getTableName, SYNCED_TABLES } from './recordTables';
import type { Database } from './schema';

/** Leaves the mark on a row that has changed since `versions` were read, as its stamp is later. */
export async function clearDirtyMarks(
  database: Database,
  versions: RecordVersion[],
): Promise<void> {
  for (const tableVersions of Object.values(groupBy(versions, getTableName))) {
    const idsAndStamps = tableVersions.map(version => [version.id, version.updatedAt]);
    await sql`
      update ${sql.table(getTableName(tableVersions[0]))} set isDirty = 0
      where (id, updatedAt) in (select value ->> 0, value ->> 1 from json_each(${idsAndStamps}))
    `.execute(database);
  }
}

export async function clearAwardMarks(database: Database, awardIds: string[]): Promise<void> {
  for (const table of ['awards', 'tombstones'] as const) {
    for (const ids of splitIntoBatches(awardIds)) {
      await database.updateTable(table).set({ isDirty: false }).where('id', 'in', ids).execute();
    }
  }
}

/** Sets each unsent stamp from the future to the present. */
export async function resetFutureStamps(database: Database, ownerId: string): Promise<void> {
  const now = await getCorrectedTime(database);
  for (const table of SYNCED_TABLES) {
    await database
      .updateTable(table)
      .set({ updatedAt: now })
      .where(createDirtyFilter(ownerId))
      .where('updatedAt', '>', getMaxPlausibleStamp(now))
      .execute();
  }
}

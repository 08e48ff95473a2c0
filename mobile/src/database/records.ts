import { pick } from 'es-toolkit';
import { sql } from 'kysely';

import type { RecordKind, RecordsByKind } from '../domain/records';
import type { Timestamp } from '../domain/time';
import { splitIntoBatches } from './batches';
import { deleteRows } from './deleteRows';
import { getCorrectedTime, getDeviceState } from './deviceState';
import { getLocalVersions } from './localVersions';
import { DATA_FIELDS_BY_KIND, type RecordTable, TABLE_BY_KIND } from './recordTables';
import type { Database } from './schema';

// Every edit made on this phone goes through this module, which marks the record dirty and stamps
// it later than the version that it replaces, whatever the phone's clock says.

async function getOwnerId(
  database: Database,
  record: RecordsByKind[RecordKind],
): Promise<string | null> {
  const tripId = 'tripId' in record ? record.tripId : null;
  if (tripId === null) {
    return (await getDeviceState(database)).signedInUserId;
  }
  const trip = await database
    .selectFrom('trips')
    .select('ownerId')
    .where('id', '=', tripId)
    .executeTakeFirstOrThrow();
  return trip.ownerId;
}

async function upsertRecords<Kind extends RecordKind>(
  database: Database,
  kind: Kind,
  records: RecordsByKind[Kind][],
  minStamp: Timestamp,
): Promise<void> {
  const table: RecordTable = TABLE_BY_KIND[kind];
  const fields = DATA_FIELDS_BY_KIND[kind];
  for (const batch of splitIntoBatches(records)) {
    const ids = batch.map(record => record.id);
    const tombstones = await database
      .deleteFrom('tombstones')
      .where('kind', '=', kind)
      .where('id', 'in', ids)
      .returning(['ownerId', 'updatedAt'])
      .execute();
    const syncColumns = {
      // A record that is restored after a sign-out is still its account's.
      ownerId: tombstones.at(0)?.ownerId ?? (await getOwnerId(database, batch[0])),
      updatedAt: Math.max(minStamp, ...tombstones.map(tombstone => tombstone.updatedAt + 1)),
      isDirty: true,
    };
    const rows = batch.map(record => ({ ...pick(record, fields), ...syncColumns, id: record.id }));
    await database
      .insertInto(table)
      .values(rows)
      .onConflict(conflict =>
        conflict.column('id').doUpdateSet({
          ...Object.fromEntries(fields.map(field => [field, sql.ref(`excluded.${field}`)])),
          updatedAt: sql`max(excluded.updatedAt, updatedAt + 1)`,
          isDirty: true,
        }),
      )
      .execute();
  }
}

/** Inserts or replaces `records`. Those that have a `tripId` must all have the same one. */
export async function saveRecords<Kind extends RecordKind>(
  database: Database,
  kind: Kind,
  records: RecordsByKind[Kind][],
): Promise<void> {
  await upsertRecords(database, kind, records, await getCorrectedTime(database));
}

/**
 * Adds what a scan of the library produced, without overriding any edit: it skips an id that exists
 * or was deleted, and uses the earliest stamp, because another phone can produce the same ids.
 */
export async function saveScannedRecords<Kind extends 'stop' | 'tripPhoto'>(
  database: Database,
  kind: Kind,
  records: RecordsByKind[Kind][],
): Promise<void> {
  const ids = records.map(record => record.id);
  const localVersions = await getLocalVersions(database, kind, ids);
  const newRecords = records.filter(record => !localVersions.has(record.id));
  await upsertRecords(database, kind, newRecords, 0);
}

export async function updateRecords<Kind extends RecordKind>(
  database: Database,
  kind: Kind,
  ids: string[],
  changes: Partial<Omit<RecordsByKind[Kind], 'id'>>,
): Promise<void> {
  const table: RecordTable = TABLE_BY_KIND[kind];
  const now = await getCorrectedTime(database);
  for (const batch of splitIntoBatches(ids)) {
    await database
      .updateTable(table)
      .set({ ...changes, updatedAt: sql`max(${now}, updatedAt + 1)`, isDirty: true })
      .where('id', 'in', batch)
      .execute();
  }
}

/** Replaces each record with a tombstone. */
export async function deleteRecords(
  database: Database,
  kind: RecordKind,
  ids: string[],
): Promise<void> {
  const now = await getCorrectedTime(database);
  for (const batch of splitIntoBatches(ids)) {
    const deletedRows = await deleteRows(database, kind, batch);
    const tombstones = deletedRows.map(({ id, tripId = null, ownerId, updatedAt }) => ({
      kind,
      id,
      tripId,
      ownerId,
      updatedAt: Math.max(now, updatedAt + 1),
      isDirty: true,
    }));
    if (tombstones.length > 0) {
      await database.replaceInto('tombstones').values(tombstones).execute();
    }
  }
}

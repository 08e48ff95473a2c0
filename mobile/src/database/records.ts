import { pick } from 'es-toolkit';
import { type InsertObject, sql } from 'kysely';

import type { RecordKind, RecordsByKind } from '../domain/records';
import { splitIntoBatches } from './batches';
import { getCorrectedTime, getDeviceState } from './deviceState';
import { DATA_FIELDS_BY_KIND, type RecordTable, TABLE_BY_KIND } from './recordTables';
import type { Database, Schema } from './schema';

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

/** Inserts or replaces `records`. Those that have a `tripId` must all have the same one. */
export async function saveRecords<Kind extends RecordKind>(
  database: Database,
  kind: Kind,
  records: RecordsByKind[Kind][],
): Promise<void> {
  const table: RecordTable = TABLE_BY_KIND[kind];
  const fields = DATA_FIELDS_BY_KIND[kind];
  const now = await getCorrectedTime(database);
  for (const batch of splitIntoBatches(records)) {
    const ids = batch.map(record => record.id);
    const tombstones = await database
      .deleteFrom('tombstones')
      .where('kind', '=', kind)
      .where('id', 'in', ids)
      .returning('updatedAt')
      .execute();
    const syncColumns = {
      ownerId: await getOwnerId(database, batch[0]),
      updatedAt: Math.max(now, ...tombstones.map(tombstone => tombstone.updatedAt + 1)),
      isDirty: true,
    };
    const rows = batch.map(record => ({ ...pick(record, fields), ...syncColumns, id: record.id }));
    await database
      .insertInto(table)
      .values(rows as unknown as InsertObject<Schema, RecordTable>[])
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
    const deletedRows = await database
      .deleteFrom(TABLE_BY_KIND[kind])
      .where('id', 'in', batch)
      .returning(['id', 'ownerId', 'updatedAt'])
      .execute();
    const tombstones = deletedRows.map(row => ({
      ...row,
      kind,
      updatedAt: Math.max(now, row.updatedAt + 1),
      isDirty: true,
    }));
    if (tombstones.length > 0) {
      await database.replaceInto('tombstones').values(tombstones).execute();
    }
  }
}

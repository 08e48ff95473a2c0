import { compact, groupBy, partition, uniq } from 'es-toolkit';
import { type InsertObject, sql } from 'kysely';

import type { RecordKind } from '../domain/records';
import type { LocalVersion, MergeRule } from '../domain/sync/mergeRules';
import { findTripId } from '../domain/sync/recordVersion';
import type { StoredRecord } from './recordPages';
import { DATA_FIELDS_BY_KIND, type RecordTable, TABLE_BY_KIND } from './recordTables';
import type { Database, Schema } from './schema';
import { queueTripJobs } from './tripJobs';
import { deleteTripChildren } from './trips';

function getIds(records: { id: string }[]): string[] {
  return records.map(record => record.id);
}

function getTripIds(records: StoredRecord[]): string[] {
  return uniq(compact(records.map(findTripId)));
}

export async function getLocalVersions(
  database: Database,
  kind: RecordKind,
  ids: string[],
): Promise<Map<string, LocalVersion>> {
  const { rows } = await sql<LocalVersion & { id: string }>`
    with ids as (select value from json_each(${ids}))
    select id, updatedAt, isDirty, 0 as isDeleted from ${sql.table(TABLE_BY_KIND[kind])}
    where id in ids
    union all
    select id, updatedAt, isDirty, 1 from tombstones where id in ids and kind = ${kind}
  `.execute(database);
  return new Map(rows.map(row => [row.id, row]));
}

async function selectWinners(
  database: Database,
  kind: RecordKind,
  records: StoredRecord[],
  shouldReplace: MergeRule,
): Promise<StoredRecord[]> {
  const localVersions = await getLocalVersions(database, kind, getIds(records));
  const winners = new Map<string, StoredRecord>();
  for (const record of records) {
    const { id, updatedAt, isDirty, data } = record;
    const localVersion = localVersions.get(id);
    if (!localVersion || shouldReplace(record, localVersion)) {
      winners.set(id, record);
      // `records` can hold a second version of the same record.
      localVersions.set(id, { updatedAt, isDirty, isDeleted: data === null });
    }
  }
  return [...winners.values()];
}

async function writeLiveRecords(
  database: Database,
  kind: RecordKind,
  records: StoredRecord[],
): Promise<void> {
  const table: RecordTable = TABLE_BY_KIND[kind];
  const columns = [...DATA_FIELDS_BY_KIND[kind], 'updatedAt', 'isDirty'];
  const rows = records.map(({ id, ownerId, updatedAt, isDirty, data }) => ({
    id,
    ownerId,
    updatedAt,
    isDirty,
    ...data,
  }));
  await database
    .deleteFrom('tombstones')
    .where('kind', '=', kind)
    .where('id', 'in', getIds(records))
    .execute();
  await database
    .insertInto(table)
    .values(rows as InsertObject<Schema, RecordTable>[])
    .onConflict(conflict =>
      conflict
        .column('id')
        .doUpdateSet(Object.fromEntries(columns.map(name => [name, sql.ref(`excluded.${name}`)]))),
    )
    .execute();
  await queueTripJobs(database, 'refresh', getTripIds(records));
  if (kind === 'tripPhoto') {
    await queueTripJobs(database, 'resolvePhotos', getTripIds(records));
  }
}

async function writeTombstones(
  database: Database,
  kind: RecordKind,
  tombstones: StoredRecord[],
): Promise<void> {
  const deletedRows: { id: string; tripId?: string | null }[] = await database
    .deleteFrom(TABLE_BY_KIND[kind])
    .where('id', 'in', getIds(tombstones))
    .returningAll()
    .execute();
  await database
    .replaceInto('tombstones')
    .values(tombstones.map(({ data, ...columns }) => columns))
    .execute();
  const deletedTripIds = getTripIds(tombstones);
  for (const tripId of deletedTripIds) {
    await deleteTripChildren(database, tripId);
  }
  const changedTripIds = compact(deletedRows.map(row => row.tripId));
  await queueTripJobs(database, 'refresh', uniq([...deletedTripIds, ...changedTripIds]));
}

async function omitPartsOfDeletedTrips(
  database: Database,
  records: StoredRecord[],
): Promise<StoredRecord[]> {
  const trips = await getLocalVersions(database, 'trip', getTripIds(records));
  return records.filter(
    record => record.kind === 'trip' || !trips.get(findTripId(record) ?? '')?.isDeleted,
  );
}

/**
 * Writes up to a page of versions that were made elsewhere, with their own stamps, and queues the
 * jobs that their trips then need. Resolves with those that `shouldReplace` let through.
 */
export async function mergeRecords(
  database: Database,
  records: StoredRecord[],
  shouldReplace: MergeRule,
): Promise<StoredRecord[]> {
  const writtenRecords: StoredRecord[] = [];
  for (const recordsOfKind of Object.values(groupBy(records, record => record.kind))) {
    const { kind } = recordsOfKind[0];
    const candidates = await omitPartsOfDeletedTrips(database, recordsOfKind);
    const winners = await selectWinners(database, kind, candidates, shouldReplace);
    const [tombstones, liveRecords] = partition(winners, record => record.data === null);
    if (liveRecords.length > 0) {
      await writeLiveRecords(database, kind, liveRecords);
    }
    if (tombstones.length > 0) {
      await writeTombstones(database, kind, tombstones);
    }
    writtenRecords.push(...winners);
  }
  return writtenRecords;
}

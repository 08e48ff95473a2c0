import { compact, groupBy, partition, uniq } from 'es-toolkit';
import { sql } from 'kysely';

import { CAPTURE_TIME_TOLERANCE_MS } from '../domain/library/matchAssets';
import type { RecordKind } from '../domain/records';
import type { MergeRule } from '../domain/sync/mergeRules';
import { findTripId } from '../domain/sync/recordVersion';
import type { TimeRange } from '../domain/time';
import { deleteRows } from './deleteRows';
import { getLocalVersions } from './localVersions';
import { ALL_TIME } from './photos';
import type { StoredRecord } from './recordPages';
import { DATA_FIELDS_BY_KIND, type RecordTable, TABLE_BY_KIND } from './recordTables';
import type { Database } from './schema';
import { queuePhotoJob, queueRefreshJob } from './tripJobs';
import { deleteTripChildren, findTrip } from './trips';

function getIds(records: { id: string }[]): string[] {
  return records.map(record => record.id);
}

function getTripIds(records: StoredRecord[]): string[] {
  return uniq(compact(records.map(findTripId)));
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

/** `records` are of one kind and one trip. A new title or caption must not re-read every photo. */
async function findChangedRange(
  database: Database,
  records: StoredRecord[],
): Promise<TimeRange | null> {
  const [record] = records;
  if (record.kind === 'tripPhoto') {
    const times = records.flatMap(({ data }) => (data && 'takenAt' in data ? data.takenAt : []));
    return {
      startTime: Math.min(...times) - CAPTURE_TIME_TOLERANCE_MS,
      endTime: Math.max(...times) + CAPTURE_TIME_TOLERANCE_MS,
    };
  }
  if (record.kind === 'trip' && record.data) {
    const { startDate, endDate } = record.data;
    const oldTrip = await findTrip(database, record.id);
    return oldTrip?.startDate === startDate && oldTrip.endDate === endDate ? null : ALL_TIME;
  }
  return record.kind === 'book' ? null : ALL_TIME;
}

/** Call it before `records`, which are of one kind, are written. */
async function queueTripJobs(database: Database, records: StoredRecord[]): Promise<void> {
  const recordsByTripId = groupBy(records, record => findTripId(record) ?? '');
  for (const tripId of getTripIds(records)) {
    await queueRefreshJob(
      database,
      tripId,
      await findChangedRange(database, recordsByTripId[tripId]),
    );
    if (records[0].kind === 'tripPhoto') {
      await queuePhotoJob(database, tripId);
    }
  }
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
    .values(rows)
    .onConflict(conflict =>
      conflict
        .column('id')
        .doUpdateSet(Object.fromEntries(columns.map(name => [name, sql.ref(`excluded.${name}`)]))),
    )
    .execute();
}

async function writeTombstones(
  database: Database,
  kind: RecordKind,
  tombstones: StoredRecord[],
): Promise<void> {
  const deletedRows = await deleteRows(database, kind, getIds(tombstones));
  const tripIdsByRowId = new Map(deletedRows.map(row => [row.id, row.tripId]));
  const rows = tombstones.map(({ data, ...columns }) => ({
    ...columns,
    tripId: tripIdsByRowId.get(columns.id) ?? null,
  }));
  await database.replaceInto('tombstones').values(rows).execute();
  const deletedTripIds = getTripIds(tombstones);
  for (const tripId of deletedTripIds) {
    await deleteTripChildren(database, tripId);
  }
  const changedTripIds = compact(deletedRows.map(row => row.tripId));
  for (const tripId of uniq([...deletedTripIds, ...changedTripIds])) {
    await queueRefreshJob(database, tripId, ALL_TIME);
  }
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
      await queueTripJobs(database, liveRecords);
      await writeLiveRecords(database, kind, liveRecords);
    }
    if (tombstones.length > 0) {
      await writeTombstones(database, kind, tombstones);
    }
    writtenRecords.push(...winners);
  }
  return writtenRecords;
}

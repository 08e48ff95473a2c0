import type { SelectQueryBuilder } from 'kysely';

import type { Trip } from '../domain/records';
import type { TripSummary, TripTotals } from '../domain/trips/tripSummary';
import { TABLE_BY_KIND, TRIP_CHILD_KINDS } from './recordTables';
import type { Database, Schema } from './schema';

function selectTripSummaries(
  database: Database,
): SelectQueryBuilder<Schema, 'visibleTrips' | 'tripTotals', TripSummary> {
  return database
    .selectFrom('visibleTrips')
    .innerJoin('tripTotals', 'tripTotals.tripId', 'visibleTrips.id')
    .selectAll();
}

/** Newest first. */
export function getTripSummaries(database: Database): Promise<TripSummary[]> {
  return selectTripSummaries(database)
    .orderBy('startDate', 'desc')
    .orderBy('createdAt', 'desc')
    .execute();
}

export function findTripSummary(
  database: Database,
  tripId: string,
): Promise<TripSummary | undefined> {
  return selectTripSummaries(database).where('id', '=', tripId).executeTakeFirst();
}

/** Finds a trip of any owner. */
export function findTrip(database: Database, tripId: string): Promise<Trip | undefined> {
  return database.selectFrom('trips').selectAll().where('id', '=', tripId).executeTakeFirst();
}

export async function replaceTripTotals(
  database: Database,
  tripId: string,
  totals: TripTotals,
): Promise<void> {
  await database
    .replaceInto('tripTotals')
    .values({ tripId, ...totals })
    .execute();
}

/** Leaves no tombstones: the trip's own tombstone deletes these records on every other phone. */
export async function deleteTripChildren(database: Database, tripId: string): Promise<void> {
  for (const kind of TRIP_CHILD_KINDS) {
    await database.deleteFrom(TABLE_BY_KIND[kind]).where('tripId', '=', tripId).execute();
  }
}

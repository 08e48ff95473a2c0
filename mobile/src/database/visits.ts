import { type SelectQueryBuilder, sql } from 'kysely';

import type { Coordinates } from '../domain/geo/coordinates';
import type { AwardKind } from '../domain/records';
import { splitIntoBatches } from './batches';
import type { Database, Schema, VisitRow } from './schema';

const RECENT_TRIP_COUNT = 20;
const MAX_RECENT_AREA_COUNT = 60;

export function selectVisibleVisits(
  database: Database,
): SelectQueryBuilder<Schema, 'visits' | 'visibleTrips', object> {
  return database
    .selectFrom('visits')
    .innerJoin('visibleTrips', 'visibleTrips.id', 'visits.tripId');
}

export async function getVisitedKeys(database: Database, kind: AwardKind): Promise<string[]> {
  const rows = await selectVisibleVisits(database)
    .select('key')
    .distinct()
    .where('kind', '=', kind)
    .orderBy('key')
    .execute();
  return rows.map(row => row.key);
}

/** The trip's visits to places that no other visible trip has been to, in time order. */
export function getExclusiveVisits(database: Database, tripId: string): Promise<VisitRow[]> {
  const otherVisits = selectVisibleVisits(database)
    .select(['kind', 'key'])
    .where('tripId', '!=', tripId)
    .$asTuple('kind', 'key');
  return database
    .selectFrom('visits')
    .selectAll()
    .where('tripId', '=', tripId)
    .where(eb => eb(eb.refTuple('kind', 'key'), 'not in', otherVisits))
    .orderBy('visitedAt')
    .execute();
}

/** Where the latest trips went: the mean position of their stops in each cell of one degree. */
export function getRecentAreas(database: Database): Promise<Coordinates[]> {
  const recentTripIds = database
    .selectFrom('visibleTrips')
    .select('id')
    .orderBy('startDate', 'desc')
    .limit(RECENT_TRIP_COUNT);
  return database
    .selectFrom('stopTotals')
    .innerJoin('stops', 'stops.id', 'stopTotals.stopId')
    .select(({ fn }) => [
      fn.avg<number>('stops.lat').as('lat'),
      fn.avg<number>('stops.lon').as('lon'),
    ])
    .where('stopTotals.tripId', 'in', recentTripIds)
    .where('inTransit', '=', false)
    .groupBy([sql`round(stops.lat)`, sql`round(stops.lon)`])
    .orderBy(({ fn }) => fn.max('arrivedAt'), 'desc')
    .limit(MAX_RECENT_AREA_COUNT)
    .execute();
}

/**
 * The earliest visit to each country, city and landmark across the visible trips. When two trips
 * share that visit, it is credited to the trip that was created first.
 */
export function selectFirstVisits(
  database: Database,
): SelectQueryBuilder<
  Schema & { firstVisits: VisitRow & { rank: number } },
  'firstVisits',
  object
> {
  const rank = sql<number>`row_number() over (partition by kind, key order by visitedAt, createdAt, tripId)`;
  const rankedVisits = selectVisibleVisits(database).selectAll('visits').select(rank.as('rank'));
  return database.selectFrom(rankedVisits.as('firstVisits')).where('rank', '=', 1);
}

/** In time order. */
export function getFirstVisits(database: Database): Promise<VisitRow[]> {
  return selectFirstVisits(database)
    .select(['tripId', 'kind', 'key', 'visitedAt', 'utcOffsetMinutes'])
    .orderBy('visitedAt')
    .execute();
}

export async function replaceVisits(
  database: Database,
  tripId: string,
  visits: Omit<VisitRow, 'tripId'>[],
): Promise<void> {
  await database.deleteFrom('visits').where('tripId', '=', tripId).execute();
  for (const batch of splitIntoBatches(visits)) {
    await database
      .insertInto('visits')
      .values(batch.map(visit => ({ ...visit, tripId })))
      .execute();
  }
}

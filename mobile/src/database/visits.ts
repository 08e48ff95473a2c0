import { sql } from 'kysely';

import type { Coordinates } from '../domain/geo/coordinates';
import type { AwardKind } from '../domain/records';
import type { Database, VisitRow } from './schema';

const RECENT_TRIP_COUNT = 20;
const MAX_RECENT_AREA_COUNT = 60;

export async function getVisitedKeys(database: Database, kind: AwardKind): Promise<string[]> {
  const rows = await database
    .selectFrom('visits')
    .innerJoin('visibleTrips', 'visibleTrips.id', 'visits.tripId')
    .select('key')
    .distinct()
    .where('kind', '=', kind)
    .orderBy('key')
    .execute();
  return rows.map(row => row.key);
}

/** The trip's visits to places that no other visible trip has been to, in time order. */
export function getExclusiveVisits(database: Database, tripId: string): Promise<VisitRow[]> {
  const otherVisits = database
    .selectFrom('visits')
    .innerJoin('visibleTrips', 'visibleTrips.id', 'visits.tripId')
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
    .select(({ fn }) => [fn.avg<number>('lat').as('lat'), fn.avg<number>('lon').as('lon')])
    .where('stopTotals.tripId', 'in', recentTripIds)
    .where('inTransit', '=', false)
    .groupBy([sql`round(stops.lat)`, sql`round(stops.lon)`])
    .orderBy(({ fn }) => fn.max('arrivedAt'), 'desc')
    .limit(MAX_RECENT_AREA_COUNT)
    .execute();
}

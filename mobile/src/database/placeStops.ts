import { METERS_PER_LATITUDE_DEGREE } from '../domain/geo/distance';
import { SAME_PLACE_RADIUS_METERS } from '../domain/placeCard/visitedPlace';
import type { Stop } from '../domain/records';
import type { StopTotals } from '../domain/trips/tripSummary';
import type { Database } from './schema';

export type CandidateStop = Stop &
  Pick<StopTotals, 'number' | 'photoCount'> & { tripTitle: string };

export function findVisibleStop(database: Database, stopId: string): Promise<Stop | undefined> {
  return database
    .selectFrom('stops')
    .innerJoin('visibleTrips', 'visibleTrips.id', 'stops.tripId')
    .selectAll('stops')
    .where('stops.id', '=', stopId)
    .executeTakeFirst();
}

/** The stops of all trips that share the `placeId` or the latitude of `stop`, oldest first. */
export function getCandidateStops(database: Database, stop: Stop): Promise<CandidateStop[]> {
  const margin = SAME_PLACE_RADIUS_METERS / METERS_PER_LATITUDE_DEGREE;
  return database
    .selectFrom('stops')
    .innerJoin('stopTotals', 'stopTotals.stopId', 'stops.id')
    .innerJoin('visibleTrips', 'visibleTrips.id', 'stops.tripId')
    .selectAll('stops')
    .select(['number', 'photoCount', 'title as tripTitle'])
    .where(where =>
      where.or([
        where('placeId', '=', stop.placeId),
        where.between('stops.lat', stop.lat - margin, stop.lat + margin),
      ]),
    )
    .orderBy('arrivedAt')
    .execute();
}

import type { Stop } from '../domain/records';
import type { RouteStop, StopTotals } from '../domain/trips/tripSummary';
import { splitIntoBatches } from './batches';
import type { Database } from './schema';

/** Every stop of the trip in time order, also those that are hidden or outside its dates. */
export function getStops(database: Database, tripId: string): Promise<Stop[]> {
  return database
    .selectFrom('stops')
    .selectAll()
    .where('tripId', '=', tripId)
    .orderBy('arrivedAt')
    .execute();
}

export function getRouteStops(database: Database, tripId: string): Promise<RouteStop[]> {
  return database
    .selectFrom('stopTotals')
    .innerJoin('stops', 'stops.id', 'stopTotals.stopId')
    .selectAll('stops')
    .select(['number', 'photoCount', 'previewPhotos'])
    .where('stopTotals.tripId', '=', tripId)
    .orderBy('number')
    .execute();
}

export async function replaceStopTotals(
  database: Database,
  tripId: string,
  totals: (StopTotals & { stopId: string })[],
): Promise<void> {
  await database.deleteFrom('stopTotals').where('tripId', '=', tripId).execute();
  for (const batch of splitIntoBatches(totals)) {
    await database
      .insertInto('stopTotals')
      .values(batch.map(row => ({ ...row, tripId })))
      .execute();
  }
}

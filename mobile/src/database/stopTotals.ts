import { sql } from 'kysely';

import type { Visit } from '../domain/awards/findVisits';
import type { Checkpoint } from '../domain/mapInBatches';
import type { TimeRange, Timestamp } from '../domain/time';
import type { RoutePoint } from '../domain/trips/tripSummary';
import { splitIntoBatches } from './batches';
import type { Database, StopTotalsRow } from './schema';

/**
 * Replaces the totals of the stops that began in `arrivalRange` with `rows`, which are numbered
 * from 1, and renumbers them and the later stops to continue the route.
 */
export async function replaceStopTotals(
  database: Database,
  tripId: string,
  arrivalRange: TimeRange,
  rows: StopTotalsRow[],
  checkpoint: Checkpoint,
): Promise<void> {
  const numbers = database
    .selectFrom('stops')
    .innerJoin('stopTotals', 'stopTotals.stopId', 'stops.id')
    .select('number')
    .where('stops.tripId', '=', tripId)
    .limit(1);
  const previousStop = await numbers
    .where('arrivedAt', '<', arrivalRange.startTime)
    .orderBy('arrivedAt', 'desc')
    .executeTakeFirst();
  const nextStop = await numbers
    .where('arrivedAt', '>', arrivalRange.endTime)
    .orderBy('arrivedAt')
    .executeTakeFirst();
  const previousNumber = previousStop?.number ?? 0;

  // Deleting by number also removes the totals of stops that no longer exist.
  await database
    .deleteFrom('stopTotals')
    .where('tripId', '=', tripId)
    .where('number', '>', previousNumber)
    .where('number', '<', nextStop?.number ?? Number.MAX_SAFE_INTEGER)
    .execute();
  const shift = nextStop ? previousNumber + rows.length + 1 - nextStop.number : 0;
  if (shift !== 0) {
    await database
      .updateTable('stopTotals')
      .set(builder => ({ number: builder('number', '+', shift) }))
      .where('tripId', '=', tripId)
      .where('number', '>', previousNumber)
      .execute();
  }
  for (const batch of splitIntoBatches(rows)) {
    await checkpoint();
    await database
      .replaceInto('stopTotals')
      .values(batch.map(row => ({ ...row, number: previousNumber + row.number })))
      .execute();
  }
}

export function getRoutePoints(database: Database, tripId: string): Promise<RoutePoint[]> {
  return database
    .selectFrom('stopTotals')
    .innerJoin('stops', 'stops.id', 'stopTotals.stopId')
    .select(['stops.lat', 'stops.lon', 'countryCode', 'inTransit', 'photoCount'])
    .where('stopTotals.tripId', '=', tripId)
    .orderBy('number')
    .execute();
}

/** The stop where the traveller took the most photos is taken as the highlight of the trip. */
export function findHighlightStop(
  database: Database,
  tripId: string,
): Promise<{ arrivedAt: Timestamp } | undefined> {
  return database
    .selectFrom('stopTotals')
    .innerJoin('stops', 'stops.id', 'stopTotals.stopId')
    .select('arrivedAt')
    .where('stopTotals.tripId', '=', tripId)
    .where('photoCount', '>', 0)
    .orderBy('coverCandidateCount', 'desc')
    .orderBy('number')
    .limit(1)
    .executeTakeFirst();
}

/** The trip's first visit for each medal. SQLite takes `utcOffsetMinutes` from the row of `min`. */
export async function getFirstStopVisits(database: Database, tripId: string): Promise<Visit[]> {
  const { rows } = await sql<Visit>`
    select
      visit.value ->> 'kind' as kind, visit.value ->> 'key' as key,
      min(visit.value ->> 'visitedAt') as visitedAt,
      visit.value ->> 'utcOffsetMinutes' as utcOffsetMinutes
    from stopTotals, json_each(visitsJson) as visit
    where tripId = ${tripId}
    group by 1, 2
  `.execute(database);
  return rows;
}

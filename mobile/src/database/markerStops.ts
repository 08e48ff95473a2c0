import { sql } from 'kysely';

import type { Database } from './schema';

/**
 * A stop in transit is no place, so on the world map it joins the marker of the trip's next visited
 * stop, or else of its last one. In a trip without a visited stop, it keeps its own marker.
 */
export async function updateMarkerStops(database: Database, tripId: string): Promise<void> {
  await sql`
    with transitStops as (select id from stops where tripId = ${tripId} and inTransit = 1)
    update stopTotals as transit set (markerStopId, lat, lon) = (
      select stops.id, stops.lat, stops.lon
      from stopTotals as marker join stops on stops.id = marker.stopId
      where marker.tripId = ${tripId} and marker.number = coalesce(
        (select min(number) from stopTotals
          where tripId = ${tripId} and number > transit.number and stopId not in transitStops),
        (select max(number) from stopTotals where tripId = ${tripId} and stopId not in transitStops),
        transit.number
      )
    )
    where stopId in transitStops
  `.execute(database);
}

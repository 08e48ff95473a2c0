import { sql } from 'kysely';

import type { RouteStop } from '../domain/trips/tripSummary';
import type { Extent } from '../domain/world/clusterArea';
import type { StopAggregate } from '../domain/world/clusterCells';
import type { Database, Schema } from './schema';

const WORLD_COPY_OFFSETS = [0, -360, 360];

export type StopPreview = Pick<RouteStop, 'id' | 'name' | 'city' | 'isInCity' | 'previewPhotos'>;

type MarkerStop = Pick<Schema['stopTotals'], 'tripId' | 'photoCount' | 'stopId' | 'lat' | 'lon'>;

const TRANSIT_STOP_IDS = sql`(select id from stops where inTransit = 1)`;

/**
 * Every stop, with the id and position of the stop whose marker counts it. A stop in transit is no
 * place, so it joins the trip's next visited stop, or else the previous one.
 */
const MARKER_STOPS = sql<MarkerStop>`(
  select tripId, photoCount, stopId, lat, lon from stopTotals where stopId not in ${TRANSIT_STOP_IDS}
  union all
  select transit.tripId, transit.photoCount, visited.stopId, visited.lat, visited.lon
  from ${TRANSIT_STOP_IDS} as transitIds
  cross join stopTotals as transit on transit.stopId = transitIds.id
  cross join stopTotals as visited on visited.tripId = transit.tripId and visited.number = coalesce(
    (select min(number) from stopTotals
      where tripId = transit.tripId and number > transit.number and stopId not in ${TRANSIT_STOP_IDS}),
    (select max(number) from stopTotals
      where tripId = transit.tripId and stopId not in ${TRANSIT_STOP_IDS}),
    transit.number
  )
)`;

/**
 * Sums the stops within `extent` per grid cell, the cell with the most photos first. The number of
 * rows depends on the size of the screen, and not on the number of stops.
 */
export async function getStopCells(
  database: Database,
  { west, south, east, north }: Extent,
  cellDegrees: number,
): Promise<StopAggregate[]> {
  const rows = await database
    .selectFrom(MARKER_STOPS.as('markerStops'))
    .select(({ fn }) => [
      fn.avg<number>('lat').as('lat'),
      fn.avg<number>('lon').as('lon'),
      fn.min('lon').as('west'),
      fn.min('lat').as('south'),
      fn.max('lon').as('east'),
      fn.max('lat').as('north'),
      fn.min('stopId').as('stopId'),
      fn.countAll<number>().as('stopCount'),
      fn.sum<number>('photoCount').as('photoCount'),
      fn.agg<string>('group_concat', ['tripId']).distinct().as('tripIds'),
    ])
    .where('tripId', 'in', database.selectFrom('visibleTrips').select('id'))
    .where(eb => eb.between('lat', south, north))
    .where(eb =>
      eb.or(WORLD_COPY_OFFSETS.map(offset => eb.between('lon', west + offset, east + offset))),
    )
    .groupBy([
      sql`cast((lat + 90) / ${cellDegrees} as integer)`,
      sql`cast((lon + 180) / ${cellDegrees} as integer)`,
    ])
    .orderBy('photoCount', 'desc')
    .orderBy('stopId')
    .execute();
  return rows.map(row => ({ ...row, tripIds: row.tripIds.split(',') }));
}

export function getStopPreviews(database: Database, stopIds: string[]): Promise<StopPreview[]> {
  return database
    .selectFrom('stops')
    .innerJoin('stopTotals', 'stopTotals.stopId', 'stops.id')
    .select(['id', 'name', 'city', 'isInCity', 'previewPhotos'])
    .where('id', 'in', stopIds)
    .execute();
}

import { sql } from 'kysely';

import type { RouteStop } from '../domain/trips/tripSummary';
import type { Extent } from '../domain/world/clusterArea';
import type { StopAggregate } from '../domain/world/clusterCells';
import type { Database } from './schema';

const WORLD_COPY_OFFSETS = [0, -360, 360];

export type StopPreview = Pick<RouteStop, 'id' | 'name' | 'city' | 'isInCity' | 'previewPhotos'>;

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
    .selectFrom('stopTotals')
    .select(({ fn }) => [
      fn.avg<number>('lat').as('lat'),
      fn.avg<number>('lon').as('lon'),
      fn.min('lon').as('west'),
      fn.min('lat').as('south'),
      fn.max('lon').as('east'),
      fn.max('lat').as('north'),
      fn.min('markerStopId').as('stopId'),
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

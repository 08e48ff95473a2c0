import { groupBy } from 'es-toolkit';

import type { EditableStop } from '../domain/edit/editableStop';
import type { Checkpoint } from '../domain/mapInBatches';
import type { Stop } from '../domain/records';
import type { TimeRange } from '../domain/time';
import type { RouteStop, StopWithPhotos } from '../domain/trips/tripSummary';
import { ALL_TIME, getPhotosInDates } from './photos';
import type { Database } from './schema';

/** Every stop of the trip in time order, also those that are hidden or outside its dates. */
export function getStops(
  database: Database,
  tripId: string,
  arrivalRange: TimeRange = ALL_TIME,
): Promise<Stop[]> {
  return database
    .selectFrom('stops')
    .selectAll()
    .where('tripId', '=', tripId)
    .where('arrivedAt', '>=', arrivalRange.startTime)
    .where('arrivedAt', '<=', arrivalRange.endTime)
    .orderBy('arrivedAt')
    .execute();
}

export function findStop(database: Database, stopId: string): Promise<Stop | undefined> {
  return database.selectFrom('stops').selectAll().where('id', '=', stopId).executeTakeFirst();
}

/** Widens `range` to the whole of each stop that it touches, up to the next stop's arrival. */
export async function widenToStops(
  database: Database,
  tripId: string,
  range: TimeRange,
): Promise<TimeRange> {
  const arrivals = database.selectFrom('stops').select('arrivedAt').where('tripId', '=', tripId);
  const earlierStops = await arrivals
    .where('arrivedAt', '<=', range.startTime)
    .orderBy('arrivedAt', 'desc')
    .limit(2)
    .execute();
  const nextStop = await arrivals
    .where('arrivedAt', '>', range.endTime)
    .where('arrivedAt', '>', arrivals.orderBy('arrivedAt').limit(1))
    .orderBy('arrivedAt')
    .limit(1)
    .executeTakeFirst();
  return {
    // The first stop also holds the photos that were taken before it began.
    startTime: earlierStops.length < 2 ? ALL_TIME.startTime : earlierStops[0].arrivedAt,
    endTime: nextStop ? nextStop.arrivedAt - 1 : ALL_TIME.endTime,
  };
}

/** The stops that `range` touches, each with all its photos in the trip's dates. */
export async function getStopsWithPhotos(
  database: Database,
  tripId: string,
  range: TimeRange,
  checkpoint?: Checkpoint,
): Promise<StopWithPhotos[]> {
  const stopsRange = await widenToStops(database, tripId, range);
  const photos = await getPhotosInDates(database, tripId, stopsRange, checkpoint);
  const photosByStopId = groupBy(photos, photo => photo.stopId);
  const stops = await getStops(database, tripId, stopsRange);
  return stops.map(stop => ({ ...stop, photos: photosByStopId[stop.id] ?? [] }));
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

/** The stops on the route and the hidden ones, in time order. */
export function getEditableStops(database: Database, tripId: string): Promise<EditableStop[]> {
  const stopsWithHiddenPhotos = database
    .selectFrom('photosInDates')
    .select('stopId')
    .where('tripId', '=', tripId)
    .where('hidden', '=', true);
  return database
    .selectFrom('stops')
    .leftJoin('stopTotals', 'stopTotals.stopId', 'stops.id')
    .select(['id', 'name', 'number', 'arrivedAt', 'utcOffsetMinutes'])
    .select(['city', 'isInCity', 'inTransit'])
    .where('stops.tripId', '=', tripId)
    .where(builder => builder('number', 'is not', null).or('id', 'in', stopsWithHiddenPhotos))
    .orderBy('arrivedAt')
    .execute();
}

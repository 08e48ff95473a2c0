import { groupBy } from 'es-toolkit';

import type { EditableStop } from '../domain/edit/editableStop';
import type { Stop } from '../domain/records';
import type { TimeRange, Timestamp } from '../domain/time';
import type { RouteStop, StopWithPhotos } from '../domain/trips/tripSummary';
import { ALL_TIME, getPhotosInDates } from './photos';
import { readInPages } from './readInPages';
import type { Database } from './schema';

/** Every stop of the trip in time order, also those that are hidden or outside its dates. */
export function getStops(
  database: Database,
  tripId: string,
  { startTime, endTime }: TimeRange = ALL_TIME,
): Promise<Stop[]> {
  const stops = database.selectFrom('stops').selectAll().where('tripId', '=', tripId);
  return readInPages(stops.where('arrivedAt', '<=', endTime), {
    timeColumn: 'arrivedAt',
    startTime,
  });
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
): Promise<StopWithPhotos[]> {
  const stopsRange = await widenToStops(database, tripId, range);
  const photos = await getPhotosInDates(database, tripId, stopsRange);
  const photosByStopId = groupBy(photos, photo => photo.stopId);
  const stops = await getStops(database, tripId, stopsRange);
  return stops.map(stop => ({ ...stop, photos: photosByStopId[stop.id] ?? [] }));
}

export async function getArrivalTimes(
  database: Database,
  tripId: string,
  { startTime, endTime }: TimeRange,
): Promise<Timestamp[]> {
  const stops = await database
    .selectFrom('stops')
    .select('arrivedAt')
    .distinct()
    .where('tripId', '=', tripId)
    .where(builder => builder.between('arrivedAt', startTime, endTime))
    .orderBy('arrivedAt')
    .execute();
  return stops.map(stop => stop.arrivedAt);
}

export function getRouteStops(database: Database, tripId: string): Promise<RouteStop[]> {
  const stops = database
    .selectFrom('stops')
    .innerJoin('stopTotals', 'stopTotals.stopId', 'stops.id')
    .selectAll('stops')
    .select(['number', 'photoCount', 'previewPhotos'])
    .where('stops.tripId', '=', tripId);
  return readInPages(stops, { timeColumn: 'arrivedAt' });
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

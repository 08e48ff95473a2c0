import type { Database } from '../../database/schema';
import { findStop, getStopsWithPhotos } from '../../database/stops';
import { findTrip } from '../../database/trips';
import type { Stop, Trip } from '../../domain/records';
import type { StopWithPhotos } from '../../domain/trips/tripSummary';
import { UserError } from '../errors';

export function throwTripNotFound(): never {
  throw new UserError('trip_not_found', 'This trip is no longer on this phone.');
}

export async function requireTrip(database: Database, tripId: string): Promise<Trip> {
  return (await findTrip(database, tripId)) ?? throwTripNotFound();
}

export async function requireStop(database: Database, stopId: string): Promise<Stop> {
  const stop = await findStop(database, stopId);
  if (!stop) {
    throw new UserError('stop_not_found', 'This stop is no longer part of the trip.');
  }
  return stop;
}

/** The photos are those in the trip's dates, with hidden and missing ones. */
export async function requireStopWithPhotos(
  database: Database,
  stopId: string,
): Promise<StopWithPhotos> {
  const { tripId, arrivedAt } = await requireStop(database, stopId);
  const range = { startTime: arrivedAt, endTime: arrivedAt };
  const [stop] = await getStopsWithPhotos(database, tripId, range);
  return stop;
}

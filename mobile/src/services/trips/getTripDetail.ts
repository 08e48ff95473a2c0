import type { Database } from '../../database/schema';
import { getRouteStops } from '../../database/stops';
import { findTripSummary } from '../../database/trips';
import type { TripDetail } from '../../domain/trips/tripSummary';
import { UserError } from '../errors';

export async function getTripDetail(database: Database, tripId: string): Promise<TripDetail> {
  const trip = await findTripSummary(database, tripId);
  if (!trip) {
    throw new UserError('trip_not_found', 'This trip is no longer on this phone.');
  }
  return { trip, stops: await getRouteStops(database, tripId) };
}

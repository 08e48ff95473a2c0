import type { Database } from '../../database/schema';
import { getRouteStops } from '../../database/stops';
import { findTripSummary } from '../../database/trips';
import type { TripDetail } from '../../domain/trips/tripSummary';
import { throwTripNotFound } from './requireRecords';

export async function getTripDetail(database: Database, tripId: string): Promise<TripDetail> {
  const trip = (await findTripSummary(database, tripId)) ?? throwTripNotFound();
  return { trip, stops: await getRouteStops(database, tripId) };
}

import { groupBy } from 'es-toolkit';

import { replaceVisits } from '../../database/awards';
import { getPhotosInDates } from '../../database/photos';
import type { Database } from '../../database/schema';
import { getStops, replaceStopTotals } from '../../database/stops';
import { findTrip, replaceTripTotals } from '../../database/trips';
import { findVisits } from '../../domain/awards/findVisits';
import { loadLandmarks } from '../../domain/places/landmarks';
import { getStopTotals, getTripTotals, type StopWithPhotos } from '../../domain/trips/tripSummary';
import { refreshAwards } from '../awards/refreshAwards';

/** A stop whose photos are all hidden leaves the route. One whose photos are missing stays. */
async function getStopsOnRoute(database: Database, tripId: string): Promise<StopWithPhotos[]> {
  const photos = (await getPhotosInDates(database, tripId)).filter(photo => !photo.hidden);
  const photosByStopId = groupBy(photos, photo => photo.stopId);
  return (await getStops(database, tripId))
    .filter(stop => stop.id in photosByStopId)
    .map(stop => ({ ...stop, photos: photosByStopId[stop.id] }));
}

/** Derives the trip's totals and visits from its records, so that no screen reads every photo. */
export async function refreshTrip(database: Database, tripId: string): Promise<void> {
  const trip = await findTrip(database, tripId);
  if (!trip) {
    return;
  }
  const stops = await getStopsOnRoute(database, tripId);
  const stopTotals = stops.map((stop, index) => ({
    stopId: stop.id,
    ...getStopTotals(stop, index),
  }));
  await replaceTripTotals(database, tripId, getTripTotals(trip, stops));
  await replaceStopTotals(database, tripId, stopTotals);
  await replaceVisits(database, tripId, findVisits(stops, await loadLandmarks()));
}

/** Runs `applyChange` and updates everything derived from the trip, in one transaction. */
export function changeTrip<Result>(
  database: Database,
  tripId: string,
  applyChange: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  return database.transaction().execute(async transaction => {
    const result = await applyChange(transaction);
    await refreshTrip(transaction, tripId);
    await refreshAwards(transaction);
    return result;
  });
}

import { chunk } from 'es-toolkit';

import { updateMarkerStops } from '../../database/markerStops';
import { findVisiblePhoto } from '../../database/photoRanges';
import { ALL_TIME, findCaptureRange, getPhotosInDates } from '../../database/photos';
import type { Database, StopTotalsRow } from '../../database/schema';
import { getArrivalTimes, getStopsWithPhotos, widenToStops } from '../../database/stops';
import {
  findHighlightStop,
  getFirstStopVisits,
  getRoutePoints,
  replaceStopTotals,
} from '../../database/stopTotals';
import { findTrip, replaceTripTotals } from '../../database/trips';
import { replaceVisits } from '../../database/visits';
import { findVisits } from '../../domain/awards/findVisits';
import { loadLandmarks } from '../../domain/places/landmarks';
import type { Trip } from '../../domain/records';
import type { TimeRange } from '../../domain/time';
import {
  chooseCoverPhoto,
  countCoverCandidates,
  getStopTotals,
  getTripTotals,
  type Photo,
  selectStopsOnRoute,
} from '../../domain/trips/tripSummary';
import { refreshAwards } from '../awards/refreshAwards';
import { createCheckpoint } from '../scheduling';

const STOP_BATCH_SIZE = 200;

async function refreshStops(database: Database, tripId: string, range: TimeRange): Promise<void> {
  const checkpoint = createCheckpoint();
  const landmarks = await loadLandmarks(checkpoint);
  const arrivalRange = await widenToStops(database, tripId, range);
  const rows: StopTotalsRow[] = [];
  for (const times of chunk(
    await getArrivalTimes(database, tripId, arrivalRange),
    STOP_BATCH_SIZE,
  )) {
    const batchRange = { startTime: times[0], endTime: times[times.length - 1] };
    for (const stop of selectStopsOnRoute(await getStopsWithPhotos(database, tripId, batchRange))) {
      await checkpoint();
      rows.push({
        tripId,
        stopId: stop.id,
        markerStopId: stop.id,
        lat: stop.lat,
        lon: stop.lon,
        ...getStopTotals(stop, rows.length),
        coverCandidateCount: countCoverCandidates(stop),
        visitsJson: JSON.stringify(findVisits([stop], landmarks)),
      });
    }
  }
  await replaceStopTotals(database, tripId, arrivalRange, rows, checkpoint);
  await updateMarkerStops(database, tripId);
  await checkpoint();
}

async function findAutomaticCover(database: Database, tripId: string): Promise<Photo | undefined> {
  const stop = await findHighlightStop(database, tripId);
  if (!stop) {
    return undefined;
  }
  const arrival = { startTime: stop.arrivedAt, endTime: stop.arrivedAt };
  const range = await widenToStops(database, tripId, arrival);
  return chooseCoverPhoto(await getPhotosInDates(database, tripId, range));
}

async function findCover(database: Database, trip: Trip): Promise<Photo | undefined> {
  const chosenPhoto =
    trip.coverPhotoId === null ? undefined : await findVisiblePhoto(database, trip.coverPhotoId);
  return chosenPhoto ?? findAutomaticCover(database, trip.id);
}

/**
 * Derives the trip's totals and visits from its records, so that no screen reads every photo. Only
 * the photos of the stops that `changedRange` touches are read. Null means that no stop changed.
 */
export async function refreshTrip(
  database: Database,
  tripId: string,
  changedRange: TimeRange | null = ALL_TIME,
): Promise<void> {
  const trip = await findTrip(database, tripId);
  if (!trip) {
    return;
  }
  if (changedRange) {
    await refreshStops(database, tripId, changedRange);
    await replaceVisits(database, tripId, await getFirstStopVisits(database, tripId));
  }
  const route = await getRoutePoints(database, tripId);
  await replaceTripTotals(database, tripId, getTripTotals(route, await findCover(database, trip)));
}

export async function refreshTripAndAwards(
  transaction: Database,
  tripId: string,
  changedRange: TimeRange | null,
): Promise<void> {
  await refreshTrip(transaction, tripId, changedRange);
  await refreshAwards(transaction);
}

/** Runs `applyChange` and updates everything derived from the trip, in one transaction. */
export function changeTrip<Result>(
  database: Database,
  tripId: string,
  applyChange: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  return database.transaction().execute(async transaction => {
    const result = await applyChange(transaction);
    await refreshTripAndAwards(transaction, tripId, ALL_TIME);
    return result;
  });
}

/** A faster `changeTrip` for a change that affects no stops but those of `photoIds`. */
export function changePhotos(
  database: Database,
  { tripId, photoIds }: { tripId: string; photoIds: string[] },
  applyChange: (transaction: Database) => Promise<void>,
): Promise<void> {
  return database.transaction().execute(async transaction => {
    await applyChange(transaction);
    await refreshTripAndAwards(transaction, tripId, await findCaptureRange(transaction, photoIds));
  });
}

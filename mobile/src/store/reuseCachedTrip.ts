import { copyWithStructuralSharing } from '@reduxjs/toolkit/query/react';

import { mapInBatches } from '../domain/mapInBatches';
import type { TripDetail } from '../domain/trips/tripSummary';
import { createCheckpoint } from '../services/scheduling';

const STOP_BATCH_SIZE = 100;

/**
 * Replaces each unchanged part of `detail` with the cached one, so that a reload does not reset the
 * map's camera. RTK Query would do it in one step, which blocks the UI for a long trip.
 */
export async function reuseCachedTrip(cached: TripDetail, detail: TripDetail): Promise<TripDetail> {
  const trip = copyWithStructuralSharing(cached.trip, detail.trip);
  const stops = await mapInBatches(
    detail.stops,
    (stop, index) => copyWithStructuralSharing(cached.stops[index], stop),
    { batchSize: STOP_BATCH_SIZE, checkpoint: createCheckpoint() },
  );
  const hasRouteChanged =
    stops.length !== cached.stops.length ||
    stops.some((stop, index) => stop !== cached.stops[index]);
  if (hasRouteChanged) {
    return { trip, stops };
  }
  return trip === cached.trip ? cached : { trip, stops: cached.stops };
}

import { asyncNoop } from 'es-toolkit';

import type { Checkpoint } from '../mapInBatches';
import { type Geocoder, loadGeocoder } from './geocoder';
import type { LandmarkIndex } from './landmarkIndex';
import { loadLandmarks } from './landmarks';
import { getUtcOffsetMinutes } from './utcOffset';

/** Everything that naming a stop needs. */
export interface PlaceData {
  geocoder: Geocoder;
  landmarks: LandmarkIndex;
}

export async function loadPlaceData(checkpoint: Checkpoint = asyncNoop): Promise<PlaceData> {
  // The first lookup loads the system's time zone database, which takes a whole step.
  getUtcOffsetMinutes('UTC', 0);
  await checkpoint();
  return { geocoder: await loadGeocoder(checkpoint), landmarks: await loadLandmarks(checkpoint) };
}

import { asyncNoop } from 'es-toolkit';

import type { Checkpoint } from '../mapInBatches';
import { type Geocoder, loadGeocoder } from './geocoder';
import type { LandmarkIndex } from './landmarkIndex';
import { loadLandmarks } from './landmarks';

/** Everything that naming a stop needs. */
export interface PlaceData {
  geocoder: Geocoder;
  landmarks: LandmarkIndex;
}

export async function loadPlaceData(checkpoint: Checkpoint = asyncNoop): Promise<PlaceData> {
  const geocoder = await loadGeocoder(checkpoint);
  const landmarks = await loadLandmarks();
  await checkpoint();
  return { geocoder, landmarks };
}

import { type Geocoder, loadGeocoder } from './geocoder';
import type { LandmarkIndex } from './landmarkIndex';
import { loadLandmarks } from './landmarks';

/** Everything that naming a stop needs. */
export interface PlaceData {
  geocoder: Geocoder;
  landmarks: LandmarkIndex;
}

export async function loadPlaceData(): Promise<PlaceData> {
  const [geocoder, landmarks] = await Promise.all([loadGeocoder(), loadLandmarks()]);
  return { geocoder, landmarks };
}

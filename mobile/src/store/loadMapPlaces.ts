import type { MajorTown, MapPlaceData } from '../domain/map/mapPlaces';
import { loadLandmarks } from '../domain/places/landmarks';
import { loadTownIndex } from '../domain/places/towns';
import { createCheckpoint } from '../services/scheduling';

/** Loads in steps, so that the first map can be dragged before it has its labels. */
export async function loadMapPlaces(): Promise<MapPlaceData> {
  const checkpoint = createCheckpoint();
  return {
    townIndex: await loadTownIndex(checkpoint),
    landmarks: (await loadLandmarks(checkpoint)).all,
    majorTowns: (await import('../generated/majorTowns.json')).default as MajorTown[],
  };
}

import { loadLandmarks } from '../places/landmarks';
import { loadTownIndex } from '../places/towns';
import type { MajorTown, MapPlaceData } from './mapPlaces';

export async function loadMapPlaces(): Promise<MapPlaceData> {
  return {
    majorTowns: (await import('../../generated/majorTowns.json')).default as MajorTown[],
    townIndex: await loadTownIndex(),
    landmarks: (await loadLandmarks()).all,
  };
}

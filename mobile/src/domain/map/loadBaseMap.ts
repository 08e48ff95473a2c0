import { loadLandmarks } from '../places/landmarks';
import { createTownIndex } from '../places/townIndex';
import type { BaseMapData } from './baseMapFormat';
import type { MajorTown, MapPlaceData } from './mapPlaces';

export async function loadBaseMap(): Promise<BaseMapData> {
  return (await import('../../generated/baseMap.json')).default;
}

export async function loadMapPlaces(): Promise<MapPlaceData> {
  return {
    majorTowns: (await import('../../generated/majorTowns.json')).default as MajorTown[],
    townIndex: createTownIndex((await import('../../generated/towns.json')).default),
    landmarks: (await loadLandmarks()).all,
  };
}

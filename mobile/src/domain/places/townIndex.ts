import type { Coordinates } from '../geo/coordinates';
import { getDistanceMeters } from '../geo/distance';
import { listCellIds } from './grid';

/** A populated place of any size, from a village or a city's district to a metropolis. */
export interface Town extends Coordinates {
  name: string;
  population: number;
  isDistrict: boolean;
  countryCode: string;
  timeZone: string;
}

export interface NearbyTown {
  town: Town;
  distanceMeters: number;
}

export type PackedTown = [
  name: string,
  lat: number,
  lon: number,
  population: number,
  zoneIndex: number,
  isDistrict: 0 | 1,
];

export interface PackedTowns {
  zones: Pick<Town, 'countryCode' | 'timeZone'>[];
  /** `PackedTown[]` as JSON text by cell id, so that a trip parses only the cells it visits. */
  cells: Record<number, string>;
}

export interface TownIndex {
  findNear(point: Coordinates, radiusMeters: number): NearbyTown[];
}

export function createTownIndex({ zones, cells }: PackedTowns): TownIndex {
  const townsByCellId = new Map<number, Town[]>();

  function getTowns(cellId: number): Town[] {
    let towns = townsByCellId.get(cellId);
    if (!towns) {
      const rows = JSON.parse(cells[cellId] ?? '[]') as PackedTown[];
      towns = rows.map(([name, lat, lon, population, zoneIndex, isDistrict]) => ({
        name,
        lat,
        lon,
        population,
        isDistrict: isDistrict === 1,
        ...zones[zoneIndex],
      }));
      townsByCellId.set(cellId, towns);
    }
    return towns;
  }

  return {
    findNear: (point, radiusMeters) =>
      listCellIds(point, radiusMeters)
        .flatMap(getTowns)
        .map(town => ({ town, distanceMeters: getDistanceMeters(point, town) }))
        .filter(({ distanceMeters }) => distanceMeters <= radiusMeters),
  };
}

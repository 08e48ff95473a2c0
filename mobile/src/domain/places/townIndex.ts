import sortedIndexOf from 'es-toolkit/compat/sortedIndexOf';

import type { Coordinates } from '../geo/coordinates';
import { getDistanceMeters, METERS_PER_LATITUDE_DEGREE } from '../geo/distance';
import { listCellIds } from './grid';

/** A populated place of any size, from a hamlet or a city's district to a metropolis. */
export interface Town extends Coordinates {
  name: string;
  /** How far the town's name reaches, relative to that of its neighbors. */
  weight: number;
  radiusKm: number;
  countryCode: string;
  timeZone: string;
  /** The city that this district or hamlet belongs to. */
  cityAddress?: TownAddress;
}

export type TownAddress = [cellId: number, index: number];

export type PackedTown = [
  name: string,
  lat: number,
  lon: number,
  weight: number,
  radiusKm: number,
  zoneIndex: number,
  cityAddress?: TownAddress,
];

export interface PackedTowns {
  zones: Pick<Town, 'countryCode' | 'timeZone'>[];
  /** Ascending. */
  cellIds: number[];
  /** Where each of `cellIds` begins in `text`, followed by the length of `text`. */
  cellOffsets: number[];
  /**
   * The JSON of each cell's `PackedTown[]`, in descending weight. Hermes loads one string far
   * faster than many values, and a trip parses only the cells that it visits.
   */
  text: string;
}

export interface NearbyTown {
  town: Town;
  distanceMeters: number;
}

export interface TownIndex {
  findNear(point: Coordinates, radiusMeters: number, minWeight?: number): NearbyTown[];
  /** The city that `town` belongs to, which is `town` itself unless it is a district. */
  getCity(town: Town): Town;
}

export function createTownIndex({ zones, cellIds, cellOffsets, text }: PackedTowns): TownIndex {
  const townsByCellId = new Map<number, Town[]>();

  function unpackTown([
    name,
    lat,
    lon,
    weight,
    radiusKm,
    zoneIndex,
    cityAddress,
  ]: PackedTown): Town {
    const { countryCode, timeZone } = zones[zoneIndex];
    return { name, lat, lon, weight, radiusKm, countryCode, timeZone, cityAddress };
  }

  function getTowns(cellId: number): Town[] {
    let towns = townsByCellId.get(cellId);
    if (!towns) {
      const index = sortedIndexOf(cellIds, cellId);
      const json = index < 0 ? '[]' : text.slice(cellOffsets[index], cellOffsets[index + 1]);
      towns = (JSON.parse(json) as PackedTown[]).map(unpackTown);
      townsByCellId.set(cellId, towns);
    }
    return towns;
  }

  function findNear(point: Coordinates, radiusMeters: number, minWeight = 0): NearbyTown[] {
    const latRadius = radiusMeters / METERS_PER_LATITUDE_DEGREE;
    const minLat = point.lat - latRadius;
    const maxLat = point.lat + latRadius;
    const nearbyTowns: NearbyTown[] = [];
    for (const cellId of listCellIds(point, radiusMeters)) {
      for (const town of getTowns(cellId)) {
        if (town.weight < minWeight) {
          break;
        }
        if (town.lat < minLat || town.lat > maxLat) {
          continue;
        }
        const distanceMeters = getDistanceMeters(point, town);
        if (distanceMeters <= radiusMeters) {
          nearbyTowns.push({ town, distanceMeters });
        }
      }
    }
    return nearbyTowns;
  }

  function getCity(town: Town): Town {
    if (!town.cityAddress) {
      return town;
    }
    const [cellId, index] = town.cityAddress;
    return getTowns(cellId)[index];
  }

  return { findNear, getCity };
}

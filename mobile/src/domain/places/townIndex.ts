import { memoize } from 'es-toolkit';

import type { Coordinates } from '../geo/coordinates';
import { getDistanceMeters, METERS_PER_LATITUDE_DEGREE } from '../geo/distance';
import { getSouthwestCorner, listCellIds } from './grid';
import { type PackedTable, readValue } from './packedTable';

export const OFFSET_UNITS_PER_DEGREE = 1000;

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
  /** It names only what lies within `radiusKm`, and its city is the one that it serves. */
  isAirport?: boolean;
}

export type TownAddress = [cellId: number, index: number];

/** The offsets are from the southwest corner of its cell. */
export type PackedTown = [
  name: string,
  latOffset: number,
  lonOffset: number,
  weight: number,
  radiusKm: number,
  zoneIndex: number,
  cityAddress?: TownAddress,
  isAirport?: boolean,
];

export type Zone = Pick<Town, 'countryCode' | 'timeZone'>;

export interface NearbyTown {
  town: Town;
  distanceMeters: number;
}

export interface TownIndex {
  findNear(point: Coordinates, radiusMeters: number, minWeight?: number): NearbyTown[];
  /** The city that `town` belongs to, which is `town` itself unless it is a district. */
  getCity(town: Town): Town;
}

/** `cells` holds the `PackedTown[]` of each cell of the grid, in descending weight. */
export function createTownIndex(cells: PackedTable, zones: Zone[]): TownIndex {
  const getTowns = memoize((cellId: number): Town[] => {
    const corner = getSouthwestCorner(cellId);
    const packedTowns = readValue<PackedTown[]>(cells, cellId) ?? [];
    return packedTowns.map(
      ([name, latOffset, lonOffset, weight, radiusKm, zoneIndex, cityAddress, isAirport]) => ({
        name,
        lat: corner.lat + latOffset / OFFSET_UNITS_PER_DEGREE,
        lon: corner.lon + lonOffset / OFFSET_UNITS_PER_DEGREE,
        weight,
        radiusKm,
        countryCode: zones[zoneIndex].countryCode,
        timeZone: zones[zoneIndex].timeZone,
        cityAddress,
        isAirport,
      }),
    );
  });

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

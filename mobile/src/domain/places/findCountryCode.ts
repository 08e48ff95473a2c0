import { minBy } from 'es-toolkit';

import type { Coordinates } from '../geo/coordinates';
import type { BorderIndex } from './borderIndex';
import { MAX_TOWN_DISTANCE_METERS } from './findCity';
import type { Town, TownIndex } from './townIndex';

/** The polygons differ from ISO 3166 in the Golan, the West Bank and Western Sahara. */
const DISPUTED_POLYGON_CODES = new Set(['IL', 'PS', 'EH']);

function findNearestTown(point: Coordinates, towns: TownIndex): Town | undefined {
  const nearbyTowns = towns.findNear(point, MAX_TOWN_DISTANCE_METERS);
  return minBy(nearbyTowns, ({ distanceMeters }) => distanceMeters)?.town;
}

export function findCountryCode(
  point: Coordinates,
  borders: BorderIndex,
  towns: TownIndex,
): string | null {
  const polygonCode = borders.findPolygonCode(point);
  if (polygonCode === null) {
    // Some coasts have no territorial waters on the map.
    return findNearestTown(point, towns)?.countryCode ?? null;
  }
  const town = DISPUTED_POLYGON_CODES.has(polygonCode) ? findNearestTown(point, towns) : undefined;
  return town && borders.findPolygonCode(town) === polygonCode ? town.countryCode : polygonCode;
}

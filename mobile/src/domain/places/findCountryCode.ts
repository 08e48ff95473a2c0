import { minBy } from 'es-toolkit';

import type { Coordinates } from '../geo/coordinates';
import type { BorderIndex } from './borderIndex';
import { MAX_TOWN_DISTANCE_METERS } from './findCity';
import type { TownIndex } from './townIndex';

/**
 * The polygons follow actual control, and GeoNames follows ISO 3166. They differ in Crimea (RU),
 * Western Sahara (MA), East Jerusalem and the Golan (IL), and Northern Cyprus (no code).
 */
const DISPUTED_POLYGON_CODES = new Set(['RU', 'MA', 'IL', null]);

export function findCountryCode(
  point: Coordinates,
  borders: BorderIndex,
  towns: TownIndex,
): string | null {
  const polygonCode = borders.findPolygonCode(point);
  if (!DISPUTED_POLYGON_CODES.has(polygonCode)) {
    return polygonCode;
  }
  const nearbyTowns = towns.findNear(point, MAX_TOWN_DISTANCE_METERS);
  const nearestTown = minBy(nearbyTowns, ({ distanceMeters }) => distanceMeters)?.town;
  return nearestTown && borders.findPolygonCode(nearestTown) === polygonCode
    ? nearestTown.countryCode
    : polygonCode;
}

import { featuresContaining } from '@rapideditor/country-coder';
import { clamp, minBy } from 'es-toolkit';

import type { Coordinates } from '../geo/coordinates';
import { MAX_TOWN_DISTANCE_METERS } from './findCity';
import type { TownIndex } from './townIndex';

/**
 * The polygons follow actual control, and GeoNames follows ISO 3166. They differ in Crimea (RU),
 * Western Sahara (MA), East Jerusalem and the Golan (IL), and Northern Cyprus (no code).
 */
const DISPUTED_POLYGON_CODES = new Set(['RU', 'MA', 'IL', null]);

/** The British bases of Akrotiri and Dhekelia, which ISO 3166 counts as Cyprus. */
const CYPRUS_BASES_WIKIDATA_ID = 'Q37362';

/** The polygons are cut at the antimeridian, and a point on the cut is in neither half. */
const MAX_POLYGON_LON = 179.9999;

/** Skips ISO's exceptionally reserved codes, so that the Canary Islands are ES and not IC. */
function findPolygonCode({ lat, lon }: Coordinates): string | null {
  const regions = featuresContaining([clamp(lon, -MAX_POLYGON_LON, MAX_POLYGON_LON), lat]);
  if (regions.some(({ properties }) => properties.wikidata === CYPRUS_BASES_WIKIDATA_ID)) {
    return 'CY';
  }
  const territory = regions.find(
    ({ properties }) => properties.iso1A2 && properties.isoStatus !== 'excRes',
  );
  return territory?.properties.iso1A2 ?? null;
}

export function findCountryCode(point: Coordinates, towns: TownIndex): string | null {
  const polygonCode = findPolygonCode(point);
  if (!DISPUTED_POLYGON_CODES.has(polygonCode)) {
    return polygonCode;
  }
  const nearbyTowns = towns.findNear(point, MAX_TOWN_DISTANCE_METERS);
  const nearestTown = minBy(nearbyTowns, ({ distanceMeters }) => distanceMeters)?.town;
  return nearestTown && findPolygonCode(nearestTown) === polygonCode
    ? nearestTown.countryCode
    : polygonCode;
}

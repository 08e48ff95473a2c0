import type { Coordinates } from '../../mobile/src/domain/geo/coordinates';
import { getDistanceMeters } from '../../mobile/src/domain/geo/distance';
import { WELL_KNOWN_CITIES } from '../../mobile/src/domain/places/wellKnownCities';

export function listCitiesAround(
  origin: Coordinates,
  minDistanceKm: number,
  maxDistanceKm = Infinity,
): Coordinates[] {
  return WELL_KNOWN_CITIES.filter(city => {
    const distanceKm = getDistanceMeters(origin, city) / 1000;
    return distanceKm >= minDistanceKm && distanceKm <= maxDistanceKm;
  });
}

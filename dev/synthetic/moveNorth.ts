import type { Coordinates } from '../../mobile/src/domain/geo/coordinates';
import { METERS_PER_LATITUDE_DEGREE } from '../../mobile/src/domain/geo/distance';

export function moveNorth({ lat, lon }: Coordinates, distanceMeters: number): Coordinates {
  return { lat: lat + distanceMeters / METERS_PER_LATITUDE_DEGREE, lon };
}

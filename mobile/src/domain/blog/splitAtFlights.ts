import type { Coordinates } from '../geo/coordinates';
import { getDistanceMeters } from '../geo/distance';
import { groupConsecutive } from '../groupConsecutive';

const MIN_FLIGHT_DISTANCE_METERS = 1_000_000;

/**
 * Splits `stops` at each long flight. On a mini-map that spans continents, the stops of one country
 * would all share one dot.
 */
export function splitAtFlights<Point extends Coordinates>(stops: Point[]): Point[][] {
  return groupConsecutive(
    stops,
    (previous, next) => getDistanceMeters(previous, next) < MIN_FLIGHT_DISTANCE_METERS,
  );
}

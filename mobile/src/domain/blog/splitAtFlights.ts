import type { Coordinates } from '../geo/coordinates';
import { getDistanceMeters } from '../geo/distance';

const MIN_FLIGHT_DISTANCE_METERS = 1_000_000;

/**
 * Splits `stops` at each long flight. On a mini-map that spans continents, the stops of one country
 * would all share one dot.
 */
export function splitAtFlights<Point extends Coordinates>(stops: Point[]): Point[][] {
  const segments: Point[][] = [];
  stops.forEach((stop, index) => {
    if (index > 0 && getDistanceMeters(stops[index - 1], stop) < MIN_FLIGHT_DISTANCE_METERS) {
      segments[segments.length - 1].push(stop);
    } else {
      segments.push([stop]);
    }
  });
  return segments;
}

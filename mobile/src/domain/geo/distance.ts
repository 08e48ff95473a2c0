import type { Coordinates } from './coordinates';

export const EARTH_RADIUS_METERS = 6_371_008.8;
export const RADIANS_PER_DEGREE = Math.PI / 180;
export const METERS_PER_LATITUDE_DEGREE = EARTH_RADIUS_METERS * RADIANS_PER_DEGREE;

/** The great-circle distance, by the haversine formula. */
export function getDistanceMeters(a: Coordinates, b: Coordinates): number {
  const latSine = Math.sin(((b.lat - a.lat) * RADIANS_PER_DEGREE) / 2);
  const lonSine = Math.sin(((b.lon - a.lon) * RADIANS_PER_DEGREE) / 2);
  const cosineProduct = Math.cos(a.lat * RADIANS_PER_DEGREE) * Math.cos(b.lat * RADIANS_PER_DEGREE);
  const haversine = latSine * latSine + cosineProduct * lonSine * lonSine;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.sqrt(Math.min(haversine, 1)));
}

/** `getDistanceMeters(a, b) <= maxDistanceMeters`, without trigonometry for most pairs. */
export function isWithinDistance(
  a: Coordinates,
  b: Coordinates,
  maxDistanceMeters: number,
): boolean {
  const maxDegrees = maxDistanceMeters / METERS_PER_LATITUDE_DEGREE;
  const latDelta = b.lat - a.lat;
  const lonDelta = b.lon - a.lon;
  if (latDelta > maxDegrees || latDelta < -maxDegrees) {
    return false;
  }
  // A degree of longitude is never longer than one of latitude.
  return (
    latDelta * latDelta + lonDelta * lonDelta <= maxDegrees * maxDegrees ||
    getDistanceMeters(a, b) <= maxDistanceMeters
  );
}

export function getPathLengthMeters(points: readonly Coordinates[]): number {
  let lengthMeters = 0;
  let previousPoint: Coordinates | undefined;
  for (const point of points) {
    if (previousPoint) {
      lengthMeters += getDistanceMeters(previousPoint, point);
    }
    previousPoint = point;
  }
  return lengthMeters;
}

/** How far `points` reach from the first one. */
export function getExtentMeters(points: readonly Coordinates[]): number {
  return points.reduce(
    (maxMeters, point) => Math.max(maxMeters, getDistanceMeters(points[0], point)),
    0,
  );
}

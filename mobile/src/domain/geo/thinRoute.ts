import type { Coordinates } from './coordinates';
import { getDistanceMeters } from './distance';

/** Keeps the first point, and each one that is over `minSpacingMeters` from the last one kept. */
export function thinRoute<Point extends Coordinates>(
  points: readonly Point[],
  minSpacingMeters: number,
): Point[] {
  const keptPoints = points.slice(0, 1);
  for (const point of points) {
    if (getDistanceMeters(keptPoints[keptPoints.length - 1], point) > minSpacingMeters) {
      keptPoints.push(point);
    }
  }
  return keptPoints;
}

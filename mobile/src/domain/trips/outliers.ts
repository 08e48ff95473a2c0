import type { Coordinates } from '../geo/coordinates';
import { isWithinDistance } from '../geo/distance';
import type { Timestamp } from '../time';
import { measureLeg } from './leg';

export const MAX_OUTLIER_RUN_LENGTH = 3;
const MIN_OUTLIER_DISTANCE_METERS = 5000;
const MAX_PLAUSIBLE_SPEED_KM_PER_HOUR = 1200;

export interface TimedPoint extends Coordinates {
  takenAt: Timestamp;
}

function isImplausibleLeg(origin: TimedPoint, destination: TimedPoint): boolean {
  if (isWithinDistance(origin, destination, MIN_OUTLIER_DISTANCE_METERS)) {
    return false;
  }
  const leg = measureLeg(origin, destination, destination.takenAt - origin.takenAt);
  return leg.speedKmPerHour > MAX_PLAUSIBLE_SPEED_KM_PER_HOUR;
}

/** The length of the run of GPS outliers that begins at `startIndex`, or 0 when none does. */
export function countOutliersAt(points: readonly TimedPoint[], startIndex: number): number {
  if (startIndex === 0 || !isImplausibleLeg(points[startIndex - 1], points[startIndex])) {
    return 0;
  }
  const lastIndex = Math.min(startIndex + MAX_OUTLIER_RUN_LENGTH, points.length - 1);
  for (let nextIndex = startIndex + 1; nextIndex <= lastIndex; nextIndex++) {
    if (
      isImplausibleLeg(points[nextIndex - 1], points[nextIndex]) &&
      !isImplausibleLeg(points[startIndex - 1], points[nextIndex])
    ) {
      return nextIndex - startIndex;
    }
  }
  return 0;
}

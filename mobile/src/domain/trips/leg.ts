import { millisecondsInHour } from 'date-fns/constants';

import type { Coordinates } from '../geo/coordinates';
import { getDistanceMeters } from '../geo/distance';

export interface Leg {
  distanceKm: number;
  speedKmPerHour: number;
}

export function measureLeg(origin: Coordinates, destination: Coordinates, durationMs: number): Leg {
  const distanceKm = getDistanceMeters(origin, destination) / 1000;
  return {
    distanceKm,
    speedKmPerHour: (distanceKm * millisecondsInHour) / Math.max(durationMs, 1),
  };
}

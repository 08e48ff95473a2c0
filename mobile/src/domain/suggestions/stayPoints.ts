import { millisecondsInDay } from 'date-fns/constants';
import { sumBy } from 'es-toolkit';

import type { Coordinates } from '../geo/coordinates';
import { getDistanceMeters } from '../geo/distance';
import type { TimeRange } from '../time';
import type { TimedPoint } from '../trips/outliers';

const STAY_POINT_RADIUS_METERS = 5000;

export interface PhotoLocation extends TimedPoint {
  /** Its altitude and speed are those of an aircraft. */
  isAirborne?: boolean;
}

/** Consecutive photos of one day within 5 km of the first, which gives the location. */
export interface StayPoint extends Coordinates, TimeRange {
  /** Days since the epoch in solar time, which is near local time and needs no geocoding. */
  day: number;
  photoCount: number;
  isAirborne: boolean;
}

/**
 * Condenses `photos`, oldest first and with valid locations, to what trip detection needs.
 * The results for consecutive batches can be concatenated.
 */
export function toStayPoints(photos: readonly PhotoLocation[]): StayPoint[] {
  const stayPoints: StayPoint[] = [];
  let stayPoint: StayPoint | undefined;
  for (const photo of photos) {
    const { lat, lon, takenAt, isAirborne = false } = photo;
    const day = Math.floor(takenAt / millisecondsInDay + lon / 360);
    if (stayPoint?.day === day && getDistanceMeters(stayPoint, photo) <= STAY_POINT_RADIUS_METERS) {
      stayPoint.endTime = takenAt;
      stayPoint.photoCount++;
    } else {
      stayPoint = {
        lat,
        lon,
        startTime: takenAt,
        endTime: takenAt,
        day,
        photoCount: 1,
        isAirborne,
      };
      stayPoints.push(stayPoint);
    }
  }
  return stayPoints;
}

export function countPhotos(stayPoints: readonly StayPoint[]): number {
  return sumBy(stayPoints, ({ photoCount }) => photoCount);
}

export function countPhotoDays(stayPoints: readonly StayPoint[]): number {
  return new Set(stayPoints.map(({ day }) => day)).size;
}

/** Weeks begin on Thursday, as the epoch does, so a long weekend lies within one. */
export function getWeek({ day }: StayPoint): number {
  return Math.floor(day / 7);
}

/** The shortest span that holds `count` of the ascending `values`. Infinity when there are fewer. */
export function getMinSpan(values: readonly number[], count: number): number {
  return Math.min(...values.slice(count - 1).map((value, index) => value - values[index]));
}

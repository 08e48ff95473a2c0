import { millisecondsInDay } from 'date-fns/constants';
import { sumBy } from 'es-toolkit';

import type { LibraryAsset } from '../assets';
import type { Coordinates } from '../geo/coordinates';
import { isWithinDistance } from '../geo/distance';
import type { TimeRange } from '../time';
import { isTagged } from '../trips/photoDraft';

const STAY_POINT_RADIUS_METERS = 5000;

/** Consecutive photos of one day within 5 km of the first, which gives the location. */
export interface StayPoint extends Coordinates, TimeRange {
  /** Days since the epoch in solar time, which is near local time and needs no geocoding. */
  day: number;
  photoCount: number;
}

/**
 * Condenses the tagged ones of `assets`, oldest first, to what trip detection needs. The results
 * for consecutive batches can be concatenated.
 */
export function toStayPoints(assets: readonly LibraryAsset[]): StayPoint[] {
  const stayPoints: StayPoint[] = [];
  let stayPoint: StayPoint | undefined;
  for (const asset of assets) {
    if (!isTagged(asset)) {
      continue;
    }
    const { location, takenAt } = asset;
    const { lat, lon } = location;
    const day = Math.floor(takenAt / millisecondsInDay + lon / 360);
    if (stayPoint?.day === day && isWithinDistance(stayPoint, location, STAY_POINT_RADIUS_METERS)) {
      stayPoint.endTime = takenAt;
      stayPoint.photoCount++;
    } else {
      stayPoint = { lat, lon, startTime: takenAt, endTime: takenAt, day, photoCount: 1 };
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

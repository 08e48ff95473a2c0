import { millisecondsInDay } from 'date-fns/constants';

import type { Coordinates } from '../geo/coordinates';
import { getDistanceMeters } from '../geo/distance';
import type { TimeRange } from '../time';
import type { TimedPoint } from '../trips/outliers';

const SIGHTING_RADIUS_METERS = 5000;

export interface PhotoLocation extends TimedPoint {
  /** Its altitude and speed are those of an aircraft. */
  isAirborne?: boolean;
}

/** Consecutive photos of one day within 5 km of the first, which gives the location. */
export interface Sighting extends Coordinates, TimeRange {
  /** Days since the epoch in solar time, which is near local time and needs no geocoding. */
  day: number;
  photoCount: number;
  isAirborne: boolean;
}

/**
 * Condenses `photos`, oldest first and with valid locations, to what trip detection needs.
 * The results for consecutive batches can be concatenated.
 */
export function toSightings(photos: readonly PhotoLocation[]): Sighting[] {
  const sightings: Sighting[] = [];
  let sighting: Sighting | undefined;
  for (const photo of photos) {
    const { lat, lon, takenAt, isAirborne = false } = photo;
    const day = Math.floor(takenAt / millisecondsInDay + lon / 360);
    if (sighting?.day === day && getDistanceMeters(sighting, photo) <= SIGHTING_RADIUS_METERS) {
      sighting.endTime = takenAt;
      sighting.photoCount++;
    } else {
      sighting = { lat, lon, startTime: takenAt, endTime: takenAt, day, photoCount: 1, isAirborne };
      sightings.push(sighting);
    }
  }
  return sightings;
}

export function countPhotos(sightings: readonly Sighting[]): number {
  return sightings.reduce((total, { photoCount }) => total + photoCount, 0);
}

export function countPhotoDays(sightings: readonly Sighting[]): number {
  return new Set(sightings.map(({ day }) => day)).size;
}

/** Weeks begin on Thursday, as the epoch does, so a long weekend lies within one. */
export function getWeek({ day }: Sighting): number {
  return Math.floor(day / 7);
}

/** Starts a new run wherever `isBoundary` holds for two consecutive sightings. */
export function splitIntoRuns(
  sightings: readonly Sighting[],
  isBoundary: (previous: Sighting, next: Sighting) => boolean,
): Sighting[][] {
  const runs: Sighting[][] = [];
  sightings.forEach((sighting, index) => {
    if (index === 0 || isBoundary(sightings[index - 1], sighting)) {
      runs.push([]);
    }
    runs[runs.length - 1].push(sighting);
  });
  return runs;
}

/** The shortest span that holds `count` of the ascending `values`. Infinity when there are fewer. */
export function getMinSpan(values: readonly number[], count: number): number {
  return Math.min(...values.slice(count - 1).map((value, index) => value - values[index]));
}

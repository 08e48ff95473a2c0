import type { Coordinates } from '../geo/coordinates';
import { getDistanceMeters, METERS_PER_LATITUDE_DEGREE } from '../geo/distance';
import { getCellId, listCellIds } from './grid';

export const LANDMARK_KINDS = [
  'ancient',
  'castle',
  'palace',
  'church',
  'mosque',
  'temple',
  'tower',
  'bridge',
  'monument',
  'museum',
  'building',
  'square',
  'oldTown',
  'market',
  'garden',
  'themePark',
  'mountain',
  'volcano',
  'waterfall',
  'lake',
  'beach',
  'island',
  'canyon',
  'rock',
  'cave',
  'glacier',
  'desert',
  'geothermal',
  'nature',
  'memorial',
] as const;

/** Measured from the edge of a landmark's extent. */
const MAX_LANDMARK_DISTANCE_METERS = 200;

export type LandmarkKind = (typeof LANDMARK_KINDS)[number];

export interface Landmark extends Coordinates {
  name: string;
  countryCode: string;
  kind: LandmarkKind;
  radiusMeters: number;
  /** Unique, and the key of the landmark's medal. */
  wikipediaTitle: string;
}

export interface LandmarkIndex {
  all: readonly Landmark[];
  findByTitle(wikipediaTitle: string): Landmark | undefined;
  /** Every landmark whose extent is within 200 m of `point`. */
  findNear(point: Coordinates): Landmark[];
}

function isNear(point: Coordinates, landmark: Landmark): boolean {
  const maxDistanceMeters = landmark.radiusMeters + MAX_LANDMARK_DISTANCE_METERS;
  // The latitude alone rejects most landmarks of a cell, without trigonometry.
  return (
    Math.abs(point.lat - landmark.lat) * METERS_PER_LATITUDE_DEGREE <= maxDistanceMeters &&
    getDistanceMeters(point, landmark) <= maxDistanceMeters
  );
}

export function createLandmarkIndex(landmarks: readonly Landmark[]): LandmarkIndex {
  const landmarksByTitle = new Map<string, Landmark>();
  const landmarksByCellId = new Map<number, Landmark[]>();
  for (const landmark of landmarks) {
    landmarksByTitle.set(landmark.wikipediaTitle, landmark);
    const radiusMeters = landmark.radiusMeters + MAX_LANDMARK_DISTANCE_METERS;
    for (const cellId of listCellIds(landmark, radiusMeters)) {
      const cellLandmarks = landmarksByCellId.get(cellId) ?? [];
      cellLandmarks.push(landmark);
      landmarksByCellId.set(cellId, cellLandmarks);
    }
  }
  return {
    all: landmarks,
    findByTitle: wikipediaTitle => landmarksByTitle.get(wikipediaTitle),
    findNear: point =>
      landmarksByCellId.get(getCellId(point))?.filter(landmark => isNear(point, landmark)) ?? [],
  };
}

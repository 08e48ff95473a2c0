import { once } from 'es-toolkit';

import type { Coordinates } from '../geo/coordinates';
import { isWithinDistance } from '../geo/distance';
import { getCellId, MAX_CELL_DIAGONAL_METERS } from './grid';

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

function selectLandmarksWithin(
  landmarks: readonly Landmark[],
  point: Coordinates,
  edgeDistanceMeters: number,
): Landmark[] {
  return landmarks.filter(landmark =>
    isWithinDistance(point, landmark, landmark.radiusMeters + edgeDistanceMeters),
  );
}

/** Builds nothing up front: a cell's landmarks are selected when a photo first falls into it. */
export function createLandmarkIndex(landmarks: readonly Landmark[]): LandmarkIndex {
  const getLandmarksByTitle = once(
    () => new Map(landmarks.map(landmark => [landmark.wikipediaTitle, landmark])),
  );
  const candidatesByCellId = new Map<number, Landmark[]>();

  function findNear(point: Coordinates): Landmark[] {
    const cellId = getCellId(point);
    let candidates = candidatesByCellId.get(cellId);
    if (!candidates) {
      const reachMeters = MAX_CELL_DIAGONAL_METERS + MAX_LANDMARK_DISTANCE_METERS;
      candidates = selectLandmarksWithin(landmarks, point, reachMeters);
      candidatesByCellId.set(cellId, candidates);
    }
    return selectLandmarksWithin(candidates, point, MAX_LANDMARK_DISTANCE_METERS);
  }

  return {
    all: landmarks,
    findByTitle: wikipediaTitle => getLandmarksByTitle().get(wikipediaTitle),
    findNear,
  };
}

import { once } from 'es-toolkit';

import type { Coordinates } from '../geo/coordinates';
import { isWithinDistance, METERS_PER_LATITUDE_DEGREE } from '../geo/distance';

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
/** Each divides the previous one, so that the cells nest. */
const CELL_SIZES_DEGREES = [16, 1, 1 / 32];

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

type CandidateLookup = (point: Coordinates) => readonly Landmark[];

function selectLandmarksWithin(
  landmarks: readonly Landmark[],
  point: Coordinates,
  edgeDistanceMeters: number,
): Landmark[] {
  return landmarks.filter(landmark =>
    isWithinDistance(point, landmark, landmark.radiusMeters + edgeDistanceMeters),
  );
}

/**
 * Keeps those of a larger cell's candidates that can be near some point of a smaller cell. They are
 * selected when a point first falls into that cell, so nothing is indexed up front.
 */
function narrowCandidates(
  getParentCandidates: CandidateLookup,
  cellDegrees: number,
): CandidateLookup {
  const diagonalMeters = cellDegrees * Math.SQRT2 * METERS_PER_LATITUDE_DEGREE;
  const reachMeters = diagonalMeters + MAX_LANDMARK_DISTANCE_METERS;
  const columnCount = 360 / cellDegrees + 1;
  const candidatesByCellId = new Map<number, Landmark[]>();
  return point => {
    const cellId =
      Math.floor(point.lat / cellDegrees) * columnCount + Math.floor(point.lon / cellDegrees);
    let candidates = candidatesByCellId.get(cellId);
    if (!candidates) {
      candidates = selectLandmarksWithin(getParentCandidates(point), point, reachMeters);
      candidatesByCellId.set(cellId, candidates);
    }
    return candidates;
  };
}

export function createLandmarkIndex(landmarks: readonly Landmark[]): LandmarkIndex {
  const getLandmarksByTitle = once(
    () => new Map(landmarks.map(landmark => [landmark.wikipediaTitle, landmark])),
  );
  const getCandidates = CELL_SIZES_DEGREES.reduce(narrowCandidates, () => landmarks);
  return {
    all: landmarks,
    findByTitle: wikipediaTitle => getLandmarksByTitle().get(wikipediaTitle),
    findNear: point =>
      selectLandmarksWithin(getCandidates(point), point, MAX_LANDMARK_DISTANCE_METERS),
  };
}

import { minBy } from 'es-toolkit';

import type { Coordinates } from '../geo/coordinates';
import { getDistanceMeters } from '../geo/distance';
import type { Landmark, LandmarkIndex } from '../places/landmarkIndex';

/** A site loses to a smaller one that is up to a tenth of its radius farther away. */
const RADIUS_PENALTY = 0.1;

/** Lower is better: near the center, inside the extent, and a small site. */
function getLandmarkCost(point: Coordinates, landmark: Landmark): number {
  const centerDistanceMeters = getDistanceMeters(point, landmark);
  const edgeDistanceMeters = Math.max(0, centerDistanceMeters - landmark.radiusMeters);
  return centerDistanceMeters + edgeDistanceMeters + landmark.radiusMeters * RADIUS_PENALTY;
}

/** The landmark at which most photos were taken. The centroid votes too, and wins a tie. */
export function findStopLandmark(
  stop: Coordinates & { photos: readonly Coordinates[] },
  landmarks: LandmarkIndex,
): Landmark | undefined {
  const voteCounts = new Map<Landmark, number>();
  let winner: Landmark | undefined;
  let maxVoteCount = 0;
  for (const point of [stop, ...stop.photos]) {
    const landmark = minBy(landmarks.findNear(point), nearby => getLandmarkCost(point, nearby));
    if (!landmark) {
      continue;
    }
    const voteCount = (voteCounts.get(landmark) ?? 0) + 1;
    voteCounts.set(landmark, voteCount);
    if (voteCount > maxVoteCount) {
      winner = landmark;
      maxVoteCount = voteCount;
    }
  }
  return winner;
}

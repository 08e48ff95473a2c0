import { getDistanceMeters } from '../geo/distance';
import { getLandmarkTitle } from '../places/placeId';
import type { Stop } from '../records';
import type { Photo } from '../trips/tripSummary';

export const SAME_PLACE_RADIUS_METERS = 200;

export interface PlaceVisit {
  stopId: string;
  tripTitle: string;
  /** At least one, in time order. */
  photos: Photo[];
}

/** A place as the traveller's own trips know it. */
export interface VisitedPlace {
  stop: Stop;
  /** From all trips, oldest first. */
  visits: PlaceVisit[];
  hasMedal: boolean;
}

/** Only a landmark has a stable `placeId`. Any other one is a centroid, which differs per visit. */
export function isSamePlace(stop: Stop, otherStop: Stop): boolean {
  const landmarkTitle = getLandmarkTitle(stop.placeId);
  if (otherStop.placeId === null || landmarkTitle !== getLandmarkTitle(otherStop.placeId)) {
    return false;
  }
  return landmarkTitle !== null || getDistanceMeters(stop, otherStop) <= SAME_PLACE_RADIUS_METERS;
}

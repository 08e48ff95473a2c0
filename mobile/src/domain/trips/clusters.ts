import { millisecondsInHour } from 'date-fns/constants';

import { extendCentroid } from '../geo/centroid';
import { isWithinDistance } from '../geo/distance';
import type { PhotoDraft, StopDraft } from './routeDraft';

export const MAX_STOP_RADIUS_METERS = 500;
export const MAX_PHOTO_GAP_MS = 3 * millisecondsInHour;

/** A stop before it is named. Its coordinates are the centroid of its photos. */
export type Cluster = Pick<StopDraft, 'lat' | 'lon' | 'arrivedAt' | 'leftAt' | 'photos'>;

export function createCluster(photo: PhotoDraft): Cluster {
  const { lat, lon, takenAt } = photo;
  return { lat, lon, arrivedAt: takenAt, leftAt: takenAt, photos: [photo] };
}

export function canJoinCluster(cluster: Cluster, photo: PhotoDraft): boolean {
  return (
    photo.takenAt - cluster.leftAt <= MAX_PHOTO_GAP_MS &&
    isWithinDistance(cluster, photo, MAX_STOP_RADIUS_METERS)
  );
}

export function addToCluster(cluster: Cluster, photo: PhotoDraft): void {
  const centroid = extendCentroid(cluster, cluster.photos.length, photo);
  cluster.lat = centroid.lat;
  cluster.lon = centroid.lon;
  cluster.leftAt = photo.takenAt;
  cluster.photos.push(photo);
}

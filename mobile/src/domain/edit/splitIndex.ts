import { maxBy, range } from 'es-toolkit';

import { getDistanceMeters } from '../geo/distance';
import { MAX_PHOTO_GAP_MS, MAX_STOP_RADIUS_METERS } from '../trips/clusters';
import type { TimedPoint } from '../trips/outliers';

/**
 * The indexes of the photos that can begin a new stop. A photo finds its stop by time alone, so
 * photos of one millisecond stay together.
 */
export function getSplitIndexes(photos: TimedPoint[]): number[] {
  return range(1, photos.length).filter(index => photos[index].takenAt > photos[index - 1].takenAt);
}

/** The widest gap, with distance and time each weighed against the limit that ends a stop. */
export function suggestSplitIndex(photos: TimedPoint[]): number | undefined {
  return maxBy(getSplitIndexes(photos), index => {
    const [previousPhoto, photo] = [photos[index - 1], photos[index]];
    return (
      getDistanceMeters(previousPhoto, photo) / MAX_STOP_RADIUS_METERS +
      (photo.takenAt - previousPhoto.takenAt) / MAX_PHOTO_GAP_MS
    );
  });
}

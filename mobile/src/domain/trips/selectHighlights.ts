import { difference } from 'es-toolkit';

import { groupConsecutive } from '../groupConsecutive';
import { samplePhotos, selectPhoto } from './samplePhotos';
import type { Photo } from './tripSummary';

/**
 * At most `maxCount` of `photos`, which are in time order, evenly spread. One photo of each stop
 * comes first, so that a much-photographed stop cannot crowd out another.
 */
export function selectHighlights<Candidate extends Pick<Photo, 'stopId' | 'takenAt' | 'caption'>>(
  photos: Candidate[],
  maxCount: number,
): Candidate[] {
  const photosByStop = groupConsecutive(
    photos,
    (previous, next) => previous.stopId === next.stopId,
  );
  const onePerStop = photosByStop.map(selectPhoto);
  if (onePerStop.length >= maxCount) {
    return samplePhotos(onePerStop, maxCount);
  }
  const otherPhotos = samplePhotos(difference(photos, onePerStop), maxCount - onePerStop.length);
  return [...onePerStop, ...otherPhotos].sort((first, second) => first.takenAt - second.takenAt);
}

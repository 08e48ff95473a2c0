import { difference, groupBy } from 'es-toolkit';

import { samplePhotos } from './samplePhotos';
import type { Photo } from './tripSummary';

/**
 * At most `maxCount` photos, evenly spread and in order. One photo of each stop comes first, so
 * that a much-photographed stop cannot crowd out another.
 */
export function selectHighlights<Candidate extends Pick<Photo, 'stopId' | 'caption'>>(
  photos: Candidate[],
  maxCount: number,
): Candidate[] {
  const photosByStop = Object.values(groupBy(photos, photo => photo.stopId));
  const onePerStop = photosByStop.flatMap(stopPhotos => samplePhotos(stopPhotos, 1));
  const highlights = samplePhotos(onePerStop, maxCount);
  const otherPhotos = samplePhotos(difference(photos, highlights), maxCount - highlights.length);
  const selection = new Set([...highlights, ...otherPhotos]);
  return photos.filter(photo => selection.has(photo));
}

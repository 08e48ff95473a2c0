import { difference, groupBy, sortBy } from 'es-toolkit';

import { samplePhotos } from '../book/selectPhotos';
import type { PrintPhoto } from '../print/printPhoto';
import { MAX_SHARE_PHOTO_COUNT } from './tripShare';

/** One photo of each stop comes first, so that a much-photographed stop cannot crowd out another. */
export function preselectPhotos(photos: PrintPhoto[]): PrintPhoto[] {
  const photosByStop = Object.values(groupBy(photos, photo => photo.stopId));
  const onePerStop = photosByStop.flatMap(stopPhotos => samplePhotos(stopPhotos, 1));
  const highlights = samplePhotos(onePerStop, MAX_SHARE_PHOTO_COUNT);
  const otherPhotos = samplePhotos(
    difference(photos, highlights),
    MAX_SHARE_PHOTO_COUNT - highlights.length,
  );
  return sortBy([...highlights, ...otherPhotos], ['takenAt']);
}

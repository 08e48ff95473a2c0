import { groupConsecutive } from '../groupConsecutive';
import { isPortrait, type PrintPhoto } from '../print/printPhoto';
import { getMiddlePhoto, hasCaption } from '../trips/samplePhotos';

const MAX_BURST_INTERVAL_MS = 3000;

/** Keeps the captioned photos of each burst, or else its middle one. */
export function thinBursts(photos: PrintPhoto[]): PrintPhoto[] {
  const bursts = groupConsecutive(
    photos,
    (previous, next) =>
      next.takenAt - previous.takenAt <= MAX_BURST_INTERVAL_MS &&
      next.stopId === previous.stopId &&
      isPortrait(next) === isPortrait(previous),
  );
  return bursts.flatMap(burst =>
    burst.some(hasCaption) ? burst.filter(hasCaption) : getMiddlePhoto(burst),
  );
}

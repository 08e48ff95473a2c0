import { range } from 'es-toolkit';

import { isPortrait, type PrintPhoto } from '../print/printPhoto';

const MAX_BURST_INTERVAL_MS = 3000;

/** Splits `photos` wherever `belongTogether` is false for two neighbours. */
export function groupConsecutive(
  photos: PrintPhoto[],
  belongTogether: (previous: PrintPhoto, next: PrintPhoto) => boolean,
): PrintPhoto[][] {
  const groups: PrintPhoto[][] = [];
  photos.forEach((photo, index) => {
    if (index > 0 && belongTogether(photos[index - 1], photo)) {
      groups[groups.length - 1].push(photo);
    } else {
      groups.push([photo]);
    }
  });
  return groups;
}

export function groupByDay(photos: PrintPhoto[]): PrintPhoto[][] {
  return groupConsecutive(photos, (previous, next) => previous.date === next.date);
}

/** A caption shows that the traveller cares about a photo. */
function hasCaption(photo: { caption: string }): boolean {
  return photo.caption !== '';
}

function getMiddlePhoto<Candidate>(photos: Candidate[]): Candidate {
  return photos[Math.floor(photos.length / 2)];
}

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

/** At most `maxCount` photos, evenly spread and in order. */
export function samplePhotos<Candidate extends { caption: string }>(
  photos: Candidate[],
  maxCount: number,
): Candidate[] {
  const count = Math.min(maxCount, photos.length);
  const getBucketStart = (index: number): number => Math.floor((index * photos.length) / count);
  return range(count).map(index => {
    const bucket = photos.slice(getBucketStart(index), getBucketStart(index + 1));
    return bucket.find(hasCaption) ?? getMiddlePhoto(bucket);
  });
}

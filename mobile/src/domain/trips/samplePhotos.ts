import { range } from 'es-toolkit';

/** A caption shows that the traveller cares about a photo. */
export function hasCaption(photo: { caption: string }): boolean {
  return photo.caption !== '';
}

export function getMiddlePhoto<Candidate>(photos: Candidate[]): Candidate {
  return photos[Math.floor(photos.length / 2)];
}

/** The first photo with a caption, or else the middle one. */
export function selectPhoto<Candidate extends { caption: string }>(photos: Candidate[]): Candidate {
  return photos.find(hasCaption) ?? getMiddlePhoto(photos);
}

/** At most `maxCount` photos, evenly spread and in order. */
export function samplePhotos<Candidate extends { caption: string }>(
  photos: Candidate[],
  maxCount: number,
): Candidate[] {
  const count = Math.min(maxCount, photos.length);
  const getBucketStart = (index: number): number => Math.floor((index * photos.length) / count);
  return range(count).map(index =>
    selectPhoto(photos.slice(getBucketStart(index), getBucketStart(index + 1))),
  );
}

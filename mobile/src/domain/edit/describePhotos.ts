import { formatCount, formatLocalTime, formatNumber } from '../format';
import type { Photo } from '../trips/tripSummary';

/** "Photo at 16:20" */
export function formatPhotoLabel({ isVideo, takenAt, utcOffsetMinutes }: Photo): string {
  return `${isVideo ? 'Video' : 'Photo'} at ${formatLocalTime(takenAt, utcOffsetMinutes)}`;
}

/** "5 photos", "2 of 5 hidden" or "hidden" */
export function formatVisibility(photos: Pick<Photo, 'hidden'>[]): string {
  const hiddenCount = photos.filter(photo => photo.hidden).length;
  if (hiddenCount === 0) {
    return formatCount(photos.length, 'photo');
  }
  return hiddenCount === photos.length
    ? 'hidden'
    : `${formatNumber(hiddenCount)} of ${formatNumber(photos.length)} hidden`;
}

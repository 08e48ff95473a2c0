import { formatDate, formatLocalTime } from '../format';
import type { Size } from '../map/plane';
import type { CalendarDate } from '../time';
import { formatGroupHeading, getDayNumber } from '../trips/groupStopsByDay';
import type { Photo } from '../trips/tripSummary';

const MIN_SHARP_SIDE_PIXELS = 1000;

/** What drawing a photo needs. */
export type PhotoImage = Pick<Photo, 'id' | 'uri' | 'width' | 'height'>;

export interface PrintPhoto
  extends PhotoImage, Pick<Photo, 'caption' | 'takenAt' | 'utcOffsetMinutes' | 'stopId'> {
  date: CalendarDate;
  stopName: string;
  /** Null outside cities and in transit. */
  city: string | null;
  /** Null at sea and in transit. */
  countryCode: string | null;
}

/** Width over height. A photo library reports a size of 0 for a file that it has not measured. */
export function getAspectRatio({ width, height }: PrintPhoto): number {
  return width > 0 && height > 0 ? width / height : 1;
}

export function isPortrait(photo: PrintPhoto): boolean {
  return getAspectRatio(photo) < 1;
}

export function isLowResolution({ width, height }: Size): boolean {
  return width > 0 && Math.max(width, height) < MIN_SHARP_SIDE_PIXELS;
}

/** "Colosseum, 9 May, 18:35" */
export function describePhoto({ stopName, date, takenAt, utcOffsetMinutes }: PrintPhoto): string {
  return `${stopName}, ${formatDate(date, 'd MMM')}, ${formatLocalTime(takenAt, utcOffsetMinutes)}`;
}

/** "day 2 · sun 10 may · Rome", or "10 may – 12 may" for photos from several days. */
export function formatPhotosHeading(photos: PrintPhoto[], startDate: CalendarDate): string {
  const dates = photos.map(photo => photo.date).sort();
  const [date, lastDate] = [dates[0], dates[dates.length - 1]];
  if (date !== lastDate) {
    return `${formatDate(date, 'd MMM')} – ${formatDate(lastDate, 'd MMM')}`.toLowerCase();
  }
  const city = photos.every(photo => photo.city === photos[0].city) ? photos[0].city : null;
  return formatGroupHeading({ date, dayNumber: getDayNumber(startDate, date), city, stops: [] });
}

import { formatDate, formatLocalTime } from '../format';
import { type CalendarDate, toLocalDate } from '../time';
import { formatGroupHeading, getDayNumber } from '../trips/groupStopsByDay';
import type { Photo, TripDetail } from '../trips/tripSummary';

const MIN_SHARP_SIDE_PIXELS = 1000;

type PhotoField =
  'id' | 'uri' | 'width' | 'height' | 'caption' | 'takenAt' | 'utcOffsetMinutes' | 'stopId';

export interface PrintPhoto extends Pick<Photo, PhotoField> {
  date: CalendarDate;
  stopName: string;
  /** Null outside cities. */
  city: string | null;
  /** Null at sea and in transit. */
  countryCode: string | null;
}

/** A trip with the photos that can be printed: visible, and no videos. */
export interface PrintSource extends TripDetail {
  /** In time order, and only those that this phone holds. */
  photos: PrintPhoto[];
  /** Also has the photos that only another phone holds, which a synced book can refer to. */
  photosById: Map<string, PrintPhoto>;
}

export function createPrintSource(detail: TripDetail, visiblePhotos: Photo[]): PrintSource {
  const stopsById = new Map(detail.stops.map(stop => [stop.id, stop]));
  const photos = visiblePhotos.flatMap(photo => {
    const stop = stopsById.get(photo.stopId);
    if (!stop || photo.isVideo) {
      return [];
    }
    const { id, uri, width, height, caption, takenAt, utcOffsetMinutes, stopId } = photo;
    return {
      id,
      uri,
      width,
      height,
      caption,
      takenAt,
      utcOffsetMinutes,
      stopId,
      date: toLocalDate(takenAt, utcOffsetMinutes),
      stopName: stop.name,
      city: stop.isInCity ? stop.city : null,
      countryCode: stop.countryCode,
    };
  });
  return {
    ...detail,
    photos: photos.filter(photo => photo.uri !== null),
    photosById: new Map(photos.map(photo => [photo.id, photo])),
  };
}

/** The trip's cover, unless it cannot be printed. Undefined when no photo can. */
export function findCoverPhoto({ trip, photos }: PrintSource): PrintPhoto | undefined {
  return photos.find(photo => photo.id === trip.coverPhoto?.id) ?? photos.at(0);
}

/** Width over height. A photo library reports a size of 0 for a file that it has not measured. */
export function getAspectRatio({ width, height }: PrintPhoto): number {
  return width > 0 && height > 0 ? width / height : 1;
}

export function isPortrait(photo: PrintPhoto): boolean {
  return getAspectRatio(photo) < 1;
}

export function isLowResolution({ width, height }: PrintPhoto): boolean {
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

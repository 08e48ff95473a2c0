import { compact, groupBy, uniq } from 'es-toolkit';

import { formatDate } from '../format';
import type { PrintPhoto } from '../print/printPhoto';
import type { DistanceUnit } from '../settings';
import type { CalendarDate } from '../time';
import { formatTripTotals } from '../trips/formatTripTotals';
import { getDayNumber } from '../trips/groupStopsByDay';
import type { TripDetail } from '../trips/tripSummary';

export const MAX_SHARE_PHOTO_COUNT = 30;
export const SHARE_LIMIT_MESSAGE = `You can share up to ${MAX_SHARE_PHOTO_COUNT} photos at a time.`;
export const SHARE_SIGNATURE = 'Made with Wayprint';

export interface TripShare extends TripDetail {
  /** In time order. */
  photos: PrintPhoto[];
  distanceUnit: DistanceUnit;
}

function describeDay(date: CalendarDate, photos: PrintPhoto[], startDate: CalendarDate): string {
  const heading = `Day ${getDayNumber(startDate, date)} · ${formatDate(date, 'EEE d MMM')}`;
  const route = uniq(photos.map(photo => photo.stopName)).join(' → ');
  const captions = uniq(compact(photos.map(photo => photo.caption)));
  return [heading, route, ...captions.map(caption => `“${caption}”`)].join('\n');
}

/** Always ends with `storeUrl`. */
export function buildShareText(share: TripShare, storeUrl: string): string {
  const { trip, photos, distanceUnit } = share;
  const days = Object.entries(groupBy(photos, photo => photo.date));
  return [
    `${trip.title}\n${formatTripTotals(trip, distanceUnit)}`,
    ...days.map(([date, dayPhotos]) => describeDay(date, dayPhotos, trip.startDate)),
    `${SHARE_SIGNATURE}\n${storeUrl}`,
  ].join('\n\n');
}

import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import sortedIndexBy from 'es-toolkit/compat/sortedIndexBy';

import { isWithinDistance } from '../geo/distance';
import type { Geocoder } from '../places/geocoder';
import { getUtcOffsetMinutes } from '../places/utcOffset';
import type { Stop } from '../records';
import { type DateRange, getDeviceUtcOffsetMinutes, type TimeRange, type Timestamp } from '../time';
import { MAX_STOP_RADIUS_METERS } from './clusters';
import type { TimedPoint } from './outliers';

const MIN_UTC_OFFSET_MS = -12 * millisecondsInHour;
const MAX_UTC_OFFSET_MS = 14 * millisecondsInHour;

type TimedStop = Pick<Stop, 'arrivedAt' | 'leftAt' | 'utcOffsetMinutes'>;

/** The bounds of `dates` as a clock in UTC shows them. */
function toWallClockRange({ startDate, endDate }: DateRange): TimeRange {
  return { startTime: Date.parse(startDate), endTime: Date.parse(endDate) + millisecondsInDay - 1 };
}

function isInRange(
  wallClockRange: TimeRange,
  timestamp: Timestamp,
  utcOffsetMinutes: number,
): boolean {
  const wallClockTime = timestamp + utcOffsetMinutes * millisecondsInMinute;
  return wallClockTime >= wallClockRange.startTime && wallClockTime <= wallClockRange.endTime;
}

/** True for all but the first and last day or so, which spares most items a time zone lookup. */
function isInRangeEverywhere({ startTime, endTime }: TimeRange, timestamp: Timestamp): boolean {
  return timestamp + MIN_UTC_OFFSET_MS >= startTime && timestamp + MAX_UTC_OFFSET_MS <= endTime;
}

/** Every instant that lies within `dates` in some time zone. */
export function getScanRange(dates: DateRange): TimeRange {
  const { startTime, endTime } = toWallClockRange(dates);
  return {
    startTime: startTime - MAX_UTC_OFFSET_MS,
    endTime: endTime - MIN_UTC_OFFSET_MS,
  };
}

/** Returns a test of whether a photo lies within `dates` in the time zone where it was taken. */
export function createDateFilter(
  dates: DateRange,
  geocoder: Geocoder,
): (photo: TimedPoint) => boolean {
  const range = toWallClockRange(dates);
  let lastLookup: { point: TimedPoint; timeZone: string } | undefined;

  return photo => {
    if (isInRangeEverywhere(range, photo.takenAt)) {
      return true;
    }
    if (!lastLookup || !isWithinDistance(lastLookup.point, photo, MAX_STOP_RADIUS_METERS)) {
      lastLookup = { point: photo, timeZone: geocoder.geocode(photo).timeZone };
    }
    return isInRange(range, photo.takenAt, getUtcOffsetMinutes(lastLookup.timeZone, photo.takenAt));
  };
}

function getNearestUtcOffsetMinutes(stops: readonly TimedStop[], timestamp: Timestamp): number {
  if (stops.length === 0) {
    return getDeviceUtcOffsetMinutes(timestamp);
  }
  const nextIndex = sortedIndexBy<Pick<Stop, 'arrivedAt'>>(
    stops,
    { arrivedAt: timestamp },
    stop => stop.arrivedAt,
  );
  const previous = stops[Math.max(nextIndex - 1, 0)];
  const next = stops[Math.min(nextIndex, stops.length - 1)];
  const nearest = timestamp - previous.leftAt <= next.arrivedAt - timestamp ? previous : next;
  return nearest.utcOffsetMinutes;
}

/** An item without a location has no time zone, so it takes that of the nearest stop in time. */
export function countUntaggedInDates(
  captureTimes: readonly Timestamp[],
  dates: DateRange,
  stops: readonly TimedStop[],
): number {
  const range = toWallClockRange(dates);
  return captureTimes.filter(
    time =>
      isInRangeEverywhere(range, time) ||
      isInRange(range, time, getNearestUtcOffsetMinutes(stops, time)),
  ).length;
}

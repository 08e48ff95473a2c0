import { tzOffset } from '@date-fns/tz';
import { millisecondsInDay } from 'date-fns/constants';
import { memoize } from 'es-toolkit';

import { getDeviceUtcOffsetMinutes, type Timestamp } from '../time';

/** Falls back to the device's offset when the phone's zone database lacks `timeZone`. */
function lookUpOffsetMinutes(timeZone: string, timestamp: Timestamp): number {
  const offsetMinutes = tzOffset(timeZone, new Date(timestamp));
  return Math.round(
    Number.isNaN(offsetMinutes) ? getDeviceUtcOffsetMinutes(timestamp) : offsetMinutes,
  );
}

/** A lookup is a slow call into `Intl`, so it is repeated only on a day when the clocks change. */
const getMidnightLookup = memoize((timeZone: string) =>
  memoize((utcDay: number) => lookUpOffsetMinutes(timeZone, utcDay * millisecondsInDay)),
);

export function getUtcOffsetMinutes(timeZone: string, timestamp: Timestamp): number {
  const getMidnightOffset = getMidnightLookup(timeZone);
  const utcDay = Math.floor(timestamp / millisecondsInDay);
  const offsetMinutes = getMidnightOffset(utcDay);
  return offsetMinutes === getMidnightOffset(utcDay + 1)
    ? offsetMinutes
    : lookUpOffsetMinutes(timeZone, timestamp);
}

import { tzOffset } from '@date-fns/tz';

import { getDeviceUtcOffsetMinutes, type Timestamp } from '../time';

/** Falls back to the device's offset when the phone's zone database lacks `timeZone`. */
export function getUtcOffsetMinutes(timeZone: string, timestamp: Timestamp): number {
  const offsetMinutes = tzOffset(timeZone, new Date(timestamp));
  return Math.round(
    Number.isNaN(offsetMinutes) ? getDeviceUtcOffsetMinutes(timestamp) : offsetMinutes,
  );
}

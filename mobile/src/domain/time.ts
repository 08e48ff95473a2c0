import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

/** Milliseconds since the Unix epoch. */
export type Timestamp = number;

/** A day without a time zone, as `YYYY-MM-DD`. String order is chronological. */
export type CalendarDate = string;

/** Both dates are inclusive. */
export interface DateRange {
  startDate: CalendarDate;
  endDate: CalendarDate;
}

/** Both bounds are inclusive. */
export interface TimeRange {
  startTime: Timestamp;
  endTime: Timestamp;
}

export function toLocalDate(timestamp: Timestamp, utcOffsetMinutes: number): CalendarDate {
  return new Date(timestamp + utcOffsetMinutes * millisecondsInMinute).toISOString().slice(0, 10);
}

export function getDeviceUtcOffsetMinutes(timestamp: Timestamp): number {
  return -new Date(timestamp).getTimezoneOffset();
}

export function toDeviceDate(timestamp: Timestamp): CalendarDate {
  return toLocalDate(timestamp, getDeviceUtcOffsetMinutes(timestamp));
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return toLocalDate(Date.parse(date) + dayCount * millisecondsInDay, 0);
}

/** Counts both the first and the last day. */
export function countDays({ startDate, endDate }: DateRange): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / millisecondsInDay + 1;
}

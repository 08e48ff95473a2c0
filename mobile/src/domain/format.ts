import { millisecondsInMinute } from 'date-fns/constants';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { once } from 'es-toolkit';

import type { DistanceUnit } from './settings';
import type { CalendarDate, DateRange, Timestamp } from './time';

const METERS_PER_UNIT: Record<DistanceUnit, number> = { km: 1000, mi: 1609.344 };

// On Hermes, `toLocaleString` creates a platform formatter on every call.
const getNumberFormat = once(() => new Intl.NumberFormat('en-US'));

/** "2,410" */
export function formatNumber(value: number): string {
  return getNumberFormat().format(value);
}

export function pluralize(count: number, singular: string, plural = `${singular}s`): string {
  return count === 1 ? singular : plural;
}

/** "1 photo", "1,200 photos" */
export function formatCount(count: number, singular: string, plural?: string): string {
  return `${formatNumber(count)} ${pluralize(count, singular, plural)}`;
}

/** Rounds to a tenth below 10, and to a whole number from there. */
export function convertDistance(meters: number, unit: DistanceUnit): number {
  const distance = meters / METERS_PER_UNIT[unit];
  return Number(distance.toFixed(distance < 10 ? 1 : 0));
}

/** "550 km" */
export function formatDistance(meters: number, unit: DistanceUnit): string {
  return `${formatNumber(convertDistance(meters, unit))} ${unit}`;
}

/** "9 May 2026", unless `pattern` is another date-fns pattern. */
export function formatDate(date: CalendarDate, pattern = 'd MMM yyyy'): string {
  return format(parseISO(date), pattern);
}

/** "9–16 May 2026". A month or year that both dates share appears once. */
export function formatDateRange({ startDate, endDate }: DateRange): string {
  const end = formatDate(endDate);
  if (startDate === endDate) {
    return end;
  }
  if (formatDate(startDate, 'MMM yyyy') === formatDate(endDate, 'MMM yyyy')) {
    return `${formatDate(startDate, 'd')}–${end}`;
  }
  if (formatDate(startDate, 'yyyy') === formatDate(endDate, 'yyyy')) {
    return `${formatDate(startDate, 'd MMM')} – ${end}`;
  }
  return `${formatDate(startDate)} – ${end}`;
}

/** "16:20" */
export function formatLocalTime(timestamp: Timestamp, utcOffsetMinutes: number): string {
  return new Date(timestamp + utcOffsetMinutes * millisecondsInMinute).toISOString().slice(11, 16);
}

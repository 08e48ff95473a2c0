import { formatCount, formatDateRange, formatDistance } from '../format';
import type { DistanceUnit } from '../settings';
import type { TripSummary } from './tripSummary';

/** "9–16 May 2026 · 12 stops · 550 km". A single stop has no distance. */
export function formatTripTotals(trip: TripSummary, distanceUnit: DistanceUnit): string {
  const totals = `${formatDateRange(trip)} · ${formatCount(trip.stopCount, 'stop')}`;
  return trip.stopCount > 1
    ? `${totals} · ${formatDistance(trip.distanceMeters, distanceUnit)}`
    : totals;
}

import { formatCount, formatDate } from '../format';
import { getBounds } from '../map/camera';
import { projectCoordinates } from '../map/mercator';
import type { Rect } from '../map/plane';
import type { TripSummary } from '../trips/tripSummary';

export interface WorldTrip extends Pick<
  TripSummary,
  'id' | 'title' | 'startDate' | 'photoCount' | 'stopCount'
> {
  coverUri: string | null;
  /** In world coordinates. Null for a trip without stops. */
  bounds: Rect | null;
}

export interface WorldOverview {
  /** Newest first. */
  trips: WorldTrip[];
  countryCodes: string[];
  cityCount: number;
  dayCount: number;
}

export function toWorldTrip(trip: TripSummary): WorldTrip {
  const { id, title, startDate, photoCount, stopCount, coverPhoto, outline } = trip;
  const bounds = outline.length > 0 ? getBounds(outline.map(projectCoordinates)) : null;
  return { id, title, startDate, photoCount, stopCount, coverUri: coverPhoto?.uri ?? null, bounds };
}

/** ["Sep 2026", "31 photos"] */
export function listTripFacts(trip: WorldTrip): string[] {
  return [formatDate(trip.startDate, 'MMM yyyy'), formatCount(trip.photoCount, 'photo')];
}

import { compact, uniq } from 'es-toolkit';

import type { Coordinates } from '../geo/coordinates';
import type { PlaceData } from '../places/placeData';
import { MAX_TRIP_DAY_COUNT } from '../records';
import {
  addCalendarDays,
  type DateRange,
  type TimeRange,
  type Timestamp,
  toLocalDate,
} from '../time';
import { describeStop, type StopDescription } from '../trips/describeStop';
import { suggestTripTitle } from '../trips/suggestTripTitle';
import { findOverflownStops } from '../trips/transit';
import { countPhotos, type StayPoint } from './stayPoints';

/** Its times are those of the first and the last photo, and its dates are local to them. */
export interface TripSuggestion extends DateRange, TimeRange {
  title: string;
  photoCount: number;
  /** In the order of first visit. */
  countryCodes: string[];
  /** The capture time of a photo from the most photographed place. */
  coverTakenAt: Timestamp;
  route: Coordinates[];
}

interface NamedStayPoint extends StayPoint, StopDescription, DateRange {
  arrivedAt: Timestamp;
  leftAt: Timestamp;
}

interface RunContext {
  homeCountryCode: string | null;
  /** The stay points next to the run, which give the speed of its first and last leg. */
  previous?: NamedStayPoint;
  next?: NamedStayPoint;
}

/** A scan reruns the detection on mostly the same stay points, and geocoding is its main cost. */
const namedStayPoints = new WeakMap<StayPoint, NamedStayPoint>();

export function nameStayPoint(stayPoint: StayPoint, placeData: PlaceData): NamedStayPoint {
  let namedStayPoint = namedStayPoints.get(stayPoint);
  if (!namedStayPoint) {
    const { lat, lon, startTime: arrivedAt, endTime: leftAt } = stayPoint;
    const description = describeStop(
      { lat, lon, arrivedAt, inTransit: false, photos: [] },
      placeData,
    );
    const startDate = toLocalDate(arrivedAt, description.utcOffsetMinutes);
    const endDate = toLocalDate(leftAt, description.utcOffsetMinutes);
    namedStayPoint = { ...stayPoint, ...description, arrivedAt, leftAt, startDate, endDate };
    namedStayPoints.set(stayPoint, namedStayPoint);
  }
  return namedStayPoint;
}

function findTransitStayPoints(
  run: readonly NamedStayPoint[],
  { previous, next }: RunContext,
): Set<NamedStayPoint> {
  return new Set([
    ...run.filter(({ isAirborne }) => isAirborne),
    ...findOverflownStops(compact([previous, ...run, next])),
  ]);
}

function createSuggestion(
  stayPoints: NamedStayPoint[],
  dates: DateRange,
  transitStayPoints: ReadonlySet<NamedStayPoint>,
  homeCountryCode: string | null,
): TripSuggestion {
  const landStayPoints = stayPoints.filter(stayPoint => !transitStayPoints.has(stayPoint));
  const titleStops = landStayPoints.map(
    ({ name, placeId, city, isInCity, countryCode, photoCount }) => ({
      name,
      placeId,
      city,
      isInCity,
      countryCode,
      inTransit: false,
      photos: { length: photoCount },
    }),
  );
  const coverStayPoint = stayPoints.reduce((best, next) =>
    next.photoCount > best.photoCount ? next : best,
  );
  return {
    ...dates,
    title: suggestTripTitle(titleStops, homeCountryCode),
    startTime: stayPoints[0].startTime,
    endTime: stayPoints[stayPoints.length - 1].endTime,
    photoCount: countPhotos(stayPoints),
    countryCodes: uniq(compact(landStayPoints.map(({ countryCode }) => countryCode))),
    coverTakenAt: coverStayPoint.startTime,
    route: stayPoints.map(({ lat, lon }) => ({ lat, lon })),
  };
}

/** One suggestion for `run`, or several when it exceeds the longest trip that can be saved. */
export function describeTrips(
  run: readonly NamedStayPoint[],
  context: RunContext,
): TripSuggestion[] {
  const transitStayPoints = findTransitStayPoints(run, context);
  const suggestions: TripSuggestion[] = [];
  let remainingStayPoints = run;
  while (remainingStayPoints.length > 0) {
    // Local dates can run backward across the date line, so the bounds come from sorting.
    const [startDate] = remainingStayPoints.map(stayPoint => stayPoint.startDate).sort();
    const maxEndDate = addCalendarDays(startDate, MAX_TRIP_DAY_COUNT - 1);
    const stayPoints = remainingStayPoints.filter(stayPoint => stayPoint.startDate <= maxEndDate);
    const [lastDate] = stayPoints
      .map(stayPoint => stayPoint.endDate)
      .sort()
      .reverse();
    const endDate = lastDate < maxEndDate ? lastDate : maxEndDate;
    suggestions.push(
      createSuggestion(
        stayPoints,
        { startDate, endDate },
        transitStayPoints,
        context.homeCountryCode,
      ),
    );
    remainingStayPoints = remainingStayPoints.filter(stayPoint => stayPoint.startDate > maxEndDate);
  }
  return suggestions;
}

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
import { countPhotos, type Sighting } from './sightings';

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

interface NamedSighting extends Sighting, StopDescription, DateRange {
  arrivedAt: Timestamp;
  leftAt: Timestamp;
}

interface RunContext {
  homeCountryCode: string | null;
  /** The sightings next to the run, which give the speed of its first and last leg. */
  previous?: NamedSighting;
  next?: NamedSighting;
}

/** A scan reruns the detection on mostly the same sightings, and geocoding is its main cost. */
const namedSightings = new WeakMap<Sighting, NamedSighting>();

export function nameSighting(sighting: Sighting, placeData: PlaceData): NamedSighting {
  let namedSighting = namedSightings.get(sighting);
  if (!namedSighting) {
    const { lat, lon, startTime: arrivedAt, endTime: leftAt } = sighting;
    const description = describeStop(
      { lat, lon, arrivedAt, inTransit: false, photos: [] },
      placeData,
    );
    const startDate = toLocalDate(arrivedAt, description.utcOffsetMinutes);
    const endDate = toLocalDate(leftAt, description.utcOffsetMinutes);
    namedSighting = { ...sighting, ...description, arrivedAt, leftAt, startDate, endDate };
    namedSightings.set(sighting, namedSighting);
  }
  return namedSighting;
}

function findTransitSightings(
  run: readonly NamedSighting[],
  { previous, next }: RunContext,
): Set<NamedSighting> {
  return new Set([
    ...run.filter(({ isAirborne }) => isAirborne),
    ...findOverflownStops(compact([previous, ...run, next])),
  ]);
}

function createSuggestion(
  sightings: NamedSighting[],
  dates: DateRange,
  transitSightings: ReadonlySet<NamedSighting>,
  homeCountryCode: string | null,
): TripSuggestion {
  const landSightings = sightings.filter(sighting => !transitSightings.has(sighting));
  const titleStops = landSightings.map(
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
  const coverSighting = sightings.reduce((best, next) =>
    next.photoCount > best.photoCount ? next : best,
  );
  return {
    ...dates,
    title: suggestTripTitle(titleStops, homeCountryCode),
    startTime: sightings[0].startTime,
    endTime: sightings[sightings.length - 1].endTime,
    photoCount: countPhotos(sightings),
    countryCodes: uniq(compact(landSightings.map(({ countryCode }) => countryCode))),
    coverTakenAt: coverSighting.startTime,
    route: sightings.map(({ lat, lon }) => ({ lat, lon })),
  };
}

/** One suggestion for `run`, or several when it exceeds the longest trip that can be saved. */
export function describeTrips(
  run: readonly NamedSighting[],
  context: RunContext,
): TripSuggestion[] {
  const transitSightings = findTransitSightings(run, context);
  const suggestions: TripSuggestion[] = [];
  let remainingSightings = run;
  while (remainingSightings.length > 0) {
    // Local dates can run backward across the date line, so the bounds come from sorting.
    const [startDate] = remainingSightings.map(sighting => sighting.startDate).sort();
    const maxEndDate = addCalendarDays(startDate, MAX_TRIP_DAY_COUNT - 1);
    const sightings = remainingSightings.filter(sighting => sighting.startDate <= maxEndDate);
    const [lastDate] = sightings
      .map(sighting => sighting.endDate)
      .sort()
      .reverse();
    const endDate = lastDate < maxEndDate ? lastDate : maxEndDate;
    suggestions.push(
      createSuggestion(
        sightings,
        { startDate, endDate },
        transitSightings,
        context.homeCountryCode,
      ),
    );
    remainingSightings = remainingSightings.filter(sighting => sighting.startDate > maxEndDate);
  }
  return suggestions;
}

import { compact, maxBy, minBy, range, uniq } from 'es-toolkit';

import type { Geocoder } from '../places/geocoder';
import { getUtcOffsetMinutes } from '../places/utcOffset';
import { MAX_TRIP_DAY_COUNT } from '../records';
import { addCalendarDays, countDays, type DateRange, toLocalDate } from '../time';
import type { StayPoint } from './stayPoints';

/** The first and the last date of a journey, each local to the place. */
export function getJourneyDates(stayPoints: StayPoint[], geocoder: Geocoder): DateRange {
  // Dates can run backward across the date line, so the first photo need not have the first date.
  const outerStayPoints = compact([
    stayPoints.at(0),
    stayPoints.at(-1),
    minBy(stayPoints, ({ day }) => day),
    maxBy(stayPoints, ({ day }) => day),
  ]);
  const dates = uniq(outerStayPoints)
    .flatMap(stayPoint => {
      const { timeZone } = geocoder.geocode(stayPoint);
      return [stayPoint.startTime, stayPoint.endTime].map(time =>
        toLocalDate(time, getUtcOffsetMinutes(timeZone, time)),
      );
    })
    .sort();
  return { startDate: dates[0], endDate: dates[dates.length - 1] };
}

/** `dates` alone, or its parts when it exceeds the longest trip that can be saved. */
export function splitIntoTripDates(dates: DateRange): DateRange[] {
  const dayCount = countDays(dates);
  return range(0, dayCount, MAX_TRIP_DAY_COUNT).map(dayIndex => ({
    startDate: addCalendarDays(dates.startDate, dayIndex),
    endDate: addCalendarDays(
      dates.startDate,
      Math.min(dayIndex + MAX_TRIP_DAY_COUNT, dayCount) - 1,
    ),
  }));
}

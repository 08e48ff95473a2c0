import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { range } from 'es-toolkit';

import type { Coordinates } from '../../mobile/src/domain/geo/coordinates';
import type { TimedPoint } from '../../mobile/src/domain/trips/outliers';
import { listCitiesAround } from './cities';
import { createRandom, type Random } from './random';

export const LONG_TRIP_DATES = { startDate: '2013-01-01', endDate: '2013-12-31' };

const HOME = { lat: 52.09, lon: 5.12 };
const PHOTOS_PER_STOP = 10;
const LONG_TRIP_DAY_COUNT = 365;

/** The photos are five minutes apart, from 09:00 solar time. */
function generateDay(
  random: Random,
  day: number,
  city: Coordinates,
  photoCount: number,
): TimedPoint[] {
  const solarMidnight =
    Date.parse(LONG_TRIP_DATES.startDate) + (day - city.lon / 360) * millisecondsInDay;
  const stops = range(Math.ceil(photoCount / PHOTOS_PER_STOP)).map(() =>
    random.drawPoint(city, 0, 8000),
  );
  return range(photoCount).map(index => ({
    takenAt: Math.round(solarMidnight + (9 * 60 + 5 * index) * millisecondsInMinute),
    ...stops[Math.floor(index / PHOTOS_PER_STOP)],
  }));
}

/** Five-day trips of 500 photos each, with 15 days at home before each, after the long trip. */
export function generateTripLibrary(tripCount: number): TimedPoint[] {
  const random = createRandom(tripCount);
  const destinations = listCitiesAround(HOME, 300);
  return range(tripCount).flatMap(tripIndex => {
    const city = random.drawItem(destinations);
    const firstDay = LONG_TRIP_DAY_COUNT + tripIndex * 22;
    return [
      ...range(firstDay, firstDay + 15).flatMap(day => generateDay(random, day, HOME, 1)),
      ...range(firstDay + 16, firstDay + 21).flatMap(day => generateDay(random, day, city, 100)),
    ];
  });
}

/** One trip of 365 days that moves to another city every day. */
export function generateLongTrip(photoCount: number): TimedPoint[] {
  const random = createRandom(photoCount);
  const cities = listCitiesAround(HOME, 0, 1500);
  const countPhotosBefore = (day: number): number =>
    Math.round((photoCount * day) / LONG_TRIP_DAY_COUNT);
  return range(LONG_TRIP_DAY_COUNT).flatMap(day =>
    generateDay(
      random,
      day,
      random.drawItem(cities),
      countPhotosBefore(day + 1) - countPhotosBefore(day),
    ),
  );
}

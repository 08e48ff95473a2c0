import { millisecondsInMinute } from 'date-fns/constants';

import type { PrintPhoto } from '../../mobile/src/domain/print/printPhoto';
import { groupByDay, type PrintSource } from '../../mobile/src/domain/print/printSource';
import type { BookPage, PageLayout } from '../../mobile/src/domain/records';
import type { RouteStop, TripSummary } from '../../mobile/src/domain/trips/tripSummary';
import { COLOSSEUM, EIFFEL_TOWER, PARIS_AND_ROME_DATES } from './testAssets';

const START_TIME = Date.parse('2026-05-10T08:00:00Z');

export const LANDSCAPE = { width: 4500, height: 3000 };
export const PORTRAIT = { width: 3000, height: 4000 };
export const PANORAMA = { width: 9000, height: 2500 };

const TRIP: TripSummary = {
  ...PARIS_AND_ROME_DATES,
  id: 'trip',
  title: 'Paris and Rome',
  coverPhotoId: null,
  coverPhoto: null,
  createdAt: START_TIME,
  photoCount: 0,
  stopCount: 2,
  distanceMeters: 1_109_000,
  countryCodes: ['FR', 'IT'],
  outline: [],
};

const PARIS_STOP: RouteStop = {
  ...EIFFEL_TOWER,
  id: 'paris',
  tripId: TRIP.id,
  arrivedAt: START_TIME,
  leftAt: START_TIME,
  placeId: null,
  name: 'Eiffel Tower',
  isNameCustom: false,
  city: 'Paris',
  isInCity: true,
  countryCode: 'FR',
  utcOffsetMinutes: 120,
  inTransit: false,
  number: 1,
  photoCount: 0,
  previewPhotos: [],
};

const ROME_STOP: RouteStop = {
  ...PARIS_STOP,
  ...COLOSSEUM,
  id: 'rome',
  name: 'Colosseum',
  city: 'Rome',
  countryCode: 'IT',
  number: 2,
};

/**
 * A trip from Paris to Rome with one photo for each override. By default the photos are landscapes
 * of the Eiffel Tower, a minute apart from 10:00 on 10 May, with the ids `0`, `1` and so on.
 */
export function createTestSource(overrides: Partial<PrintPhoto>[]): PrintSource {
  const photos = overrides.map((override, index) => ({
    ...LANDSCAPE,
    id: String(index),
    uri: `asset://${index}`,
    caption: '',
    takenAt: START_TIME + index * millisecondsInMinute,
    utcOffsetMinutes: PARIS_STOP.utcOffsetMinutes,
    date: TRIP.startDate,
    stopId: PARIS_STOP.id,
    stopName: PARIS_STOP.name,
    city: PARIS_STOP.city,
    countryCode: PARIS_STOP.countryCode,
    ...override,
  }));
  const photosById = new Map(photos.map(photo => [photo.id, photo]));
  const days = groupByDay(photos).map(day => ({ heading: day[0].date, photos: day }));
  return { trip: TRIP, stops: [PARIS_STOP, ROME_STOP], photos, days, photosById };
}

export function createTestPage(layout: PageLayout, photoIds: string[], caption = ''): BookPage {
  return { layout, photoIds, caption, style: 'normal' };
}

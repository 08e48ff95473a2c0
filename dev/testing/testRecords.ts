import type { Photo, StopWithPhotos } from '../../mobile/src/domain/trips/tripSummary';
import { COLOSSEUM } from './testAssets';

const ARRIVAL_TIME = Date.parse('2026-05-10T08:00:00Z');

export function createTestPhoto(overrides: Partial<Photo> = {}): Photo {
  return {
    ...COLOSSEUM,
    id: 'photo',
    tripId: 'trip',
    stopId: 'stop',
    assetId: 'asset',
    uri: 'asset://asset',
    takenAt: ARRIVAL_TIME,
    utcOffsetMinutes: 120,
    width: 4000,
    height: 3000,
    isVideo: false,
    hidden: false,
    isMissing: false,
    caption: '',
    ...overrides,
  };
}

export function createTestStop(overrides: Partial<StopWithPhotos> = {}): StopWithPhotos {
  return {
    ...COLOSSEUM,
    id: 'stop',
    tripId: 'trip',
    arrivedAt: ARRIVAL_TIME,
    leftAt: ARRIVAL_TIME,
    utcOffsetMinutes: 120,
    placeId: null,
    name: 'Colosseum',
    isNameCustom: false,
    city: 'Rome',
    isInCity: true,
    countryCode: 'IT',
    inTransit: false,
    photos: [createTestPhoto()],
    ...overrides,
  };
}

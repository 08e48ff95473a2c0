import { getCountryName } from '../places/countries';
import type { Landmark, LandmarkIndex } from '../places/landmarkIndex';
import type { Award } from '../records';

export function createCityKey(countryCode: string, city: string): string {
  return `${countryCode}:${city}`;
}

export function parseCityKey(key: string): { countryCode: string; city: string } {
  const separatorIndex = key.indexOf(':');
  return { countryCode: key.slice(0, separatorIndex), city: key.slice(separatorIndex + 1) };
}

/** A memorial of an atrocity names a stop, and is no achievement. */
export function hasMedal(landmark: Landmark): boolean {
  return landmark.kind !== 'memorial';
}

export function getAwardName(
  { kind, key }: Pick<Award, 'kind' | 'key'>,
  landmarks: LandmarkIndex,
): string {
  switch (kind) {
    case 'country':
      return getCountryName(key);
    case 'city':
      return parseCityKey(key).city;
    case 'landmark':
      return landmarks.findByTitle(key)?.name ?? key;
  }
}

import { minBy } from 'es-toolkit';

import type { Coordinates } from '../geo/coordinates';
import { createTownIndex } from './townIndex';

export interface Place {
  /** ISO 3166-1 alpha-2, at territory level. Null on the open sea. */
  countryCode: string | null;
  city: string | null;
  /** False when `city` is only the nearest town. */
  isInCity: boolean;
  district: string | null;
  /** An IANA name. */
  timeZone: string;
}

export interface Geocoder {
  geocode(point: Coordinates): Place;
}

export async function loadGeocoder(): Promise<Geocoder> {
  const index = createTownIndex((await import('../../generated/towns.json')).default);
  const { iso1A2Code } = await import('@rapideditor/country-coder');
  const lookUpTimeZone = (await import('@photostructure/tz-lookup')).default;
  return {
    geocode(point) {
      const countryCode = iso1A2Code([point.lon, point.lat], { level: 'territory' });
      const towns = index
        .findNear(point, 30_000)
        .filter(({ town }) => town.countryCode === countryCode);
      const city = minBy(
        towns.filter(({ town }) => !town.isDistrict),
        ({ town, distanceMeters }) =>
          (distanceMeters + 1000) / Math.max(500, town.population) ** 0.35,
      );
      const district = minBy(
        towns.filter(({ town, distanceMeters }) => town.isDistrict && distanceMeters <= 1500),
        ({ distanceMeters }) => distanceMeters,
      );
      return {
        countryCode,
        city: city?.town.name ?? null,
        isInCity:
          !!city && city.distanceMeters <= Math.max(3000, 20 * Math.sqrt(city.town.population)),
        district: district?.town.name ?? null,
        timeZone: city?.town.timeZone ?? lookUpTimeZone(point.lat, point.lon),
      };
    },
  };
}

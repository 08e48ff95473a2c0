import lookUpTimeZone from '@photostructure/tz-lookup';

import { createBorderIndex, type PackedBorders } from './borderIndex';
import { findCity } from './findCity';
import { findCountryCode } from './findCountryCode';
import type { Geocoder } from './geocoder';
import { isOnOpenSea, type LandMask } from './landMask';
import type { TownIndex } from './townIndex';

/** Countries with atolls that are too small for the land mask. */
const ATOLL_COUNTRY_CODES = new Set(['CK', 'FM', 'KI', 'MH', 'MV', 'PF', 'SC', 'TV']);

export interface Territories {
  borders: PackedBorders;
  landMask: LandMask;
}

export function createGeocoder(towns: TownIndex, territories: Territories): Geocoder {
  const borders = createBorderIndex(territories.borders);
  return {
    geocode(point) {
      const countryCode = findCountryCode(point, borders, towns);
      const match = countryCode && findCity(point, countryCode, towns);
      if (match) {
        const { city, isInCity, district } = match;
        return { countryCode, city: city.name, isInCity, district, timeZone: city.timeZone };
      }
      // The country polygons divide whole seas between their coasts.
      const isAtSea =
        !ATOLL_COUNTRY_CODES.has(countryCode ?? '') && isOnOpenSea(point, territories.landMask);
      return {
        countryCode: isAtSea ? null : countryCode,
        city: null,
        isInCity: false,
        district: null,
        timeZone: lookUpTimeZone(point.lat, point.lon),
      };
    },
  };
}

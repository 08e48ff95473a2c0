import lookUpTimeZone from '@photostructure/tz-lookup';

import { findCity } from './findCity';
import { findCountryCode } from './findCountryCode';
import type { Geocoder } from './geocoder';
import { isOnOpenSea, type LandMask } from './landMask';
import { createTownIndex, type PackedTowns } from './townIndex';

export function createGeocoder(packedTowns: PackedTowns, landMask: LandMask): Geocoder {
  const towns = createTownIndex(packedTowns);
  return {
    geocode(point) {
      const countryCode = findCountryCode(point, towns);
      const match = countryCode && findCity(point, countryCode, towns);
      if (match) {
        const { city, isInCity, district } = match;
        return { countryCode, city: city.name, isInCity, district, timeZone: city.timeZone };
      }
      return {
        // The country polygons divide whole seas between their coasts.
        countryCode: isOnOpenSea(point, landMask) ? null : countryCode,
        city: null,
        isInCity: false,
        district: null,
        timeZone: lookUpTimeZone(point.lat, point.lon),
      };
    },
  };
}

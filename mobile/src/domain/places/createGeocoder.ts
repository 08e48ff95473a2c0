import lookUpTimeZone from '@photostructure/tz-lookup';

import type { Coordinates } from '../geo/coordinates';
import type { BorderIndex } from './borderIndex';
import { findCity } from './findCity';
import { findCountryCode } from './findCountryCode';
import type { Geocoder, Place } from './geocoder';
import type { TownIndex } from './townIndex';

export function createGeocoder(towns: TownIndex, borders: BorderIndex): Geocoder {
  function geocode(point: Coordinates): Place {
    const countryCode = findCountryCode(point, borders, towns);
    const match = countryCode && findCity(point, countryCode, towns);
    if (!match) {
      const timeZone = lookUpTimeZone(point.lat, point.lon);
      return { countryCode, city: null, isInCity: false, district: null, timeZone };
    }
    const { city, isInCity, district } = match;
    return { countryCode, city: city.name, isInCity, district, timeZone: city.timeZone };
  }

  return { geocode, findCountryCode: point => findCountryCode(point, borders, towns) };
}

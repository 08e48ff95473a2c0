import type { Coordinates } from '../geo/coordinates';
import { getCountryName } from '../places/countries';
import type { Place } from '../places/geocoder';
import type { PlaceData } from '../places/placeData';
import { createPlaceId } from '../places/placeId';
import { getUtcOffsetMinutes } from '../places/utcOffset';
import type { Stop } from '../records';
import { findStopLandmark } from './stopLandmark';

/** The first stop in a region takes milliseconds, because it unpacks the towns around it. */
export const NAMING_BATCH_SIZE = 3;
const IN_TRANSIT_NAME = 'On the way';
const OPEN_SEA_NAME = 'At sea';

export interface UnnamedStop extends Pick<Stop, 'lat' | 'lon' | 'arrivedAt' | 'inTransit'> {
  photos: readonly Coordinates[];
}

export type StopDescription = Pick<
  Stop,
  'placeId' | 'name' | 'city' | 'isInCity' | 'countryCode' | 'utcOffsetMinutes'
>;

function getPlaceName({ district, city, isInCity, countryCode }: Place): string {
  if (district) {
    return district;
  }
  if (city) {
    return isInCity ? city : `Near ${city}`;
  }
  return countryCode ? getCountryName(countryCode) : OPEN_SEA_NAME;
}

/** The fields of a stop that follow from its position. The caller keeps a custom name. */
export function describeStop(stop: UnnamedStop, placeData: PlaceData): StopDescription {
  const place = placeData.geocoder.geocode(stop);
  const utcOffsetMinutes = getUtcOffsetMinutes(place.timeZone, stop.arrivedAt);
  if (stop.inTransit) {
    return {
      placeId: null,
      name: IN_TRANSIT_NAME,
      city: null,
      isInCity: false,
      countryCode: null,
      utcOffsetMinutes,
    };
  }
  const landmark = findStopLandmark(stop, placeData.landmarks);
  return {
    placeId: createPlaceId(landmark ?? stop),
    name: landmark?.name ?? getPlaceName(place),
    city: place.city,
    isInCity: place.isInCity,
    countryCode: place.countryCode,
    utcOffsetMinutes,
  };
}

import type { Coordinates } from '../geo/coordinates';
import { createGeocoder } from './createGeocoder';
import { loadTownIndex } from './towns';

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

let geocoder: Geocoder | undefined;

/** Loads the towns and the country polygons on first use, which keeps them out of app start. */
export async function loadGeocoder(): Promise<Geocoder> {
  const [towns, territories] = await Promise.all([
    loadTownIndex(),
    import('../../generated/territories.json'),
  ]);
  geocoder ??= createGeocoder(towns, territories.default);
  return geocoder;
}

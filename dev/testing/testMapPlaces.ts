import type { Coordinates } from '../../mobile/src/domain/geo/coordinates';
import type { MapStop } from '../../mobile/src/domain/map/mapStop';

interface TestPlace extends Coordinates {
  name: string;
  city?: string;
}

export const COLOSSEUM = { name: 'Colosseum', city: 'Rome', lat: 41.8902, lon: 12.4922 };
export const PANTHEON = { name: 'Pantheon', city: 'Rome', lat: 41.8986, lon: 12.4769 };
export const FLORENCE = { name: 'Florence', lat: 43.7696, lon: 11.2558 };
export const VENICE = { name: 'Venice', lat: 45.4408, lon: 12.3155 };
export const LONDON = { name: 'London', lat: 51.5072, lon: -0.1276 };
export const TOKYO = { name: 'Tokyo', lat: 35.6762, lon: 139.6503 };
export const LOS_ANGELES = { name: 'Los Angeles', lat: 34.0522, lon: -118.2437 };
/** Suva and Lakeba are 290 km apart, on either side of the antimeridian. */
export const SUVA = { name: 'Suva', lat: -18.1416, lon: 178.4419 };
export const LAKEBA = { name: 'Lakeba', lat: -18.2, lon: -178.8 };

export function createRouteStops(...places: TestPlace[]): MapStop[] {
  return places.map((place, index) => ({
    ...place,
    id: `stop-${index + 1}`,
    number: index + 1,
    city: place.city ?? place.name,
    isInCity: true,
    photoUri: null,
  }));
}

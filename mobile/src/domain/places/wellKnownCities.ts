import cities from '../../generated/wellKnownCities.json';
import type { Coordinates } from '../geo/coordinates';

export interface WellKnownCity extends Coordinates {
  /** The name that geocoding gives at these coordinates. */
  name: string;
  countryCode: string;
}

/** The cities shown as locked medals, sorted by name. Any other city earns a medal too. */
export const WELL_KNOWN_CITIES: readonly WellKnownCity[] = cities;

import countries from '../../generated/countries.json';
import type { Coordinates } from '../geo/coordinates';

/** The coordinates are those of a town near the middle of the country. */
export interface Country extends Coordinates {
  /** ISO 3166-1 alpha-2, or XK for Kosovo. */
  code: string;
  name: string;
}

/** Every country and territory, sorted by name. */
export const COUNTRIES: readonly Country[] = countries;

const namesByCode = new Map(COUNTRIES.map(({ code, name }) => [code, name]));

/** Returns `code` itself when it is unknown, as in a record from a later version of the app. */
export function getCountryName(code: string): string {
  return namesByCode.get(code) ?? code;
}

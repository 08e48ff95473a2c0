import { borders, type RegionFeature } from '@rapideditor/country-coder';
import { groupBy, medianBy, minBy, round } from 'es-toolkit';

import type { Coordinates } from '../../src/domain/geo/coordinates';
import { getDistanceMeters } from '../../src/domain/geo/distance';
import type { Country } from '../../src/domain/places/countries';
import type { Town } from '../../src/domain/places/townIndex';

/** Where the formal name is not the one that a traveller says. */
const COMMON_NAMES: Record<string, string> = {
  BS: 'Bahamas',
  CD: 'DR Congo',
  CN: 'China',
  CY: 'Cyprus',
  DK: 'Denmark',
  FM: 'Micronesia',
  GG: 'Guernsey',
  GM: 'Gambia',
  GS: 'South Georgia',
  HM: 'Heard and McDonald Islands',
  IE: 'Ireland',
  JE: 'Jersey',
  NL: 'Netherlands',
  SH: 'Saint Helena',
  ST: 'São Tomé and Príncipe',
  UM: 'US Outlying Islands',
  US: 'United States',
  VI: 'US Virgin Islands',
};

/** The territories in which GeoNames lists no town. */
const UNINHABITED_POINTS: Record<string, Coordinates> = {
  BV: { lat: -54.42, lon: 3.36 },
  HM: { lat: -53.1, lon: 73.52 },
  IO: { lat: -7.31, lon: 72.41 },
  UM: { lat: 19.29, lon: 166.64 },
};

/** The town nearest the median position, which unlike a centroid is always in the country. */
function findCentralPoint(towns: Town[]): Coordinates | undefined {
  const median = { lat: medianBy(towns, town => town.lat), lon: medianBy(towns, town => town.lon) };
  return minBy(towns, town => getDistanceMeters(median, town));
}

export function listCountries(towns: Town[]): Country[] {
  const townsByCountry = groupBy(towns, town => town.countryCode);
  const countries = borders.features.flatMap(({ properties }: RegionFeature) => {
    const { iso1A2: code, isoStatus, nameEn } = properties;
    if (!code || isoStatus === 'excRes') {
      return [];
    }
    const { lat, lon } = findCentralPoint(townsByCountry[code] ?? []) ?? UNINHABITED_POINTS[code];
    return { code, name: COMMON_NAMES[code] ?? nameEn, lat: round(lat, 2), lon: round(lon, 2) };
  });
  return countries.sort((a, b) => a.name.localeCompare(b.name, 'en'));
}

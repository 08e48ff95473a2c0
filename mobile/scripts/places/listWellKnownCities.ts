import type { Geocoder } from '../../src/domain/places/geocoder';
import type { WellKnownCity } from '../../src/domain/places/wellKnownCities';
import type { SourceTown } from './readTowns';

/** Throws for a city whose medal could not be earned at its own center. */
export function listWellKnownCities(towns: SourceTown[], geocoder: Geocoder): WellKnownCity[] {
  const cities = towns
    .filter(town => town.isWellKnown)
    .map(({ name, countryCode, lat, lon }) => ({ name, countryCode, lat, lon }));
  const mismatches = cities.filter(city => {
    const place = geocoder.geocode(city);
    return place.city !== city.name || place.countryCode !== city.countryCode;
  });
  if (mismatches.length > 0) {
    const names = mismatches.map(({ name }) => name).join(', ');
    throw new Error(`wellKnownCities.csv: geocoding gives another city at ${names}`);
  }
  return cities.sort((a, b) => a.name.localeCompare(b.name, 'en'));
}

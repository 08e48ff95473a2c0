import type { Town } from '../../src/domain/places/townIndex';
import type { WellKnownCity } from '../../src/domain/places/wellKnownCities';

export function listWellKnownCities(towns: Town[]): WellKnownCity[] {
  return towns
    .filter(town => town.population > 1_200_000 && !town.isDistrict)
    .map(({ name, countryCode, lat, lon }) => ({ name, countryCode, lat, lon }))
    .sort((a, b) => a.name.localeCompare(b.name, 'en'));
}

import { listCountries } from './places/listCountries';
import { listWellKnownCities } from './places/listWellKnownCities';
import { packTowns } from './places/packTowns';
import { readLandmarks } from './places/readLandmarks';
import { readTowns } from './places/readTowns';
import { writeDataModule } from './places/writeDataModule';

const towns = readTowns();
const countries = listCountries(towns);

writeDataModule('towns', packTowns(towns), { module: 'townIndex', type: 'PackedTowns' });
writeDataModule('countries', countries, { module: 'countries', type: 'Country[]' });
writeDataModule('landmarks', readLandmarks(countries), {
  module: 'landmarkIndex',
  type: 'Landmark[]',
});
writeDataModule('wellKnownCities', listWellKnownCities(towns), {
  module: 'wellKnownCities',
  type: 'WellKnownCity[]',
});

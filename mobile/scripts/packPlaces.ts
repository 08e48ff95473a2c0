import { createGeocoder } from '../src/domain/places/createGeocoder';
import { createTownIndex } from '../src/domain/places/townIndex';
import { assignDistricts } from './places/assignDistricts';
import { createLandMask } from './places/createLandMask';
import { listCountries } from './places/listCountries';
import { listWellKnownCities } from './places/listWellKnownCities';
import { packBorders } from './places/packBorders';
import { packTowns } from './places/packTowns';
import { readLandmarks } from './places/readLandmarks';
import { readTowns } from './places/readTowns';
import { writeDataModule } from './places/writeDataModule';

const towns = readTowns();
const countries = listCountries(towns);
const landmarks = readLandmarks(countries);
const packedTowns = packTowns(towns, assignDistricts(towns));
const territories = { borders: packBorders(), landMask: createLandMask([...towns, ...landmarks]) };
const cities = listWellKnownCities(
  towns,
  createGeocoder(createTownIndex(packedTowns), territories),
);

writeDataModule('towns', packedTowns, { module: 'townIndex', type: 'PackedTowns' });
writeDataModule('territories', territories, { module: 'createGeocoder', type: 'Territories' });
writeDataModule('countries', countries, { module: 'countries', type: 'Country[]' });
writeDataModule('landmarks', landmarks, { module: 'landmarkIndex', type: 'Landmark[]' });
writeDataModule('wellKnownCities', cities, { module: 'wellKnownCities', type: 'WellKnownCity[]' });

import { createGeocoder } from '../src/domain/places/createGeocoder';
import { assignDistricts } from './places/assignDistricts';
import { createLandMask } from './places/createLandMask';
import { listCountries } from './places/listCountries';
import { listWellKnownCities } from './places/listWellKnownCities';
import { packTowns } from './places/packTowns';
import { readLandmarks } from './places/readLandmarks';
import { readTowns } from './places/readTowns';
import { writeDataModule } from './places/writeDataModule';

const towns = readTowns();
const packedTowns = packTowns(towns, assignDistricts(towns));
const countries = listCountries(towns);
const landmarks = readLandmarks(countries);
const landMask = createLandMask([...towns, ...landmarks]);
const cities = listWellKnownCities(towns, createGeocoder(packedTowns, landMask));

writeDataModule('towns', packedTowns, { module: 'townIndex', type: 'PackedTowns' });
writeDataModule('countries', countries, { module: 'countries', type: 'Country[]' });
writeDataModule('landmarks', landmarks, { module: 'landmarkIndex', type: 'Landmark[]' });
writeDataModule('landMask', landMask, { module: 'landMask', type: 'LandMask' });
writeDataModule('wellKnownCities', cities, { module: 'wellKnownCities', type: 'WellKnownCity[]' });

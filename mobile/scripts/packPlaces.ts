import { createBorderIndex } from '../src/domain/places/borderIndex';
import { createGeocoder } from '../src/domain/places/createGeocoder';
import { createTownIndex } from '../src/domain/places/townIndex';
import { assignDistricts } from './places/assignDistricts';
import { listCountries } from './places/listCountries';
import { listWellKnownCities } from './places/listWellKnownCities';
import { packBorders } from './places/packBorders';
import { packTowns } from './places/packTowns';
import { readCountryPolygons } from './places/readCountryPolygons';
import { readLandmarks } from './places/readLandmarks';
import { readTowns } from './places/readTowns';
import { writeDataModule, writeTable } from './places/writeDataModule';

const towns = readTowns();
const countries = listCountries(towns);
const landmarks = readLandmarks(countries);
const { cells, zones } = packTowns(towns, assignDistricts(towns));
const borders = packBorders(readCountryPolygons(), [...towns, ...landmarks]);
const geocoder = createGeocoder(createTownIndex(cells, zones), createBorderIndex(borders));
const cities = listWellKnownCities(towns, geocoder);

writeTable('townChunks', cells);
writeTable('borderChunks', borders);
writeDataModule('zones', zones, { module: 'townIndex', type: 'Zone[]' });
writeDataModule('countries', countries, { module: 'countries', type: 'Country[]' });
writeDataModule('landmarks', landmarks, { module: 'landmarkIndex', type: 'Landmark[]' });
writeDataModule('wellKnownCities', cities, { module: 'wellKnownCities', type: 'WellKnownCity[]' });

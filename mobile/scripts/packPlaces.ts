import { chunk } from 'es-toolkit';

import { createBorderIndex } from '../src/domain/places/borderIndex';
import { createGeocoder } from '../src/domain/places/createGeocoder';
import { createTownIndex, type Town } from '../src/domain/places/townIndex';
import { assignDistricts } from './places/assignDistricts';
import { listCountries } from './places/listCountries';
import { listWellKnownCities } from './places/listWellKnownCities';
import { packBorders } from './places/packBorders';
import { stringifyAsAscii } from './places/packTable';
import { packTowns } from './places/packTowns';
import { readCountryPolygons } from './places/readCountryPolygons';
import { readLandmarks } from './places/readLandmarks';
import { readListedDistricts } from './places/readListedDistricts';
import { readTowns } from './places/readTowns';
import { writeDataModule, writeTable } from './places/writeDataModule';

const LANDMARK_BATCH_SIZE = 1000;

const towns = readTowns();
const countries = listCountries(towns);
const landmarks = readLandmarks(countries);
const landmarkBatches = chunk(landmarks, LANDMARK_BATCH_SIZE).map(stringifyAsAscii);
const citiesByDistrict: Map<Town, Town> = assignDistricts(towns);
const citiesByListedDistrict = readListedDistricts(
  towns.filter(town => !citiesByDistrict.has(town)),
);
const { cells, zones } = packTowns(
  [...towns, ...citiesByListedDistrict.keys()].sort((a, b) => b.weight - a.weight),
  new Map([...citiesByDistrict, ...citiesByListedDistrict]),
);
const borders = packBorders(readCountryPolygons(), [...towns, ...landmarks]);
const geocoder = createGeocoder(createTownIndex(cells, zones), createBorderIndex(borders));
const cities = listWellKnownCities(towns, geocoder);

writeTable('townChunks', cells);
writeTable('borderChunks', borders);
writeDataModule('zones', zones, { module: 'townIndex', type: 'Zone[]' });
writeDataModule('countries', countries, { module: 'countries', type: 'Country[]' });
writeDataModule('landmarkBatches', landmarkBatches, {
  module: 'landmarks',
  type: 'PackedLandmarks',
});
writeDataModule('wellKnownCities', cities, { module: 'wellKnownCities', type: 'WellKnownCity[]' });

import path from 'node:path';

import { groupBy, round } from 'es-toolkit';
import { z } from 'zod';

import { isWithinDistance } from '../../src/domain/geo/distance';
import { INNER_SEARCH_RADIUS_METERS } from '../../src/domain/places/findCity';
import type { Town } from '../../src/domain/places/townIndex';
import {
  createNumberSchema,
  DATA_DIRECTORY,
  type DataRow,
  placeRowSchema,
  readDataRows,
} from './readDataRows';

const MAX_CITY_DISTANCE_KM = 70;
/** That of a village. */
const DISTRICT_WEIGHT = 8;

const districtRowSchema = placeRowSchema.extend({ city: z.string() });
const airportRowSchema = districtRowSchema.extend({
  radius_meters: createNumberSchema(1, INNER_SEARCH_RADIUS_METERS),
});

type DistrictRow = DataRow<z.infer<typeof districtRowSchema> & { radius_meters?: number }>;

function toDistrict({ fields }: DistrictRow, { countryCode, timeZone }: Town): Town {
  return {
    name: fields.name,
    lat: round(fields.lat, 3),
    lon: round(fields.lon, 3),
    weight: DISTRICT_WEIGHT,
    radiusKm: (fields.radius_meters ?? 0) / 1000,
    countryCode,
    timeZone,
    isAirport: fields.radius_meters !== undefined,
  };
}

/** Maps each district and airport that GeoNames lacks to its city. `towns` are in descending weight. */
export function readListedDistricts(towns: Town[]): Map<Town, Town> {
  const rows: DistrictRow[] = [
    ...readDataRows(path.join(DATA_DIRECTORY, 'districts.csv'), districtRowSchema),
    ...readDataRows(path.join(DATA_DIRECTORY, 'airports.csv'), airportRowSchema),
  ];
  const cityNames = new Set(rows.map(({ fields }) => fields.city));
  const citiesByName = groupBy(
    towns.filter(({ name }) => cityNames.has(name)),
    ({ name }) => name,
  );
  return new Map(
    rows.map(row => {
      const { fields, location } = row;
      const city = citiesByName[fields.city]?.find(town =>
        isWithinDistance(town, fields, MAX_CITY_DISTANCE_KM * 1000),
      );
      if (!city) {
        throw new Error(`${location}: no city "${fields.city}" within ${MAX_CITY_DISTANCE_KM} km`);
      }
      return [toDistrict(row, city), city];
    }),
  );
}

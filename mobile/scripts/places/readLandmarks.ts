import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { parse } from 'csv-parse/sync';
import { z } from 'zod';

import type { Country } from '../../src/domain/places/countries';
import { type Landmark, LANDMARK_KINDS } from '../../src/domain/places/landmarkIndex';
import { MAX_STOP_NAME_LENGTH } from '../../src/domain/records';

const LANDMARK_DIRECTORY = path.join(__dirname, '../../data/landmarks');
const MAX_RADIUS_METERS = 60_000;

function createNumberSchema(min: number, max: number): z.ZodType<number> {
  return z.string().trim().min(1).transform(Number).pipe(z.number().min(min).max(max));
}

const rowSchema = z.object({
  name: z.string().trim().min(1).max(MAX_STOP_NAME_LENGTH),
  lat: createNumberSchema(-90, 90),
  lon: createNumberSchema(-180, 180),
  country_code: z.string(),
  kind: z.enum(LANDMARK_KINDS),
  radius_meters: createNumberSchema(0, MAX_RADIUS_METERS),
  wikipedia_title: z.string().trim().min(1),
});

function parseLandmark(row: unknown, rowLocation: string): Landmark {
  const { data, error } = rowSchema.safeParse(row);
  if (error) {
    throw new Error(`${rowLocation}: ${z.prettifyError(error)}`);
  }
  return {
    name: data.name,
    lat: data.lat,
    lon: data.lon,
    countryCode: data.country_code,
    kind: data.kind,
    radiusMeters: data.radius_meters,
    wikipediaTitle: data.wikipedia_title,
  };
}

export function readLandmarks(
  countries: readonly Country[],
  directory = LANDMARK_DIRECTORY,
): Landmark[] {
  const countryCodes = new Set(countries.map(({ code }) => code));
  const landmarksByTitle = new Map<string, Landmark>();
  for (const fileName of readdirSync(directory)
    .filter(name => name.endsWith('.csv'))
    .sort()) {
    const rows = parse(readFileSync(path.join(directory, fileName)), { columns: true, bom: true });
    for (const [rowIndex, row] of rows.entries()) {
      const rowLocation = `${fileName} line ${rowIndex + 2}`;
      const landmark = parseLandmark(row, rowLocation);
      if (!countryCodes.has(landmark.countryCode)) {
        throw new Error(`${rowLocation}: unknown country_code "${landmark.countryCode}"`);
      }
      if (landmarksByTitle.has(landmark.wikipediaTitle)) {
        throw new Error(`${rowLocation}: duplicate wikipedia_title "${landmark.wikipediaTitle}"`);
      }
      landmarksByTitle.set(landmark.wikipediaTitle, landmark);
    }
  }
  return [...landmarksByTitle.values()];
}

import { readdirSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import type { Country } from '../../src/domain/places/countries';
import { type Landmark, LANDMARK_KINDS } from '../../src/domain/places/landmarkIndex';
import { createNumberSchema, DATA_DIRECTORY, placeRowSchema, readDataRows } from './readDataRows';

const LANDMARK_DIRECTORY = path.join(DATA_DIRECTORY, 'landmarks');
const MAX_RADIUS_METERS = 60_000;

const rowSchema = placeRowSchema.extend({
  country_code: z.string(),
  kind: z.enum(LANDMARK_KINDS),
  radius_meters: createNumberSchema(0, MAX_RADIUS_METERS),
  wikipedia_title: z.string().trim().min(1),
});

export function readLandmarks(
  countries: readonly Country[],
  directory = LANDMARK_DIRECTORY,
): Landmark[] {
  const rows = readdirSync(directory)
    .filter(fileName => fileName.endsWith('.csv'))
    .sort()
    .flatMap(fileName => readDataRows(path.join(directory, fileName), rowSchema));
  const countryCodes = new Set(countries.map(({ code }) => code));
  const titles = new Set<string>();
  return rows.map(({ fields, location }) => {
    const {
      name,
      lat,
      lon,
      kind,
      country_code: countryCode,
      wikipedia_title: wikipediaTitle,
    } = fields;
    if (!countryCodes.has(countryCode)) {
      throw new Error(`${location}: unknown country_code "${countryCode}"`);
    }
    if (titles.has(wikipediaTitle)) {
      throw new Error(`${location}: duplicate wikipedia_title "${wikipediaTitle}"`);
    }
    titles.add(wikipediaTitle);
    return {
      name,
      lat,
      lon,
      countryCode,
      kind,
      radiusMeters: fields.radius_meters,
      wikipediaTitle,
    };
  });
}

import { Command } from 'commander';
import { z } from 'zod';

import { loadGeocoder } from '../../../mobile/src/domain/places/geocoder';
import { resolvePath } from '../arguments';
import { decimalField } from '../csvFields';
import { printJson } from '../printJson';
import { readCsv } from '../readCsv';

const pointRowSchema = z.object({
  lat: decimalField.refine(lat => Math.abs(lat) <= 90, 'must be between -90 and 90'),
  lon: decimalField.refine(lon => Math.abs(lon) <= 180, 'must be between -180 and 180'),
});

async function geocodePoints(csvPath: string): Promise<void> {
  const points = await readCsv(csvPath, pointRowSchema);
  const geocoder = await loadGeocoder();
  const places = points.map(point => geocoder.geocode(point));
  printJson(places.map(({ countryCode, city, timeZone }) => ({ countryCode, city, timeZone })));
}

export const command = new Command('geocode-points')
  .description('print the country, city and time zone of each point, in input order')
  .argument('<csv>', 'a CSV with lat,lon', resolvePath)
  .action(geocodePoints);

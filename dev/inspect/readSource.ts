import { stat } from 'node:fs/promises';

import { z } from 'zod';

import type { LibraryAsset } from '../../mobile/src/domain/assets';
import { decimalField, utcTimeField } from './csvFields';
import { readCsv } from './readCsv';

/** A CSV has no image size, and routes do not depend on it. */
const IMAGE_SIZE = { width: 4032, height: 3024 };

const measurementField = decimalField
  .transform(value => (Number.isNaN(value) ? undefined : value))
  .optional();

const assetRowSchema = z.object({
  taken_at_utc: utcTimeField,
  lat: decimalField,
  lon: decimalField,
  media_type: z.string().trim().toLowerCase().optional(),
  altitude_m: measurementField,
  speed_mps: measurementField,
});

async function readCsvAssets(filePath: string): Promise<LibraryAsset[]> {
  const rows = await readCsv(filePath, assetRowSchema);
  return rows.map((row, index) => ({
    id: String(index),
    uri: `csv:${index}`,
    takenAt: row.taken_at_utc,
    location: {
      lat: row.lat,
      lon: row.lon,
      altitudeMeters: row.altitude_m,
      speedMetersPerSecond: row.speed_mps,
    },
    isVideo: row.media_type === 'video',
    ...IMAGE_SIZE,
  }));
}

export const SOURCE_DESCRIPTION =
  'a directory of photos and videos, or a CSV with taken_at_utc,lat,lon';

export async function readSource(sourcePath: string): Promise<LibraryAsset[]> {
  if (!(await stat(sourcePath)).isDirectory()) {
    return readCsvAssets(sourcePath);
  }
  // The image libraries take longer to load than a CSV takes to process.
  const { readDirectoryAssets } = await import('../library/readDirectoryAssets');
  return readDirectoryAssets(sourcePath);
}

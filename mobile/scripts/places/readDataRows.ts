import { readFileSync } from 'node:fs';
import path from 'node:path';

import { parse } from 'csv-parse/sync';
import { z } from 'zod';

import { MAX_STOP_NAME_LENGTH } from '../../src/domain/records';

export const DATA_DIRECTORY = path.join(__dirname, '../../data');

export interface DataRow<Fields> {
  fields: Fields;
  /** The file name and the line, for an error message. */
  location: string;
}

export function createNumberSchema(min: number, max: number): z.ZodType<number> {
  return z.string().trim().min(1).transform(Number).pipe(z.number().min(min).max(max));
}

export const placeRowSchema = z.object({
  name: z.string().trim().min(1).max(MAX_STOP_NAME_LENGTH),
  lat: createNumberSchema(-90, 90),
  lon: createNumberSchema(-180, 180),
});

export function readDataRows<Fields>(
  csvPath: string,
  schema: z.ZodType<Fields>,
): DataRow<Fields>[] {
  return parse(readFileSync(csvPath), { columns: true, bom: true }).map((row, rowIndex) => {
    const location = `${path.basename(csvPath)} line ${rowIndex + 2}`;
    const { data, error } = schema.safeParse(row);
    if (error) {
      throw new Error(`${location}: ${z.prettifyError(error)}`);
    }
    return { fields: data, location };
  });
}

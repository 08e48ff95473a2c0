import { readFile } from 'node:fs/promises';

import { parse } from 'csv-parse/sync';
import type { z } from 'zod';

type CsvRecord = Record<string, string>;

function parseHeader(header: string[], rowSchema: z.ZodObject): string[] {
  const columns = header.map(name => name.trim().toLowerCase());
  for (const [name, fieldSchema] of Object.entries<z.ZodType>(rowSchema.shape)) {
    const isRequired = !fieldSchema.safeParse(undefined).success;
    if (isRequired && !columns.includes(name)) {
      throw new Error(
        `the comma-separated header must have a "${name}" column, got "${header.join()}"`,
      );
    }
    if (columns.indexOf(name) !== columns.lastIndexOf(name)) {
      throw new Error(`the header has more than one "${name}" column`);
    }
  }
  return columns;
}

function parseRow<Row>(record: CsvRecord, lineNumber: number, rowSchema: z.ZodType<Row>): Row {
  const result = rowSchema.safeParse(record);
  if (!result.success) {
    const [{ path, message }] = result.error.issues;
    const column = String(path[0]);
    throw new Error(`line ${lineNumber}: ${column} ${message}, got "${record[column]}"`);
  }
  return result.data;
}

/** Reads the columns that `rowSchema` names, and ignores the others. */
export async function readCsv<RowSchema extends z.ZodObject>(
  filePath: string,
  rowSchema: RowSchema,
): Promise<z.output<RowSchema>[]> {
  try {
    const content = await readFile(filePath);
    if (content.length === 0) {
      throw new Error('the file is empty');
    }
    return parse<z.output<RowSchema>, CsvRecord>(content, {
      bom: true,
      trim: true,
      record_delimiter: ['\r\n', '\n', '\r'],
      skip_empty_lines: true,
      skip_records_with_empty_values: true,
      columns: header => parseHeader(header, rowSchema),
      on_record: (record, { lines }) => parseRow(record, lines, rowSchema) as z.output<RowSchema>,
    });
  } catch (error) {
    throw new Error(`${filePath}: ${(error as Error).message}`, { cause: error });
  }
}

import type { SqlRow, SqlValue } from '../platform/databaseDriver';

// SQLite has no boolean or JSON type, so results are decoded by column name.
const BOOLEAN_COLUMN = /^(is[A-Z].*|inTransit|hidden)$/;
const JSON_COLUMN = /^(pages|countryCodes|outline|coverPhoto|previewPhotos)$/;

export function encodeParameter(value: unknown): SqlValue {
  if (typeof value === 'boolean') {
    return Number(value);
  }
  return typeof value === 'object' && value !== null ? JSON.stringify(value) : (value as SqlValue);
}

/** Decodes in place, because a result can have tens of thousands of rows. */
export function decodeRows(rows: SqlRow[]): SqlRow[] {
  const columns = Object.keys(rows.at(0) ?? {});
  const booleanColumns = columns.filter(column => BOOLEAN_COLUMN.test(column));
  const jsonColumns = columns.filter(column => JSON_COLUMN.test(column));
  for (const row of rows) {
    for (const column of booleanColumns) {
      row[column] = Boolean(row[column]);
    }
    for (const column of jsonColumns) {
      row[column] = JSON.parse(String(row[column]));
    }
  }
  return rows;
}

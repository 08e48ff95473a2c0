import { chunk } from 'es-toolkit';

// SQLite binds at most 32,766 parameters per statement, and the widest table has 17 columns.
const ROWS_PER_STATEMENT = 500;

export function splitIntoBatches<Row>(rows: readonly Row[]): Row[][] {
  return chunk(rows, ROWS_PER_STATEMENT);
}

import { chunk } from 'es-toolkit';

// Hermes needs about 30 ms to derive the ids of this many photo links and build their statement.
const ROWS_PER_STATEMENT = 100;

export function splitIntoBatches<Row>(rows: readonly Row[]): Row[][] {
  return chunk(rows, ROWS_PER_STATEMENT);
}

import { sortBy } from 'es-toolkit';

import type { PackedTable } from '../../src/domain/places/packedTable';

const MAX_CHUNK_LENGTH = 500_000;

export type TableEntry = [key: number, value: unknown];

/** Hermes stores a string with one non-ASCII character at two bytes for every character. */
export function stringifyAsAscii(value: unknown): string {
  return JSON.stringify(value).replace(
    /[^ -~]/g,
    character => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

export function packTable(entries: TableEntry[]): PackedTable {
  const table: PackedTable = [];
  for (const [key, value] of sortBy(entries, [entry => entry[0]])) {
    let chunk = table.at(-1);
    if (!chunk || chunk.text.length >= MAX_CHUNK_LENGTH) {
      chunk = { keys: [], offsets: [0], text: '' };
      table.push(chunk);
    }
    chunk.text += stringifyAsAscii(value);
    chunk.keys.push(key);
    chunk.offsets.push(chunk.text.length);
  }
  return table;
}

import sortedIndexOf from 'es-toolkit/compat/sortedIndexOf';

import type { Checkpoint } from '../mapInBatches';

/** Hermes loads one string far faster than many values, and a trip parses only what it reads. */
export interface TableChunk {
  /** Ascending, within and across chunks. */
  keys: number[];
  /** Where the JSON of each key's value begins in `text`, followed by the length of `text`. */
  offsets: number[];
  text: string;
}

/** Read-only values by integer key, split into chunks that each load in a few milliseconds. */
export type PackedTable = TableChunk[];

export async function loadTable(
  chunkImporters: (() => Promise<{ default: TableChunk }>)[],
  checkpoint: Checkpoint,
): Promise<PackedTable> {
  const table: PackedTable = [];
  for (const importChunk of chunkImporters) {
    table.push((await importChunk()).default);
    await checkpoint();
  }
  return table;
}

export function readValue<Value>(table: PackedTable, key: number): Value | undefined {
  const chunk = table.find(({ keys }) => key <= keys[keys.length - 1]);
  const index = chunk ? sortedIndexOf(chunk.keys, key) : -1;
  if (!chunk || index < 0) {
    return undefined;
  }
  return JSON.parse(chunk.text.slice(chunk.offsets[index], chunk.offsets[index + 1])) as Value;
}

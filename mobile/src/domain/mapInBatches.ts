import { chunk } from 'es-toolkit';

/** Awaited between steps, so that the caller can yield to the UI or cancel. */
export type Checkpoint = () => Promise<void>;

interface BatchOptions {
  batchSize: number;
  checkpoint: Checkpoint;
}

/** `items.map(transform)`, which awaits `checkpoint` before every `batchSize` items. */
export async function mapInBatches<Item, Result>(
  items: readonly Item[],
  transform: (item: Item) => Result,
  { batchSize, checkpoint }: BatchOptions,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const batch of chunk(items, batchSize)) {
    await checkpoint();
    results.push(...batch.map(transform));
  }
  return results;
}

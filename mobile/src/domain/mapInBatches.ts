/** Awaited between steps, so that the caller can yield to the UI or cancel. */
export type Checkpoint = () => Promise<void>;

export interface BatchOptions {
  batchSize: number;
  checkpoint: Checkpoint;
}

/** `items.forEach(visitItem)`, which awaits `checkpoint` before every `batchSize` items. */
export async function forEachInBatches<Item>(
  items: readonly Item[],
  visitItem: (item: Item, index: number) => void,
  { batchSize, checkpoint }: BatchOptions,
): Promise<void> {
  for (let index = 0; index < items.length; index++) {
    if (index % batchSize === 0) {
      await checkpoint();
    }
    visitItem(items[index], index);
  }
}

export async function mapInBatches<Item, Result>(
  items: readonly Item[],
  transform: (item: Item, index: number) => Result,
  options: BatchOptions,
): Promise<Result[]> {
  const results: Result[] = [];
  await forEachInBatches(items, (item, index) => results.push(transform(item, index)), options);
  return results;
}

export async function filterInBatches<Item>(
  items: readonly Item[],
  isSelected: (item: Item) => boolean,
  options: BatchOptions,
): Promise<Item[]> {
  const selection = await mapInBatches(items, isSelected, options);
  return items.filter((_item, index) => selection[index]);
}

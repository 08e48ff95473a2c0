import type { Checkpoint } from '../mapInBatches';
import type { PrintSource } from '../print/printSource';
import { type AutomaticBook, createAutomaticBook } from './automaticBook';
import { type BookMap, createBookMap } from './mapLayout';

/** What the editor needs before it opens. With it, no edit's cost grows with the trip. */
export interface BookDraft {
  source: PrintSource;
  automaticBook: AutomaticBook;
  map: BookMap;
}

export async function createBookDraft(
  source: PrintSource,
  checkpoint: Checkpoint,
): Promise<BookDraft> {
  return {
    source,
    automaticBook: await createAutomaticBook(source, checkpoint),
    map: await createBookMap(source, checkpoint),
  };
}

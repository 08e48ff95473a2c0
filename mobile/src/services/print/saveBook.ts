import { deleteRecords, saveRecords } from '../../database/records';
import type { Database } from '../../database/schema';
import { bookPagesSchema } from '../../domain/book/bookSchema';
import type { BookPage } from '../../domain/records';
import { createBookId } from '../../domain/trips/recordIds';
import { parseInput } from '../parseInput';

export interface BookContent {
  tripId: string;
  /** Null deletes the record, which returns the book to its automatic layout. */
  pages: BookPage[] | null;
}

/** Call it only for an edit: saving an untouched automatic book would overwrite another phone's. */
export function saveBook(database: Database, { tripId, pages }: BookContent): Promise<void> {
  const id = createBookId(tripId);
  return database.transaction().execute(async transaction => {
    if (pages === null) {
      await deleteRecords(transaction, 'book', [id]);
    } else {
      const book = { id, tripId, pages: parseInput(bookPagesSchema, pages) };
      await saveRecords(transaction, 'book', [book]);
    }
  });
}

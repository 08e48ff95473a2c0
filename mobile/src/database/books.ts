import type { BookPage } from '../domain/records';
import { createBookId } from '../domain/trips/recordIds';
import type { Database } from './schema';

/** Null until the traveller has edited the trip's book. */
export async function findBookPages(
  database: Database,
  tripId: string,
): Promise<BookPage[] | null> {
  const book = await database
    .selectFrom('books')
    .select('pages')
    .where('id', '=', createBookId(tripId))
    .executeTakeFirst();
  // A record from sync or a backup can be without pages, and so without a cover.
  return book && book.pages.length > 0 ? book.pages : null;
}

import { range } from 'es-toolkit';

import { createTestPage } from '../../../../dev/testing/printFixtures';
import { createTestContext, createTestTrip } from '../../../../dev/testing/testContext';
import { findBookPages } from '../../database/books';
import { saveBook } from './saveBook';

const savedPages = [createTestPage('map', [], 'First version')];

async function createTripWithBook() {
  const context = await createTestContext();
  const tripId = await createTestTrip(context);
  await saveBook(context.database, { tripId, pages: savedPages });
  return { database: context.database, tripId };
}

describe('saveBook', () => {
  it('replaces the saved pages', async () => {
    const { database, tripId } = await createTripWithBook();
    const pages = [createTestPage('map', [], 'Second version')];

    await saveBook(database, { tripId, pages });

    expect(await findBookPages(database, tripId)).toEqual(pages);
  });

  it('deletes the record when the book starts over', async () => {
    const { database, tripId } = await createTripWithBook();

    await saveBook(database, { tripId, pages: null });

    expect(await findBookPages(database, tripId)).toBeNull();
  });

  it('refuses 201 pages and keeps the saved ones', async () => {
    const { database, tripId } = await createTripWithBook();
    const pages = range(201).map(() => createTestPage('map', []));

    await expect(saveBook(database, { tripId, pages })).rejects.toThrow('up to 200 pages');
    expect(await findBookPages(database, tripId)).toEqual(savedPages);
  });
});

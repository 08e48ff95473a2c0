import { asyncNoop, range, uniq } from 'es-toolkit';

import {
  createTestSource,
  LANDSCAPE,
  PANORAMA,
  PORTRAIT,
} from '../../../../dev/testing/printFixtures';
import type { PrintPhoto } from '../print/printPhoto';
import { addCalendarDays } from '../time';
import { type AutomaticBook, createAutomaticBook } from './automaticBook';

async function getPhotoPages(photos: Partial<PrintPhoto>[]) {
  return (await createAutomaticBook(createTestSource(photos), asyncNoop)).pages.slice(2);
}

async function getPhotoIds(photos: Partial<PrintPhoto>[]) {
  return (await getPhotoPages(photos)).map(page => page.photoIds);
}

describe('createAutomaticBook', () => {
  it('opens with the cover and the route', async () => {
    const { pages } = await createAutomaticBook(createTestSource([LANDSCAPE]), asyncNoop);

    expect(pages.slice(0, 2)).toMatchObject([
      { layout: 'one', photoIds: ['0'] },
      { layout: 'map', caption: 'Paris to Rome' },
    ]);
  });

  it.each([
    ['two landscapes', [LANDSCAPE, LANDSCAPE], ['two']],
    ['two portraits', [PORTRAIT, PORTRAIT], ['one', 'one']],
    ['four portraits', range(4).map(() => PORTRAIT), ['four']],
    ['seven landscapes', range(7).map(() => LANDSCAPE), ['two', 'four', 'one']],
    ['a panorama between landscapes', [LANDSCAPE, PANORAMA, LANDSCAPE], ['two', 'one']],
  ])('chooses the layouts for %s', async (_name, photos, expectedLayouts) => {
    expect((await getPhotoPages(photos)).map(page => page.layout)).toEqual(expectedLayouts);
  });

  it('starts a new page for a new day', async () => {
    expect(await getPhotoIds([{}, { date: '2026-05-11' }])).toEqual([['0'], ['1']]);
  });

  it('names both stops of a shared page', async () => {
    const [page] = await getPhotoPages([{}, { stopId: 'louvre', stopName: 'Louvre' }]);

    expect(page.caption).toBe('Eiffel Tower and Louvre');
  });

  it('prefers a photo caption to the stop name', async () => {
    const [page] = await getPhotoPages([{}, { caption: 'At the top' }]);

    expect(page.caption).toBe('At the top');
  });

  it('keeps the first caption when two exceed the length limit together', async () => {
    const [page] = await getPhotoPages([
      { caption: 'a'.repeat(150) },
      { caption: 'b'.repeat(150) },
    ]);

    expect(page.caption).toBe('a'.repeat(150));
  });

  it('keeps the middle photo of a burst', async () => {
    expect(await getPhotoIds([{ takenAt: 0 }, { takenAt: 500 }, { takenAt: 1000 }])).toEqual([
      ['1'],
    ]);
  });

  it('keeps the captioned photo of a burst', async () => {
    expect(await getPhotoIds([{ takenAt: 0, caption: 'Jump' }, { takenAt: 500 }])).toEqual([['0']]);
  });

  describe.each([
    ['14 days of 360 photos', range(14).map(() => 360)],
    ['one day of 3,000 photos between two of one', [1, 3000, 1]],
    ['365 days of 10 photos', range(365).map(() => 10)],
  ])('for %s', (_name, dailyPhotoCounts) => {
    const source = createTestSource(
      dailyPhotoCounts.flatMap((photoCount, dayIndex) =>
        range(photoCount).map(() => ({ date: addCalendarDays('2026-05-10', dayIndex) })),
      ),
    );
    let book: AutomaticBook;
    let photoIds: string[];

    beforeAll(async () => {
      book = await createAutomaticBook(source, asyncNoop);
      photoIds = book.pages.slice(2).flatMap(page => page.photoIds);
    });

    it('fills most of the 200 pages', () => {
      expect(book.pages.length).toBeGreaterThan(170);
      expect(book.pages.length).toBeLessThanOrEqual(200);
    });

    it('includes every day', () => {
      const dates = uniq(photoIds.map(id => source.photosById.get(id)?.date));

      expect(dates).toHaveLength(dailyPhotoCounts.length);
    });

    it('counts the omitted photos', () => {
      expect(book.omittedPhotoCount).toBe(source.photos.length - photoIds.length);
    });
  });
});

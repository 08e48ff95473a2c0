import { range, uniq } from 'es-toolkit';

import {
  createTestSource,
  LANDSCAPE,
  PANORAMA,
  PORTRAIT,
} from '../../../../dev/testing/printFixtures';
import type { PrintPhoto } from '../print/printPhoto';
import { addCalendarDays } from '../time';
import { createAutomaticBook } from './automaticBook';

function getPhotoPages(photos: Partial<PrintPhoto>[]) {
  return createAutomaticBook(createTestSource(photos)).pages.slice(2);
}

function getPhotoIds(photos: Partial<PrintPhoto>[]) {
  return getPhotoPages(photos).map(page => page.photoIds);
}

describe('createAutomaticBook', () => {
  it('opens with the cover and the route', () => {
    const { pages } = createAutomaticBook(createTestSource([LANDSCAPE]));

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
  ])('chooses the layouts for %s', (_name, photos, expectedLayouts) => {
    expect(getPhotoPages(photos).map(page => page.layout)).toEqual(expectedLayouts);
  });

  it('starts a new page for a new day', () => {
    expect(getPhotoIds([{}, { date: '2026-05-11' }])).toEqual([['0'], ['1']]);
  });

  it('names both stops of a shared page', () => {
    const [page] = getPhotoPages([{}, { stopId: 'louvre', stopName: 'Louvre' }]);

    expect(page.caption).toBe('Eiffel Tower and Louvre');
  });

  it('prefers a photo caption to the stop name', () => {
    expect(getPhotoPages([{}, { caption: 'At the top' }])[0].caption).toBe('At the top');
  });

  it('keeps the first caption when two exceed the length limit together', () => {
    const [page] = getPhotoPages([{ caption: 'a'.repeat(150) }, { caption: 'b'.repeat(150) }]);

    expect(page.caption).toBe('a'.repeat(150));
  });

  it('keeps the middle photo of a burst', () => {
    expect(getPhotoIds([{ takenAt: 0 }, { takenAt: 500 }, { takenAt: 1000 }])).toEqual([['1']]);
  });

  it('keeps the captioned photo of a burst', () => {
    expect(getPhotoIds([{ takenAt: 0, caption: 'Jump' }, { takenAt: 500 }])).toEqual([['0']]);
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
    const { pages, omittedPhotoCount } = createAutomaticBook(source);
    const photoIds = pages.slice(2).flatMap(page => page.photoIds);

    it('fills most of the 200 pages', () => {
      expect(pages.length).toBeGreaterThan(170);
      expect(pages.length).toBeLessThanOrEqual(200);
    });

    it('includes every day', () => {
      const dates = uniq(photoIds.map(id => source.photosById.get(id)?.date));

      expect(dates).toHaveLength(dailyPhotoCounts.length);
    });

    it('counts the omitted photos', () => {
      expect(omittedPhotoCount).toBe(source.photos.length - photoIds.length);
    });
  });
});

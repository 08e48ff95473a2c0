import { range } from 'es-toolkit';

import { createTestPage, createTestSource } from '../../../../dev/testing/printFixtures';
import type { BookPage } from '../records';
import { addPageAfter, movePage, removePage, replacePhoto, setPageLayout } from './bookEdits';
import { getVisiblePages } from './bookPages';

const source = createTestSource(range(7).map(() => ({})));
const pages = [
  createTestPage('one', ['0']),
  createTestPage('one', ['hidden']),
  createTestPage('two', ['1', '2']),
  createTestPage('one', ['3']),
];
const [, secondPage, thirdPage] = getVisiblePages(pages, source);

function getPhotoIds(editedPages: BookPage[]) {
  return editedPages.map(page => page.photoIds);
}

describe('setPageLayout', () => {
  it('fills new slots with the nearest unused photos', () => {
    const editedPages = setPageLayout(pages, secondPage, 'four', source);

    expect(editedPages[2].photoIds).toEqual(['1', '2', '4', '5']);
  });

  it('restores the photos when the layout changes back', () => {
    const withMap = setPageLayout(pages, secondPage, 'map', source);

    expect(setPageLayout(withMap, getVisiblePages(withMap, source)[1], 'two', source)).toEqual(
      pages,
    );
  });
});

describe('replacePhoto', () => {
  it('replaces the photo in its slot', () => {
    expect(replacePhoto(pages, secondPage, '1', '6')[2].photoIds).toEqual(['6', '2']);
  });

  it('swaps two photos of the same page', () => {
    expect(replacePhoto(pages, secondPage, '1', '2')[2].photoIds).toEqual(['2', '1']);
  });

  it('replaces the substitute for a hidden cover', () => {
    const hiddenCover = [createTestPage('one', ['hidden'])];
    const [cover] = getVisiblePages(hiddenCover, source);

    expect(getPhotoIds(replacePhoto(hiddenCover, cover, '0', '5'))).toEqual([['5']]);
  });
});

describe('addPageAfter', () => {
  it('inserts a page with the nearest unused photo', () => {
    expect(addPageAfter(pages, secondPage, source)[3]).toEqual(createTestPage('one', ['4']));
  });

  it('finds an unused photo beyond the used ones around the page', () => {
    const longSource = createTestSource(range(100).map(() => ({})));
    const usedPages = range(10, 95).map(index => createTestPage('one', [String(index)]));
    const page = getVisiblePages(usedPages, longSource)[40];

    expect(addPageAfter(usedPages, page, longSource)[41].photoIds).toEqual(['9']);
  });

  it('drops a page of hidden photos to stay within 200', () => {
    const fullRecord = [...pages, ...range(196).map(() => createTestPage('map', []))];

    expect(addPageAfter(fullRecord, secondPage, source)).toHaveLength(200);
  });
});

describe('removePage', () => {
  it('keeps the pages of hidden photos in the record', () => {
    expect(getPhotoIds(removePage(pages, secondPage))).toEqual([['0'], ['hidden'], ['3']]);
  });
});

describe('movePage', () => {
  it.each([
    ['later', secondPage, thirdPage],
    ['earlier', thirdPage, secondPage],
  ])('moves a page %s', (_direction, page, targetPage) => {
    expect(getPhotoIds(movePage(pages, page, targetPage)).slice(2)).toEqual([['3'], ['1', '2']]);
  });
});

import { createTestPage, createTestSource } from '../../../../dev/testing/printFixtures';
import type { BookPage } from '../records';
import { getVisiblePages } from './bookPages';

const cover = createTestPage('one', ['0']);

function getVisiblePhotoIds(pages: BookPage[]) {
  const visiblePages = getVisiblePages(pages, createTestSource([{}, {}]));
  return visiblePages.map(page => page.photos.map(photo => photo.id));
}

describe('getVisiblePages', () => {
  it('leaves out a hidden photo', () => {
    const pages = [cover, createTestPage('two', ['hidden', '1'])];

    expect(getVisiblePhotoIds(pages)).toEqual([['0'], ['1']]);
  });

  it('leaves out a page whose photos are all hidden', () => {
    expect(getVisiblePhotoIds([cover, createTestPage('one', ['hidden'])])).toEqual([['0']]);
  });

  it('substitutes another photo for a hidden cover', () => {
    expect(getVisiblePhotoIds([createTestPage('one', ['hidden'])])).toEqual([['0']]);
  });

  it('shows no more photos than the layout has slots', () => {
    expect(getVisiblePhotoIds([createTestPage('one', ['1', '0'])])).toEqual([['1']]);
  });
});

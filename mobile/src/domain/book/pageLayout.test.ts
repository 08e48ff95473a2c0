import { asyncNoop } from 'es-toolkit';

import {
  createTestPage,
  createTestSource,
  PANORAMA,
  PORTRAIT,
} from '../../../../dev/testing/printFixtures';
import { A5 } from '../print/paper';
import { getPhotoElements } from '../print/printPage';
import type { BookPage } from '../records';
import { getVisiblePages } from './bookPages';
import { createBookMap } from './mapLayout';
import { layOutBookPage } from './pageLayout';

const source = createTestSource([PORTRAIT, PANORAMA]);
const cover = createTestPage('one', ['0']);

async function layOutLastPage(pages: BookPage[], bleed = 0) {
  const map = await createBookMap(source, asyncNoop);
  const options = { trip: source.trip, map, bleed, distanceUnit: 'km' } as const;
  const pageIndex = pages.length - 1;
  const page = layOutBookPage(getVisiblePages(pages, source)[pageIndex], pageIndex, options);
  const lines = page.elements.filter(element => element.kind === 'text');
  return { lines, texts: lines.map(line => line.text), photos: getPhotoElements(page) };
}

describe('layOutBookPage', () => {
  it('titles a cover without a caption after the trip', async () => {
    const { texts } = await layOutLastPage([cover]);

    expect(texts).toEqual(['Paris and Rome', '10–14 May 2026 · 2 stops · 1,109 km']);
  });

  it('extends the cover photo into the bleed', async () => {
    const { photos } = await layOutLastPage([cover], 9);

    expect(photos[0].frame).toMatchObject({
      x: expect.closeTo(-9),
      y: expect.closeTo(-9),
      width: expect.closeTo(A5.width + 18),
    });
  });

  it('prints the day, the city, the page number and the caption', async () => {
    const { texts } = await layOutLastPage([cover, createTestPage('one', ['0'], 'At the top')]);

    expect(texts).toEqual(['day 1 · sun 10 may · Paris', '2', 'At the top']);
  });

  it('labels the cities on a map page', async () => {
    const { texts } = await layOutLastPage([cover, createTestPage('map', [])]);

    expect(texts).toEqual(expect.arrayContaining(['Paris', 'Rome']));
  });

  it('does not crop a panorama', async () => {
    const { photos } = await layOutLastPage([cover, createTestPage('one', ['1'])]);

    expect(photos[0].frame.width / photos[0].frame.height).toBeCloseTo(3.6);
  });

  it('keeps a caption of 200 wide characters between the photo and the margin', async () => {
    const page = createTestPage('one', ['0'], 'W'.repeat(200));

    const { lines, photos } = await layOutLastPage([cover, page]);

    for (const { frame } of lines) {
      expect(frame.y).toBeGreaterThan(photos[0].frame.y + photos[0].frame.height);
      expect(frame.y + frame.height).toBeLessThan(A5.height - 24);
    }
  });
});

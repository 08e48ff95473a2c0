import { countClosingPages } from './closingPages';

describe('countClosingPages', () => {
  it.each([
    [17, 3],
    [19, 1],
    [20, 4],
    [200, 0],
  ])('pads %i pages with %i', (pageCount, expectedCount) => {
    expect(countClosingPages(pageCount)).toBe(expectedCount);
  });
});

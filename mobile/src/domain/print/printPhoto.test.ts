import { createTestSource } from '../../../../dev/testing/printFixtures';
import { isLowResolution } from './printPhoto';

describe('isLowResolution', () => {
  it.each([
    [999, 666, true],
    [1000, 666, false],
    [500, 1800, false],
    [0, 0, false],
  ])('for %i by %i pixels is %s', (width, height, expected) => {
    expect(isLowResolution(createTestSource([{ width, height }]).photos[0])).toBe(expected);
  });
});

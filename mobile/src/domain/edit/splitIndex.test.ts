import { COLOSSEUM, TREVI_FOUNTAIN } from '../../../../dev/testing/testAssets';
import { getSplitIndexes, suggestSplitIndex } from './splitIndex';

function createPoints(minutes: number[], location = COLOSSEUM) {
  return minutes.map(minute => ({ ...location, takenAt: minute * 60_000 }));
}

describe('getSplitIndexes', () => {
  it('does not separate photos with the same capture time', () => {
    expect(getSplitIndexes(createPoints([0, 0, 5, 5, 9]))).toEqual([2, 4]);
  });

  it.each([[[]], [[0]]])('finds none for the minutes %j', minutes => {
    expect(getSplitIndexes(createPoints(minutes))).toEqual([]);
  });
});

describe('suggestSplitIndex', () => {
  it('suggests the longest pause at one location', () => {
    expect(suggestSplitIndex(createPoints([0, 5, 65, 70]))).toBe(2);
  });

  it('prefers a move of over 500 m to a pause of an hour', () => {
    const photos = [...createPoints([0, 60]), ...createPoints([75], TREVI_FOUNTAIN)];

    expect(suggestSplitIndex(photos)).toBe(2);
  });
});

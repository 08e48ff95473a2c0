import { describeOmissions, formatTimeLeft } from './showContents';

const WHOLE_TRIP = {
  totalCount: 30,
  readyCount: 10,
  pendingCount: 20,
  unselectedCount: 0,
  unavailableCount: 0,
  overBudgetCount: 0,
  isStorageFull: false,
};

describe('describeOmissions', () => {
  it('does not count pending slides as omitted', () => {
    expect(describeOmissions(WHOLE_TRIP)).toBeNull();
  });

  it('says how many photos of a large trip the show holds', () => {
    const contents = { ...WHOLE_TRIP, totalCount: 5000, pendingCount: 1190, unselectedCount: 3800 };

    expect(describeOmissions(contents)?.title).toBe('Showing 1,200 of 5,000 photos.');
  });

  it('gives every reason', () => {
    const contents = { ...WHOLE_TRIP, pendingCount: 17, unavailableCount: 2, overBudgetCount: 1 };

    expect(describeOmissions(contents)?.message).toBe(
      '2 can’t be opened on this phone. 1 is too large to fit.',
    );
  });
});

describe('formatTimeLeft', () => {
  it.each([
    [120.1, '2 h'],
    [117.5, '1 h 58'],
    [65, '1 h 05'],
    [59, '59 min'],
    [-1, '1 min'],
  ])('formats %d minutes as %s', (minutes, expected) => {
    expect(formatTimeLeft(minutes * 60_000)).toBe(expected);
  });
});

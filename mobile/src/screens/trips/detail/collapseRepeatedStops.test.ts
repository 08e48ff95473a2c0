import { collapseRepeatedStops } from './collapseRepeatedStops';

function createItems(names: string[], headingIndex = 0) {
  return names.map((name, index) => ({
    heading: index === headingIndex ? 'day 1' : null,
    stop: { id: `stop-${index}`, name },
  }));
}

function getStopCounts(
  items: ReturnType<typeof createItems>,
  selectedStopId: string | null = null,
) {
  return collapseRepeatedStops(items, selectedStopId).map(row => row.stops.length);
}

test('three consecutive stops with one name share a row', () => {
  expect(getStopCounts(createItems(['Oslo', 'Oslo', 'Oslo', 'Frogner', 'Oslo']))).toEqual([
    3, 1, 1,
  ]);
});

test('two stops with one name keep their rows', () => {
  expect(getStopCounts(createItems(['Oslo', 'Oslo']))).toEqual([1, 1]);
});

test('a heading starts a new row', () => {
  expect(getStopCounts(createItems(['Oslo', 'Oslo', 'Oslo', 'Oslo'], 3))).toEqual([3, 1]);
});

test('selecting a stop expands its row', () => {
  expect(getStopCounts(createItems(['Oslo', 'Oslo', 'Oslo']), 'stop-1')).toEqual([1, 1, 1]);
});

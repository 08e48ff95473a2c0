import type { MarkerGroup } from './markerGroups';
import type { RouteStop } from './routeStop';

const MAX_LIST_LENGTH = 8;
const MAX_SPOKEN_RANGE_COUNT = 3;

function formatRanges(numbers: readonly number[], separator: string): string[] {
  const ranges: { first: number; last: number }[] = [];
  for (const number of numbers) {
    const range = ranges[ranges.length - 1];
    if (range?.last === number - 1) {
      range.last = number;
    } else {
      ranges.push({ first: number, last: number });
    }
  }
  return ranges.map(({ first, last }) =>
    first === last ? `${first}` : `${first}${separator}${last}`,
  );
}

/** Formats ascending stop numbers as "4", "1–5", "1–3, 9" or, if that is too long, "1–3…". */
export function formatStopNumbers(numbers: readonly number[]): string {
  const ranges = formatRanges(numbers, '–');
  const list = ranges.join(', ');
  return ranges.length === 1 || list.length <= MAX_LIST_LENGTH ? list : `${ranges[0]}…`;
}

/** The same numbers for a screen reader: "Stop 4", "Stops 1 to 3, 9" or "12 stops from stop 2". */
export function describeStopNumbers(numbers: readonly number[]): string {
  const ranges = formatRanges(numbers, ' to ');
  if (ranges.length > MAX_SPOKEN_RANGE_COUNT) {
    return `${numbers.length} stops from stop ${numbers[0]}`;
  }
  return `${numbers.length === 1 ? 'Stop' : 'Stops'} ${ranges.join(', ')}`;
}

/** Names merged stops by the city that holds most of them, and other stops by their anchor. */
export function getGroupName({ anchor, items }: MarkerGroup<RouteStop>): string {
  if (items.length === 1) {
    return anchor.name;
  }
  const stopCountsByCity = new Map<string, number>();
  let name = anchor.name;
  let maxStopCount = 0;
  for (const { city, isInCity } of items) {
    if (city && isInCity) {
      const stopCount = (stopCountsByCity.get(city) ?? 0) + 1;
      stopCountsByCity.set(city, stopCount);
      if (stopCount > maxStopCount) {
        name = city;
        maxStopCount = stopCount;
      }
    }
  }
  return name;
}

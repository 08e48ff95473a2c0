import { maxBy } from 'es-toolkit';

import { groupConsecutive } from '../groupConsecutive';
import type { MarkerGroup } from './markerGroups';
import type { MapStop } from './mapStop';

const MAX_BADGE_LENGTH = 7;
const MAX_SPOKEN_RANGE_COUNT = 3;

function formatRanges(numbers: readonly number[], separator: string): string[] {
  return groupConsecutive(numbers, (previous, next) => next === previous + 1).map(range =>
    range.length === 1 ? `${range[0]}` : `${range[0]}${separator}${range.at(-1)}`,
  );
}

/** Formats ascending stop numbers as "4", "1–5", "1–3, 9" or, if that is too long, "1–3+". */
export function formatStopNumbers(numbers: readonly number[]): string {
  const ranges = formatRanges(numbers, '–');
  const candidates = [ranges.join(', '), `${ranges[0]}+`];
  return candidates.find(text => text.length <= MAX_BADGE_LENGTH) ?? `${numbers[0]}+`;
}

/** The same numbers for a screen reader: "Stop 4", "Stops 1 to 3, 9" or "12 stops from stop 2". */
export function describeStopNumbers(numbers: readonly number[]): string {
  const ranges = formatRanges(numbers, ' to ');
  if (ranges.length > MAX_SPOKEN_RANGE_COUNT) {
    return `${numbers.length} stops from stop ${numbers[0]}`;
  }
  return `${numbers.length === 1 ? 'Stop' : 'Stops'} ${ranges.join(', ')}`;
}

export function countStopsByCity(stops: readonly MapStop[]): Map<string, number> {
  const stopCounts = new Map<string, number>();
  for (const { city, isInCity } of stops) {
    if (city && isInCity) {
      stopCounts.set(city, (stopCounts.get(city) ?? 0) + 1);
    }
  }
  return stopCounts;
}

/**
 * A merged marker takes the name of a city if it holds most of the route's stops in that city.
 * Any other marker takes its anchor's name, so that a city trip does not repeat the city's.
 */
export function getGroupName(
  { anchor, items }: MarkerGroup<MapStop>,
  routeStopCounts: ReadonlyMap<string, number>,
): string {
  if (items.length === 1) {
    return anchor.name;
  }
  const cities = [...countStopsByCity(items)]
    .map(([name, stopCount]) => ({ name, stopCount }))
    .filter(({ name, stopCount }) => stopCount > (routeStopCounts.get(name) ?? 0) / 2);
  return maxBy(cities, city => city.stopCount)?.name ?? anchor.name;
}

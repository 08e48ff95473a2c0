import { sortBy, sumBy } from 'es-toolkit';

import { countDays, type DateRange } from '../time';

/** A day that several of `trips` cover counts once. */
export function countTravelDays(trips: readonly DateRange[]): number {
  const mergedRanges: DateRange[] = [];
  for (const { startDate, endDate } of sortBy(trips, ['startDate'])) {
    const previousRange = mergedRanges.at(-1);
    if (!previousRange || startDate > previousRange.endDate) {
      mergedRanges.push({ startDate, endDate });
    } else if (endDate > previousRange.endDate) {
      previousRange.endDate = endDate;
    }
  }
  return sumBy(mergedRanges, countDays);
}

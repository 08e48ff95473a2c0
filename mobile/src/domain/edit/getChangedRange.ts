import { compact } from 'es-toolkit';

import type { DateRange, TimeRange } from '../time';
import type { TimedPoint } from '../trips/outliers';
import { getScanRange } from '../trips/tripDates';

/** The capture times that a rescan affects, or null for none. `newPhotos` are in time order. */
export function getChangedRange(
  oldDates: DateRange,
  newDates: DateRange,
  newPhotos: TimedPoint[],
): TimeRange | null {
  const times = compact([newPhotos.at(0), newPhotos.at(-1)]).map(photo => photo.takenAt);
  for (const bound of ['startDate', 'endDate'] as const) {
    const [startDate, endDate] = [oldDates[bound], newDates[bound]].sort();
    if (startDate !== endDate) {
      const { startTime, endTime } = getScanRange({ startDate, endDate });
      times.push(startTime, endTime);
    }
  }
  return times.length === 0 ? null : { startTime: Math.min(...times), endTime: Math.max(...times) };
}

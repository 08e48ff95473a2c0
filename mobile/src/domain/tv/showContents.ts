import { millisecondsInMinute, minutesInHour } from 'date-fns/constants';
import { clamp, compact } from 'es-toolkit';

import { formatCount, formatNumber } from '../format';
import { MAX_SHOW_DURATION_MS } from './limits';

/** Counts of photos and videos together. */
export interface ShowContents {
  /** Every visible one of the trip. */
  totalCount: number;
  readyCount: number;
  /** Still to be prepared. */
  pendingCount: number;
  /** Beyond `MAX_MEDIA_COUNT`. */
  unselectedCount: number;
  /** Not on this phone, or not readable now. */
  unavailableCount: number;
  /** Beyond `DISK_BUDGET_BYTES`. */
  overBudgetCount: number;
  isStorageFull: boolean;
}

export interface OmissionNotice {
  title: string;
  message: string;
}

/** Null when the show holds the whole trip. */
export function describeOmissions(contents: ShowContents): OmissionNotice | null {
  const { totalCount, unselectedCount, unavailableCount, overBudgetCount } = contents;
  const includedCount = contents.readyCount + contents.pendingCount;
  if (includedCount === totalCount) {
    return null;
  }
  const reasons = compact([
    contents.isStorageFull && 'Your phone ran out of space. Free some up and start again.',
    unselectedCount > 0 && 'They’re picked from across the trip, to fit in 2 hours.',
    unavailableCount > 0 && `${formatNumber(unavailableCount)} can’t be opened on this phone.`,
    overBudgetCount > 0 && `${formatCount(overBudgetCount, 'is', 'are')} too large to fit.`,
  ]);
  return {
    title: `Showing ${formatNumber(includedCount)} of ${formatCount(totalCount, 'photo')}.`,
    message: reasons.join(' '),
  };
}

/** "2 h", "1 h 58" or "12 min", rounded up to a minute. */
export function formatTimeLeft(durationMs: number): string {
  const totalMinutes = Math.ceil(clamp(durationMs, 1, MAX_SHOW_DURATION_MS) / millisecondsInMinute);
  const hours = Math.floor(totalMinutes / minutesInHour);
  const minutes = totalMinutes % minutesInHour;
  if (hours === 0) {
    return `${minutes} min`;
  }
  return minutes === 0 ? `${hours} h` : `${hours} h ${String(minutes).padStart(2, '0')}`;
}

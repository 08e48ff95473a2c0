import { millisecondsInHour } from 'date-fns/constants';

export const MIN_SECONDS_PER_SLIDE = 3;
export const MAX_SECONDS_PER_SLIDE = 30;
export const MAX_SHOW_DURATION_MS = 2 * millisecondsInHour;

/** Fills `MAX_SHOW_DURATION_MS` at the default 6 seconds per slide. */
export const MAX_MEDIA_COUNT = 1200;

/** The budgets are separate, so that a few long videos cannot displace the photos. */
export const DISK_BUDGET_BYTES = { photo: 600_000_000, video: 400_000_000 };

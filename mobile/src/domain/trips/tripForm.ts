import * as z from 'zod/mini';

import { MAX_TRIP_DAY_COUNT, MAX_TRIP_TITLE_LENGTH } from '../records';
import { countDays } from '../time';

export const tripTitleSchema = z
  .string()
  .check(
    z.trim(),
    z.minLength(1, 'Give your trip a title.'),
    z.maxLength(
      MAX_TRIP_TITLE_LENGTH,
      `A title can have up to ${MAX_TRIP_TITLE_LENGTH} characters.`,
    ),
  );

export const tripDatesSchema = z.object({ startDate: z.iso.date(), endDate: z.iso.date() }).check(
  z.refine(dates => dates.endDate >= dates.startDate, 'The end date can’t be before the start.'),
  z.refine(
    dates => countDays(dates) <= MAX_TRIP_DAY_COUNT,
    `A trip can last up to ${MAX_TRIP_DAY_COUNT} days.`,
  ),
);

import { existsSync, statSync } from 'node:fs';
import path from 'node:path';

import { type Command, InvalidArgumentError } from 'commander';
import { z } from 'zod';

import { MAX_TRIP_DAY_COUNT } from '../../mobile/src/domain/records';
import { type CalendarDate, countDays, type DateRange } from '../../mobile/src/domain/time';

/** npm runs scripts in the project root, and records the caller's directory in `INIT_CWD`. */
export function resolvePath(value: string): string {
  return path.resolve(process.env.INIT_CWD ?? '', value);
}

export function parseOutputPath(value: string): string {
  const outputPath = resolvePath(value);
  if (!existsSync(path.dirname(outputPath))) {
    throw new InvalidArgumentError('Its directory does not exist.');
  }
  const hasContent = existsSync(outputPath) && statSync(outputPath).size > 0;
  if (hasContent && path.extname(outputPath).toLowerCase() !== '.pdf') {
    throw new InvalidArgumentError('It exists, and only a .pdf file is overwritten.');
  }
  return outputPath;
}

function parseDate(value: string): CalendarDate {
  if (!z.iso.date().safeParse(value).success) {
    throw new InvalidArgumentError('Expected a calendar date as YYYY-MM-DD.');
  }
  return value;
}

function validateDateRange(dates: DateRange): void {
  const dayCount = countDays(dates);
  if (dayCount < 1) {
    throw new Error(`--end-date ${dates.endDate} is before --start-date ${dates.startDate}`);
  }
  if (dayCount > MAX_TRIP_DAY_COUNT) {
    throw new Error(`the dates must span at most ${MAX_TRIP_DAY_COUNT} days, got ${dayCount}`);
  }
}

export function addDateOptions(command: Command): Command {
  return command
    .requiredOption('--start-date <date>', 'first day, as YYYY-MM-DD', parseDate)
    .requiredOption('--end-date <date>', 'last day, as YYYY-MM-DD', parseDate)
    .hook('preAction', () => validateDateRange(command.opts<DateRange>()));
}

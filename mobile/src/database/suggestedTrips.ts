import { sql } from 'kysely';

import type { SuggestedTrip } from '../domain/suggestions/suggestedTrip';
import type { CalendarDate, DateRange } from '../domain/time';
import { splitIntoBatches } from './batches';
import type { Database } from './schema';

const SUGGESTED_DAY_COUNT = sql`julianday(suggestion.endDate) - julianday(suggestion.startDate) + 1`;
const SHARED_DAY_COUNT = sql`julianday(min(suggestion.endDate, answered.endDate))
  - julianday(max(suggestion.startDate, answered.startDate)) + 1`;

/** Newest first, without those of which trips and dismissed suggestions cover half the days. */
export function getOpenSuggestions(database: Database): Promise<SuggestedTrip[]> {
  const answeredDates = database
    .selectFrom('visibleTrips')
    .select(['startDate', 'endDate'])
    .unionAll(database.selectFrom('dismissedDates').select(['startDate', 'endDate']));
  return database
    .selectFrom('suggestedTrips as suggestion')
    .leftJoin(answeredDates.as('answered'), join =>
      join
        .onRef('answered.startDate', '<=', 'suggestion.endDate')
        .onRef('answered.endDate', '>=', 'suggestion.startDate'),
    )
    .groupBy('suggestion.startDate')
    .having(sql<boolean>`2 * total(${SHARED_DAY_COUNT}) < ${SUGGESTED_DAY_COUNT}`)
    .selectAll('suggestion')
    .orderBy('suggestion.startDate', 'desc')
    .execute();
}

/** Keeps the stored suggestions that start before `sinceDate`. */
export function replaceSuggestions(
  database: Database,
  suggestions: SuggestedTrip[],
  sinceDate: CalendarDate,
): Promise<void> {
  return database.transaction().execute(async transaction => {
    await transaction.deleteFrom('suggestedTrips').where('startDate', '>=', sinceDate).execute();
    for (const batch of splitIntoBatches(suggestions)) {
      await transaction.replaceInto('suggestedTrips').values(batch).execute();
    }
  });
}

export async function dismissDates(
  database: Database,
  { startDate, endDate }: DateRange,
): Promise<void> {
  await database.replaceInto('dismissedDates').values({ startDate, endDate }).execute();
}

export async function restoreDates(database: Database, { startDate }: DateRange): Promise<void> {
  await database.deleteFrom('dismissedDates').where('startDate', '=', startDate).execute();
}

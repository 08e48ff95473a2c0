import type { SuggestedTrip } from '../domain/suggestions/suggestedTrip';
import type { CalendarDate, DateRange } from '../domain/time';
import { splitIntoBatches } from './batches';
import type { Database } from './schema';

/** Newest first, without those that share a day with a trip or with a dismissed suggestion. */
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
    .where('answered.startDate', 'is', null)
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

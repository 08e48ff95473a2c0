import { uniqBy } from 'es-toolkit';

import type { Award } from '../domain/records';
import { getAwardId } from '../domain/trips/recordIds';
import { splitIntoBatches } from './batches';
import type { Database, VisitRow } from './schema';

export function getAwards(database: Database): Promise<Award[]> {
  return database
    .selectFrom('awards')
    .select(['id', 'kind', 'key', 'earnedAt', 'tripId'])
    .execute();
}

/**
 * The earliest visit to each country, city and landmark across the visible trips. When two trips
 * share that visit, it is credited to the trip that was created first.
 */
export async function getFirstVisits(database: Database): Promise<VisitRow[]> {
  const visits = await database
    .selectFrom('visits')
    .innerJoin('visibleTrips', 'visibleTrips.id', 'visits.tripId')
    .selectAll('visits')
    .orderBy('visitedAt')
    .orderBy('createdAt')
    .orderBy('tripId')
    .execute();
  return uniqBy(visits, getAwardId);
}

export async function replaceVisits(
  database: Database,
  tripId: string,
  visits: Omit<VisitRow, 'tripId'>[],
): Promise<void> {
  await database.deleteFrom('visits').where('tripId', '=', tripId).execute();
  for (const batch of splitIntoBatches(visits)) {
    await database
      .insertInto('visits')
      .values(batch.map(visit => ({ ...visit, tripId })))
      .execute();
  }
}

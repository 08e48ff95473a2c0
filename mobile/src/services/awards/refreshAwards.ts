import { differenceBy, groupBy, isEqual, keyBy } from 'es-toolkit';

import { getAwards } from '../../database/awards';
import { deleteRecords, saveRecords } from '../../database/records';
import type { Database, VisitRow } from '../../database/schema';
import { getFirstVisits } from '../../database/visits';
import type { Award } from '../../domain/records';
import { getAwardId } from '../../domain/trips/recordIds';

function toAward({ kind, key, visitedAt, tripId }: VisitRow): Award & { tripId: string } {
  return { id: getAwardId({ kind, key }), kind, key, earnedAt: visitedAt, tripId };
}

/**
 * Makes the award records match the visits of the visible trips, writing only what differs.
 * Resolves with the ids that it wrote or deleted.
 */
export async function refreshAwards(database: Database): Promise<string[]> {
  const earnedAwards = (await getFirstVisits(database)).map(toAward);
  const storedAwards = await getAwards(database);
  const storedAwardsById = keyBy(storedAwards, getAwardId);

  const changedAwards = earnedAwards.filter(award => !isEqual(award, storedAwardsById[award.id]));
  for (const tripAwards of Object.values(groupBy(changedAwards, award => award.tripId))) {
    await saveRecords(database, 'award', tripAwards);
  }
  const lostAwards = differenceBy(storedAwards, earnedAwards, getAwardId);
  await deleteRecords(database, 'award', lostAwards.map(getAwardId));
  return [...changedAwards, ...lostAwards].map(getAwardId);
}

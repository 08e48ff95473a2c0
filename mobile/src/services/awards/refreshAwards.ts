import { groupBy } from 'es-toolkit';

import { getChangedAwards, getLostAwards } from '../../database/awards';
import { deleteRecords, saveRecords } from '../../database/records';
import type { Database } from '../../database/schema';
import { getAwardId } from '../../domain/trips/recordIds';

/**
 * Makes the award records match the visits of the visible trips, writing only what differs.
 * Resolves with the ids that it wrote or deleted.
 */
export async function refreshAwards(database: Database): Promise<string[]> {
  const changedAwards = await getChangedAwards(database);
  for (const tripAwards of Object.values(groupBy(changedAwards, award => award.tripId))) {
    const records = tripAwards.map(award => ({ ...award, id: getAwardId(award) }));
    await saveRecords(database, 'award', records);
  }
  const lostAwards = await getLostAwards(database);
  await deleteRecords(database, 'award', lostAwards.map(getAwardId));
  return [...changedAwards, ...lostAwards].map(getAwardId);
}

import type { NotNull } from 'kysely';

import type { Award } from '../domain/records';
import type { Database } from './schema';
import { selectFirstVisits, selectVisibleVisits } from './visits';

export function getAwards(database: Database): Promise<Award[]> {
  return database
    .selectFrom('awards')
    .select(['id', 'kind', 'key', 'earnedAt', 'tripId'])
    .execute();
}

type EarnedAward = Pick<Award, 'kind' | 'key' | 'earnedAt'> & { tripId: string };

/** The awards that the visits earn, except those that are already stored exactly so. */
export function getChangedAwards(database: Database): Promise<EarnedAward[]> {
  const storedAwards = database.selectFrom('awards').select(['kind', 'key', 'earnedAt', 'tripId']);
  return selectFirstVisits(database)
    .select(['kind', 'key', 'visitedAt as earnedAt', 'tripId'])
    .except(storedAwards.$narrowType<{ earnedAt: NotNull; tripId: NotNull }>())
    .execute();
}

/** The stored awards that no visit earns. */
export function getLostAwards(database: Database): Promise<Pick<Award, 'kind' | 'key'>[]> {
  return database
    .selectFrom('awards')
    .select(['kind', 'key'])
    .except(selectVisibleVisits(database).select(['kind', 'key']))
    .execute();
}

export async function isAwardEarned(database: Database, awardId: string): Promise<boolean> {
  const award = await database
    .selectFrom('awards')
    .select('id')
    .where('id', '=', awardId)
    .where('earnedAt', 'is not', null)
    .executeTakeFirst();
  return award !== undefined;
}

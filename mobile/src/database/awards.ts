import type { Award } from '../domain/records';
import type { Database } from './schema';

export function getAwards(database: Database): Promise<Award[]> {
  return database
    .selectFrom('awards')
    .select(['id', 'kind', 'key', 'earnedAt', 'tripId'])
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

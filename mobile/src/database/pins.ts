import type { Pin } from '../domain/records';
import type { Database } from './schema';

export function getPins(database: Database): Promise<Pin[]> {
  return database
    .selectFrom('visiblePins')
    .select(['id', 'lat', 'lon', 'name', 'note'])
    .orderBy('id')
    .execute();
}

import type { Migration } from 'kysely';

import { createRecords } from './001-createRecords';

/** They run in the order of their keys. A released migration is never edited. */
export const MIGRATIONS: Record<string, Migration> = {
  '001-createRecords': createRecords,
};

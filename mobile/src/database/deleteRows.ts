import type { RecordKind } from '../domain/records';
import { TABLE_BY_KIND } from './recordTables';
import type { Database, SyncColumns } from './schema';

interface DeletedRow extends SyncColumns {
  id: string;
  tripId?: string | null;
}

/** Resolves with what the tombstones of these rows need. */
export function deleteRows(
  database: Database,
  kind: RecordKind,
  ids: string[],
): Promise<DeletedRow[]> {
  return database.deleteFrom(TABLE_BY_KIND[kind]).where('id', 'in', ids).returningAll().execute();
}

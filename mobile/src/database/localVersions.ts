import { sql } from 'kysely';

import type { RecordKind } from '../domain/records';
import type { LocalVersion } from '../domain/sync/mergeRules';
import { TABLE_BY_KIND } from './recordTables';
import type { Database } from './schema';

/** The live row or the tombstone of each of `ids` that has one. */
export async function getLocalVersions(
  database: Database,
  kind: RecordKind,
  ids: string[],
): Promise<Map<string, LocalVersion>> {
  const { rows } = await sql<LocalVersion & { id: string }>`
    with ids as (select value from json_each(${ids}))
    select id, updatedAt, isDirty, 0 as isDeleted from ${sql.table(TABLE_BY_KIND[kind])}
    where id in ids
    union all
    select id, updatedAt, isDirty, 1 from tombstones where id in ids and kind = ${kind}
  `.execute(database);
  return new Map(rows.map(row => [row.id, row]));
}

import { invert } from 'es-toolkit';
import { type Expression, sql, type SqlBool } from 'kysely';

import type { RecordKind } from '../domain/records';
import type { RecordVersion } from '../domain/sync/recordVersion';
import { SYNCED_TABLES, type SyncedTable, TABLE_BY_KIND } from './recordTables';
import type { Database, SyncColumns } from './schema';

/** Converting this many records leaves the UI responsive. */
export const PAGE_SIZE = 250;

const KIND_BY_TABLE = invert(TABLE_BY_KIND);

export type StoredRecord = RecordVersion & SyncColumns;

/** A condition on `SyncColumns`, which every synced table has. */
export type RecordFilter = Expression<SqlBool>;

type Row = SyncColumns & { rowNumber: number; id: string; kind?: RecordKind };

function toStoredRecord(table: SyncedTable, row: Row): StoredRecord {
  const { rowNumber, id, ownerId, updatedAt, isDirty, ...data } = row;
  const content =
    table === 'tombstones' ? { kind: row.kind, data: null } : { kind: KIND_BY_TABLE[table], data };
  return { id, ownerId, updatedAt, isDirty, ...content } as StoredRecord;
}

/**
 * Returns a function that reads the next page of the records that match `filter`, across all synced
 * tables, and an empty page at the end. It reads no row twice, even one that still matches.
 */
export function createPageReader(
  filter: RecordFilter,
  pageSize = PAGE_SIZE,
): (database: Database) => Promise<StoredRecord[]> {
  let tableIndex = 0;
  let lastRowNumber = 0;

  return async database => {
    const records: StoredRecord[] = [];
    while (records.length < pageSize && tableIndex < SYNCED_TABLES.length) {
      const table = SYNCED_TABLES[tableIndex];
      const { rows } = await sql<Row>`
        select rowid as rowNumber, * from ${sql.table(table)}
        where (${filter}) and rowid > ${lastRowNumber}
        order by rowid limit ${pageSize - records.length}`.execute(database);
      records.push(...rows.map(row => toStoredRecord(table, row)));
      if (records.length < pageSize) {
        tableIndex += 1;
        lastRowNumber = 0;
      } else {
        lastRowNumber = rows[rows.length - 1].rowNumber;
      }
    }
    return records;
  };
}

export async function countRecords(database: Database, filter: RecordFilter): Promise<number> {
  const counts = SYNCED_TABLES.map(
    table => sql`(select count(*) from ${sql.table(table)} where ${filter})`,
  );
  const query = sql<{ recordCount: number }>`select ${sql.join(counts, sql` + `)} as recordCount`;
  return (await query.execute(database)).rows[0].recordCount;
}

export const VISIBLE_RECORDS: RecordFilter = sql`ownerId is null or ownerId = (select visibleOwnerId from deviceState)`;

export function createDirtyFilter(ownerId: string | null): RecordFilter {
  // SQLite uses the partial indexes only when the 1 is a literal.
  return sql`isDirty = 1 and ownerId = ${ownerId}`;
}

import { groupBy } from 'es-toolkit';
import { sql } from 'kysely';

import { createPageReader, PAGE_SIZE, type StoredRecord } from './recordPages';
import { getTableName, TABLE_BY_KIND } from './recordTables';
import type { ArchivedRecordRow, Database } from './schema';

function parseArchivedRow({ dataJson, ...columns }: ArchivedRecordRow): StoredRecord {
  return { ...columns, data: JSON.parse(dataJson) as unknown } as StoredRecord;
}

/** Moves a page of other accounts' records into the archive, and resolves with their number. */
export async function archiveHiddenPage(
  database: Database,
  visibleOwnerId: string,
): Promise<number> {
  const readPage = createPageReader(sql`ownerId <> ${visibleOwnerId}`);
  const page = await readPage(database);
  for (const records of Object.values(groupBy(page, getTableName))) {
    const ids = records.map(record => record.id);
    const rows = records.map(({ data, ...row }) => ({ ...row, dataJson: JSON.stringify(data) }));
    await database
      .replaceInto('archivedRecords')
      .values(rows as ArchivedRecordRow[])
      .execute();
    await database.deleteFrom(getTableName(records[0])).where('id', 'in', ids).execute();
  }
  return page.length;
}

/** Removes a page of the records of `ownerId` from the archive, and resolves with it. */
export async function takeArchivedPage(
  database: Database,
  ownerId: string,
): Promise<StoredRecord[]> {
  const { rows } = await sql<ArchivedRecordRow>`
    delete from archivedRecords
    where rowid in (select rowid from archivedRecords where ownerId = ${ownerId} limit ${PAGE_SIZE})
    returning *`.execute(database);
  return rows.map(parseArchivedRow);
}

export async function getArchivedPage(database: Database, offset: number): Promise<StoredRecord[]> {
  const rows = await database
    .selectFrom('archivedRecords')
    .selectAll()
    .orderBy(sql`rowid`)
    .limit(PAGE_SIZE)
    .offset(offset)
    .execute();
  return rows.map(parseArchivedRow);
}

/** Counts the archived trips or pins that the visible account neither has nor has deleted. */
export async function countCopyableRecords(
  database: Database,
  kind: 'trip' | 'pin',
): Promise<number> {
  const rows = await database
    .selectFrom('archivedRecords')
    .select('id')
    .distinct()
    // Naming the owners lets SQLite use the primary key.
    .where('ownerId', 'in', database.selectFrom('accounts').select('userId'))
    .where('ownerId', '<>', database.selectFrom('deviceState').select('visibleOwnerId'))
    .where('kind', '=', kind)
    .where('dataJson', '<>', 'null')
    .where('id', 'not in', database.selectFrom(TABLE_BY_KIND[kind]).select('id'))
    .where('id', 'not in', database.selectFrom('tombstones').select('id'))
    .execute();
  return rows.length;
}

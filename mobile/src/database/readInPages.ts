import { type SelectQueryBuilder, sql } from 'kysely';

import type { Checkpoint } from '../domain/mapInBatches';
import type { Timestamp } from '../domain/time';

const ROWS_PER_PAGE = 500;

interface PageOptions<TimeColumn> {
  timeColumn: TimeColumn;
  startTime?: Timestamp;
  checkpoint?: Checkpoint;
}

/**
 * Reads the rows of `query` from `startTime` on, in the order of `timeColumn`. Converting the rows
 * of a long trip at once would block the UI.
 */
export async function readInPages<
  Tables,
  Table extends keyof Tables,
  TimeColumn extends string,
  Row extends Record<TimeColumn, Timestamp> & { id: string },
>(
  query: SelectQueryBuilder<Tables, Table, Row>,
  { timeColumn, startTime = Number.MIN_SAFE_INTEGER, checkpoint }: PageOptions<TimeColumn>,
): Promise<Row[]> {
  const sortKey = sql`${sql.ref(timeColumn)}, id`;
  const rows: Row[] = [];
  let page: Row[];
  do {
    await checkpoint?.();
    const lastRow = rows.at(-1);
    page = await query
      .where(
        sql<boolean>`(${sortKey}) > (${lastRow?.[timeColumn] ?? startTime}, ${lastRow?.id ?? ''})`,
      )
      .orderBy(sortKey)
      .limit(ROWS_PER_PAGE)
      .execute();
    rows.push(...page);
  } while (page.length === ROWS_PER_PAGE);
  return rows;
}

import { get, set } from 'idb-keyval';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';

import type { DatabaseDriver } from '../../../mobile/src/platform/databaseDriver';
import { createSqlJsDriver } from '../../fakes/sqlJsDriver';
import { getSettings } from '../phoneSettings';
import { injectFault } from './injectFault';
import { persistWrites } from './persistWrites';

const DATABASE_KEY = 'database';

export async function createBrowserDatabaseDriver(): Promise<DatabaseDriver> {
  const driver = await createSqlJsDriver({ wasmUrl, bytes: await get<Uint8Array>(DATABASE_KEY) });
  const savedDriver = getSettings().isDatabaseSaved
    ? persistWrites(driver, bytes => set(DATABASE_KEY, bytes))
    : driver;
  return {
    executeSql: injectFault(
      (sql, parameters) => savedDriver.executeSql(sql, parameters),
      () => getSettings().databaseFault,
    ),
  };
}

import { expose, proxy, type ProxyMarked } from 'comlink';
import { get, set } from 'idb-keyval';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';

import type { DatabaseDriver } from '../../../mobile/src/platform/databaseDriver';
import { createSqlJsDriver } from '../../fakes/sqlJsDriver';
import { persistWrites } from './persistWrites';

const DATABASE_KEY = 'database';

async function openDriver({
  isSaved,
}: {
  isSaved: boolean;
}): Promise<DatabaseDriver & ProxyMarked> {
  const driver = await createSqlJsDriver({ wasmUrl, bytes: await get<Uint8Array>(DATABASE_KEY) });
  return proxy(isSaved ? persistWrites(driver, bytes => set(DATABASE_KEY, bytes)) : driver);
}

export type OpenDriver = typeof openDriver;

expose(openDriver);

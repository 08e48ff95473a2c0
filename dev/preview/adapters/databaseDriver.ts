import { wrap } from 'comlink';

import type { DatabaseDriver } from '../../../mobile/src/platform/databaseDriver';
import { getSettings } from '../phoneSettings';
import type { OpenDriver } from './databaseWorker';
import { injectFault } from './injectFault';

/** SQLite runs in a worker, so that the UI goes on during a statement, as it does on a phone. */
export async function createBrowserDatabaseDriver(): Promise<DatabaseDriver> {
  const worker = new Worker(new URL('./databaseWorker.ts', import.meta.url), { type: 'module' });
  const driver = await wrap<OpenDriver>(worker)({ isSaved: getSettings().isDatabaseSaved });
  return {
    executeSql: injectFault(
      (sql, parameters) => driver.executeSql(sql, parameters),
      () => getSettings().databaseFault,
    ),
  };
}

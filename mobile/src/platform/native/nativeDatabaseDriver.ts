import { type DB, open } from '@op-engineering/op-sqlite';

import type { DatabaseDriver } from '../databaseDriver';

function openConnection(): DB {
  const connection = open({ name: 'wayprint.sqlite' });
  connection.executeSync('PRAGMA journal_mode = WAL');
  // Android 12 and older give SQLite no temporary directory, so a large sort would fail.
  connection.executeSync('PRAGMA temp_store = MEMORY');
  return connection;
}

/**
 * Parameters need no conversion: op-sqlite binds a boolean as 0 or 1, and an integer above 32 bits
 * as a double, which an INTEGER column stores exactly.
 */
export function createNativeDatabaseDriver(): DatabaseDriver {
  let connection: DB | undefined;

  return {
    async executeSql(sql, parameters) {
      // Opening here turns a failure into a rejection that the app can show and retry.
      connection ??= openConnection();
      const { rows } = await connection.execute(sql, parameters);
      return rows;
    },
  };
}

import { Kysely, Migrator } from 'kysely';

import { createSqlJsDriver } from '../../../../dev/fakes/sqlJsDriver';
import { createDialect } from '../dialect';
import { openDatabase } from '../openDatabase';
import { MIGRATIONS } from '.';

async function upgradeFirstVersion(insertStatement: string) {
  const driver = await createSqlJsDriver();
  await new Migrator({
    db: new Kysely({ dialect: createDialect(driver) }),
    provider: { getMigrations: async () => MIGRATIONS },
  }).migrateUp();
  await driver.executeSql(insertStatement, []);
  return openDatabase(driver);
}

it('drops the cached assets, which lack the new columns', async () => {
  const database = await upgradeFirstVersion("insert into scannedAssets values ('a', 1, 2, 3, 0)");

  expect(await database.selectFrom('scannedAssets').selectAll().execute()).toEqual([]);
});

it('keeps the dismissed suggestions', async () => {
  const database = await upgradeFirstVersion(
    "insert into dismissedDates values ('2025-05-03', '2025-05-07')",
  );

  expect(await database.selectFrom('dismissedDates').selectAll().execute()).toEqual([
    { startDate: '2025-05-03', endDate: '2025-05-07' },
  ]);
});

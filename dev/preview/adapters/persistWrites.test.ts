import { createSqlJsDriver } from '../../fakes/sqlJsDriver';
import { persistWrites } from './persistWrites';

const SCHEMA = [
  'PRAGMA foreign_keys = ON',
  'CREATE TABLE trips (id INTEGER PRIMARY KEY)',
  'CREATE TABLE stops (tripId INTEGER REFERENCES trips)',
];

/** Resolves with the trips that a reload would find after `statements`. */
async function getSavedTrips(statements: string[]) {
  let bytes: Uint8Array | undefined;
  const driver = persistWrites(await createSqlJsDriver(), async savedBytes => {
    bytes = savedBytes;
  });
  for (const sql of [...SCHEMA, ...statements]) await driver.executeSql(sql, []);
  const reloadedDriver = await createSqlJsDriver({ bytes });
  return reloadedDriver.executeSql('SELECT id FROM trips', []);
}

it('saves a write before it resolves', async () => {
  expect(await getSavedTrips(['INSERT INTO trips VALUES (1)'])).toEqual([{ id: 1 }]);
});

it('saves a transaction on commit', async () => {
  const trips = await getSavedTrips(['BEGIN', 'INSERT INTO trips VALUES (1)', 'COMMIT']);

  expect(trips).toEqual([{ id: 1 }]);
});

it('saves nothing of an open transaction', async () => {
  expect(await getSavedTrips(['BEGIN', 'INSERT INTO trips VALUES (1)'])).toEqual([]);
});

it('still enforces foreign keys after a save', async () => {
  await expect(getSavedTrips(['INSERT INTO stops VALUES (7)'])).rejects.toThrow('FOREIGN KEY');
});

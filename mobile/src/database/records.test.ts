import { createTestContext, createTestTrip } from '../../../dev/testing/testContext';
import { updateDeviceState } from './deviceState';
import { deleteRecords, saveRecords, updateRecords } from './records';
import type { Database } from './schema';

const PIN = { id: 'pin-1', lat: 1, lon: 2, name: 'Bakery', note: '' };

function setClock(time: number) {
  jest.spyOn(Date, 'now').mockReturnValue(time);
}

function getPinRow(database: Database) {
  return database.selectFrom('pins').selectAll().executeTakeFirst();
}

async function createDatabaseWithPin() {
  const { database } = await createTestContext();
  setClock(5000);
  await saveRecords(database, 'pin', [PIN]);
  return database;
}

afterEach(() => jest.restoreAllMocks());

it('marks a new record dirty and stamps it with the clock', async () => {
  const database = await createDatabaseWithPin();

  expect(await getPinRow(database)).toEqual({
    ...PIN,
    ownerId: null,
    updatedAt: 5000,
    isDirty: true,
  });
});

it('corrects the stamp by the offset to the server clock', async () => {
  const database = await createDatabaseWithPin();
  await updateDeviceState(database, { clockOffsetMs: 700 });

  await updateRecords(database, 'pin', [PIN.id], { name: 'Café' });

  expect(await getPinRow(database)).toMatchObject({ name: 'Café', updatedAt: 5700 });
});

it('stamps an edit later than the version it replaces when the clock went back', async () => {
  const database = await createDatabaseWithPin();
  setClock(1000);

  await saveRecords(database, 'pin', [{ ...PIN, name: 'Café' }]);

  expect(await getPinRow(database)).toMatchObject({ name: 'Café', updatedAt: 5001 });
});

it('replaces a deleted record with a dirty tombstone', async () => {
  const database = await createDatabaseWithPin();

  await deleteRecords(database, 'pin', [PIN.id]);

  expect(await getPinRow(database)).toBeUndefined();
  expect(await database.selectFrom('tombstones').selectAll().execute()).toEqual([
    { kind: 'pin', id: PIN.id, tripId: null, ownerId: null, updatedAt: 5001, isDirty: true },
  ]);
});

it('stamps a recreated record later than its tombstone', async () => {
  const database = await createDatabaseWithPin();
  await deleteRecords(database, 'pin', [PIN.id]);

  await saveRecords(database, 'pin', [PIN]);

  expect(await getPinRow(database)).toMatchObject({ updatedAt: 5002 });
});

it('gives a book the owner of its trip after a sign-out', async () => {
  const context = await createTestContext();
  await updateDeviceState(context.database, { signedInUserId: 'user-1', visibleOwnerId: 'user-1' });
  const tripId = await createTestTrip(context);
  await updateDeviceState(context.database, { signedInUserId: null });

  await saveRecords(context.database, 'book', [{ id: 'book-1', tripId, pages: [] }]);

  expect(await context.database.selectFrom('books').select('ownerId').execute()).toEqual([
    { ownerId: 'user-1' },
  ]);
});

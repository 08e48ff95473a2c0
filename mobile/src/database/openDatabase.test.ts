import { createTestContext, createTestTrip } from '../../../dev/testing/testContext';
import { getDeviceState, updateDeviceState } from './deviceState';
import { openDatabase } from './openDatabase';
import { getTripSummaries } from './trips';

it('keeps the stored trips when the database is opened again', async () => {
  const context = await createTestContext();
  await createTestTrip(context, { title: 'Spring' });

  const reopenedDatabase = await openDatabase(context.device.databaseDriver);

  expect(await getTripSummaries(reopenedDatabase)).toMatchObject([{ title: 'Spring' }]);
});

it('keeps a concurrent write when a transaction rolls back', async () => {
  const { database } = await createTestContext();

  await Promise.allSettled([
    database.transaction().execute(async transaction => {
      await updateDeviceState(transaction, { signedInUserId: 'rolled-back' });
      throw new Error('transaction failed');
    }),
    updateDeviceState(database, { clockOffsetMs: 42 }),
  ]);

  expect(await getDeviceState(database)).toMatchObject({ signedInUserId: null, clockOffsetMs: 42 });
});

import { createTestContext, createTestTrip } from '../../../../dev/testing/testContext';
import { getAwards } from '../../database/awards';
import { deleteTrip } from './deleteTrip';

it('removes the stops and photo links with the trip', async () => {
  const context = await createTestContext();

  await deleteTrip(context.database, await createTestTrip(context));

  expect(await context.database.selectFrom('stops').selectAll().execute()).toEqual([]);
  expect(await context.database.selectFrom('tripPhotos').selectAll().execute()).toEqual([]);
});

it('removes the medals that only this trip earned', async () => {
  const context = await createTestContext();

  await deleteTrip(context.database, await createTestTrip(context));

  expect(await getAwards(context.database)).toEqual([]);
});

it('passes a medal to another trip that also earns it', async () => {
  const context = await createTestContext();
  const firstTripId = await createTestTrip(context);
  const secondTripId = await createTestTrip(context, {
    dates: { startDate: '2026-05-14', endDate: '2026-05-14' },
  });

  await deleteTrip(context.database, firstTripId);

  expect(await getAwards(context.database)).toContainEqual(
    expect.objectContaining({ id: 'country:IT', tripId: secondTripId }),
  );
});

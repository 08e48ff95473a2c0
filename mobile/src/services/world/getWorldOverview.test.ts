import { createTestContext, createTestTrip } from '../../../../dev/testing/testContext';
import { getWorldOverview } from './getWorldOverview';

it('counts the countries, cities and days of overlapping trips once', async () => {
  const context = await createTestContext();
  await createTestTrip(context);
  await createTestTrip(context, { dates: { startDate: '2026-05-13', endDate: '2026-05-15' } });

  const overview = await getWorldOverview(context.database);

  expect(overview).toMatchObject({ countryCodes: ['FR', 'IT'], cityCount: 2, dayCount: 6 });
});

it('lists a trip without stops, with no bounds', async () => {
  const context = await createTestContext({ assets: [] });
  await createTestTrip(context);

  const { trips } = await getWorldOverview(context.database);

  expect(trips).toMatchObject([{ photoCount: 0, coverUri: null, bounds: null }]);
});

import { createTestContext, createTestTrip } from '../../../dev/testing/testContext';
import { renameStop } from '../services/edit/editStops';
import { renameTrip } from '../services/edit/renameTrip';
import { createAppStore } from './store';
import { tripsApi } from './tripsApi';

async function openTrip() {
  const context = await createTestContext();
  const tripId = await createTestTrip(context);
  const { dispatch } = await createAppStore(context);
  const loadTrip = () =>
    dispatch(tripsApi.endpoints.getTrip.initiate(tripId, { forceRefetch: true })).unwrap();
  return { database: context.database, tripId, cachedDetail: await loadTrip(), loadTrip };
}

describe('reloading a trip', () => {
  it('keeps the cached object when nothing has changed', async () => {
    const { cachedDetail, loadTrip } = await openTrip();

    expect(await loadTrip()).toBe(cachedDetail);
  });

  it('keeps the cached route when only the title has changed', async () => {
    const { database, tripId, cachedDetail, loadTrip } = await openTrip();

    await renameTrip(database, { tripId, title: 'Renamed' });
    const { trip, stops } = await loadTrip();

    expect(trip.title).toBe('Renamed');
    expect(stops).toBe(cachedDetail.stops);
  });

  it('replaces only the stop that has changed', async () => {
    const { database, cachedDetail, loadTrip } = await openTrip();

    await renameStop(database, { stopId: cachedDetail.stops[1].id, name: 'Lunch' });
    const { stops } = await loadTrip();

    expect(stops.filter(stop => !cachedDetail.stops.includes(stop))).toMatchObject([
      { name: 'Lunch' },
    ]);
  });
});

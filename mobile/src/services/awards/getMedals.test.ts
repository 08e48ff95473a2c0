import { createTestAsset } from '../../../../dev/testing/testAssets';
import {
  createTestContext,
  createTestTrip,
  type TestContext,
} from '../../../../dev/testing/testContext';
import { getAwardId } from '../../domain/trips/recordIds';
import { deleteTrip } from '../trips/deleteTrip';
import { getMedals, getNewMedals } from './getMedals';

const TREVI_FOUNTAIN_DATES = { startDate: '2026-05-14', endDate: '2026-05-14' };
const TOKYO_TOWER = { lat: 35.6586, lon: 139.7454 };

async function getFirstVisit({ database }: TestContext, key: string) {
  const [medal] = (await getMedals(database)).filter(candidate => candidate.key === key);
  return medal.firstVisit;
}

describe('getMedals', () => {
  it('dates a medal in the time zone of its place', async () => {
    const assets = [createTestAsset('2026-05-11T22:00:00Z', TOKYO_TOWER)];
    const context = await createTestContext({ assets });
    const tripId = await createTestTrip(context);

    expect(await getFirstVisit(context, 'JP')).toEqual({ tripId, date: '2026-05-12' });
  });

  it('lists the newest medal first', async () => {
    const context = await createTestContext();
    await createTestTrip(context);

    const medals = await getMedals(context.database);

    const cities = medals.filter(medal => medal.kind === 'city' && medal.firstVisit);
    expect(cities.map(city => city.name)).toEqual(['Rome', 'Paris']);
  });

  it('lists the locked medals near a trip first', async () => {
    const context = await createTestContext();
    await createTestTrip(context, { dates: TREVI_FOUNTAIN_DATES });

    const medals = await getMedals(context.database);

    const countries = medals.filter(medal => medal.kind === 'country' && !medal.firstVisit);
    expect(countries.slice(0, 2).map(country => country.key)).toEqual(['VA', 'SM']);
  });

  it('lists each medal once', async () => {
    const context = await createTestContext();
    await createTestTrip(context);

    const ids = (await getMedals(context.database)).map(getAwardId);

    expect(new Set(ids).size).toBe(ids.length);
  });

  it('lists no memorial', async () => {
    const { database } = await createTestContext();

    const landmarkKinds = (await getMedals(database)).map(medal => medal.landmarkKind);

    expect(landmarkKinds).toContain('monument');
    expect(landmarkKinds).not.toContain('memorial');
  });

  it('locks a medal when its trip is deleted', async () => {
    const context = await createTestContext();

    await deleteTrip(context.database, await createTestTrip(context));

    expect(await getFirstVisit(context, 'IT')).toBeUndefined();
  });
});

describe('getNewMedals', () => {
  it('lists countries before cities', async () => {
    const context = await createTestContext();

    const medals = await getNewMedals(context.database, await createTestTrip(context));

    expect(medals.slice(0, 4).map(medal => medal.name)).toEqual([
      'France',
      'Italy',
      'Paris',
      'Rome',
    ]);
  });

  it('leaves out a medal that a trip with later dates had already earned', async () => {
    const context = await createTestContext();
    await createTestTrip(context, { dates: TREVI_FOUNTAIN_DATES });

    const medals = await getNewMedals(context.database, await createTestTrip(context));

    expect(medals.filter(medal => medal.kind === 'country')).toMatchObject([{ name: 'France' }]);
  });
});

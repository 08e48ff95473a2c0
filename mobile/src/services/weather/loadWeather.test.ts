import { type FakeApi, startFakeApi } from '../../../../dev/fakeApi/fakeApi';
import { FIRST_ACCOUNT } from '../../../../dev/testing/testAccounts';
import { createTestContext, type TestContext } from '../../../../dev/testing/testContext';
import { signUp } from '../account/authentication';
import { redeemProCode } from '../pro/redeemProCode';
import { loadWeather } from './loadWeather';

const STOP_DAY = { lat: 41.89, lon: 12.49, date: '2026-05-09' };
const ATTRIBUTION = { name: 'Weather source', license: 'CC BY 4.0', url: 'https://example.com' };
const WEATHER = {
  ...STOP_DAY,
  tMax: 24,
  tMin: 13,
  code: 1,
  isFinal: true,
  attribution: ATTRIBUTION,
};

let server: FakeApi;
let context: TestContext;

beforeEach(async () => {
  server = await startFakeApi();
  context = await createTestContext({ apiUrl: server.url });
  await signUp(context, FIRST_ACCOUNT);
  await redeemProCode(context, await server.createProCode());
});

afterEach(() => server.close());

describe('loadWeather', () => {
  it('serves a final day from the cache', async () => {
    server.weatherDays.push(WEATHER);
    await loadWeather(context, STOP_DAY);

    server.setBehavior({ isUnreachable: true });

    expect(await loadWeather(context, STOP_DAY)).toEqual(WEATHER);
  });

  it('caches each day of a stop separately', async () => {
    const nextDay = { ...STOP_DAY, date: '2026-05-10' };
    server.weatherDays.push(WEATHER, { ...WEATHER, ...nextDay, tMax: 19 });
    await loadWeather(context, STOP_DAY);

    expect(await loadWeather(context, nextDay)).toMatchObject({ tMax: 19 });
  });

  it('requests a provisional day again', async () => {
    server.weatherDays.push({ ...WEATHER, tMax: 20, isFinal: false });
    await loadWeather(context, STOP_DAY);

    server.weatherDays[0] = WEATHER;

    expect(await loadWeather(context, STOP_DAY)).toEqual(WEATHER);
  });

  it('serves a provisional day from the cache when the server is unreachable', async () => {
    server.weatherDays.push({ ...WEATHER, isFinal: false });
    await loadWeather(context, STOP_DAY);
    server.setBehavior({ isUnreachable: true });

    expect(await loadWeather(context, STOP_DAY)).toMatchObject({ tMax: 24 });
  });

  it('does not cache a failure', async () => {
    await expect(loadWeather(context, STOP_DAY)).rejects.toMatchObject({ status: 404 });

    server.weatherDays.push(WEATHER);

    expect(await loadWeather(context, STOP_DAY)).toEqual(WEATHER);
  });
});

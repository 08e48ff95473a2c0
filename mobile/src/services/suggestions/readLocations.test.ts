import { createAsset } from '../../../../dev/synthetic/createAsset';
import { createTestContext } from '../../../../dev/testing/testContext';
import { readLocations } from './readLocations';

it('keeps isAirborne in the cache', async () => {
  const location = { lat: 47.3, lon: 12.4, altitudeMeters: 11_000, speedMetersPerSecond: 240 };
  const assets = [createAsset('2025-05-03T10:00:00Z', location)];
  const context = await createTestContext({ assets });
  await readLocations(context, assets);

  expect(await readLocations(context, assets)).toMatchObject([{ isAirborne: true }]);
});

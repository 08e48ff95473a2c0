import { createAsset } from '../../../../dev/synthetic/createAsset';
import { createTestContext } from '../../../../dev/testing/testContext';
import { readCachedAssets } from './readCachedAssets';

it.each([
  { location: { lat: 47.3, lon: 12.4, altitudeMeters: 11_000, speedMetersPerSecond: 240 } },
  { location: { lat: 51.4779, lon: 0 }, isVideo: true },
  { location: null },
])('restores an asset with %j from the cache', async fields => {
  const assets = [{ ...createAsset('2025-05-03T10:00:00Z', null), ...fields }];
  const context = await createTestContext({ assets });
  await readCachedAssets(context, assets);

  expect(await readCachedAssets(context, assets)).toEqual(assets);
});

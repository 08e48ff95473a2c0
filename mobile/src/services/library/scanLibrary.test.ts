import { range } from 'es-toolkit';

import { createFakePhotoLibrary } from '../../../../dev/fakes/photoLibrary';
import { createAsset } from '../../../../dev/synthetic/createAsset';
import { scanLibrary } from './scanLibrary';

async function getBatchSizes(captureTimes: number[]) {
  const photoLibrary = createFakePhotoLibrary(captureTimes.map(time => createAsset(time, null)));
  const batchSizes: number[] = [];
  await scanLibrary(
    photoLibrary,
    { startTime: 0, endTime: 1000 },
    { onBatch: ({ assets }) => void batchSizes.push(assets.length) },
  );
  return batchSizes;
}

it('reads 100 assets at a time', async () => {
  expect(await getBatchSizes(range(250))).toEqual([100, 100, 50]);
});

it('reads assets with the same capture time exactly once', async () => {
  expect(await getBatchSizes([...range(100), 99, 99, 100])).toEqual([102, 1]);
});

it('reads nothing outside the range', async () => {
  expect(await getBatchSizes([1001])).toEqual([]);
});

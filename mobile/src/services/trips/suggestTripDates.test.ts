import { createFakePhotoLibrary } from '../../../../dev/fakes/photoLibrary';
import { createTestAsset } from '../../../../dev/testing/testAssets';
import { toDeviceDate } from '../../domain/time';
import { suggestTripDates } from './suggestTripDates';

it('covers the latest run of photos and stops at a long gap', async () => {
  const localTimes = ['2026-05-01T12:00', '2026-05-10T12:00', '2026-05-13T12:00'];
  const library = createFakePhotoLibrary(localTimes.map(time => createTestAsset(time, null)));

  expect(await suggestTripDates(library)).toEqual({
    startDate: '2026-05-10',
    endDate: '2026-05-13',
  });
});

it('suggests today for an empty library', async () => {
  const today = toDeviceDate(Date.now());

  expect(await suggestTripDates(createFakePhotoLibrary([]))).toEqual({
    startDate: today,
    endDate: today,
  });
});

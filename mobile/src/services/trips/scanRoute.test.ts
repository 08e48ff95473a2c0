import { sumBy } from 'es-toolkit';

import { createFakePhotoLibrary } from '../../../../dev/fakes/photoLibrary';
import { generateTrip } from '../../../../dev/synthetic/generateTrip';
import { CancelledError } from '../errors';
import { type ScanProgress, scanRoute } from './scanRoute';

async function recordScan(photoCount: number) {
  const { assets, dates } = generateTrip({ seed: 1, photoCount });
  const reports: ScanProgress[] = [];
  const route = await scanRoute(createFakePhotoLibrary(assets), dates, {
    onProgress: progress => reports.push(progress),
  });
  return { route, reports };
}

it('accounts for every asset', async () => {
  const { route } = await recordScan(250);
  expect(sumBy(route.stops, stop => stop.photos.length) + route.skippedCount).toBe(250);
});

it('reports the scanned count after each window', async () => {
  const { reports } = await recordScan(250);
  expect(reports.map(report => `${report.scannedCount}/${report.totalCount}`)).toEqual([
    '100/250',
    '200/250',
    '250/250',
  ]);
});

it('reports the beginning of the route during the scan', async () => {
  const { route, reports } = await recordScan(250);
  expect(reports[0].route.stops[0]).toEqual(route.stops[0]);
});

it('limits the number of route updates in a long scan', async () => {
  const { reports } = await recordScan(6000);
  expect(new Set(reports.map(report => report.route)).size).toBeLessThanOrEqual(26);
});

it('stops reading once it is cancelled', async () => {
  const { assets, dates } = generateTrip({ seed: 1, photoCount: 250 });
  const photoLibrary = createFakePhotoLibrary(assets);
  const readAssets = jest.spyOn(photoLibrary, 'readAssets');
  const controller = new AbortController();

  const scan = scanRoute(photoLibrary, dates, {
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });

  await expect(scan).rejects.toThrow(CancelledError);
  expect(readAssets).toHaveBeenCalledTimes(1);
});

import { copyFile } from 'node:fs/promises';

import { asyncNoop } from 'es-toolkit';

import { openDatabase } from '../../../mobile/src/database/openDatabase';
import { createAutomaticBook } from '../../../mobile/src/domain/book/automaticBook';
import type { PrintSource } from '../../../mobile/src/domain/print/printSource';
import { DEFAULT_SETTINGS } from '../../../mobile/src/domain/settings';
import type { DateRange } from '../../../mobile/src/domain/time';
import { suggestTripTitle } from '../../../mobile/src/domain/trips/suggestTripTitle';
import type { DeviceAdapters } from '../../../mobile/src/platform/adapters';
import { exportBook } from '../../../mobile/src/services/print/exportBook';
import { getPrintSource } from '../../../mobile/src/services/print/getDrafts';
import { createTrip } from '../../../mobile/src/services/trips/createTrip';
import { scanRoute } from '../../../mobile/src/services/trips/scanRoute';
import { createFakeDevice } from '../../fakes/device';
import { printJson } from '../printJson';
import { readSource } from '../readSource';

export interface BookOptions extends DateRange {
  outputPath: string;
  title?: string;
  printShop?: boolean;
}

async function buildPrintSource(
  device: DeviceAdapters,
  { startDate, endDate, title }: BookOptions,
): Promise<PrintSource> {
  const dates = { startDate, endDate };
  const route = await scanRoute(device.photoLibrary, dates);
  const database = await openDatabase(device.databaseDriver);
  const newTrip = { title: title ?? suggestTripTitle(route.stops), dates, route };
  const tripId = await createTrip(database, newTrip);
  const source = await getPrintSource(database, tripId, asyncNoop);
  if (source.photos.length === 0) {
    throw new Error(`directory has no photo with a location from ${startDate} to ${endDate}`);
  }
  return source;
}

export async function writeBook(directory: string, options: BookOptions): Promise<void> {
  const { outputPath, printShop = false } = options;
  const device = await createFakeDevice({ assets: await readSource(directory) });
  try {
    const source = await buildPrintSource(device, options);
    const { pages, omittedPhotoCount } = await createAutomaticBook(source, asyncNoop);
    const { distanceUnit } = DEFAULT_SETTINGS;
    const request = { source, pages, distanceUnit, isForPrintShop: printShop };
    const { path, ...book } = await exportBook(device, request);
    await copyFile(path, outputPath);
    printJson({ outputPath, ...book, omittedPhotoCount });
  } finally {
    await device.dispose();
  }
}

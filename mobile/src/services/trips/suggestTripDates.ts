import { millisecondsInDay } from 'date-fns/constants';

import { type DateRange, toDeviceDate } from '../../domain/time';
import type { PhotoLibrary } from '../../platform/photoLibrary';

const MAX_DURATION_MS = 21 * millisecondsInDay;
const MAX_GAP_MS = 4 * millisecondsInDay;

/** The dates of the library's latest run of photos, or today when it is empty. */
export async function suggestTripDates(photoLibrary: PhotoLibrary): Promise<DateRange> {
  const endTime = (await photoLibrary.getLatestCaptureTime()) ?? Date.now();
  const assets = await photoLibrary.listAssets({ startTime: endTime - MAX_DURATION_MS, endTime });
  let startTime = endTime;
  for (const { takenAt } of [...assets].reverse()) {
    if (startTime - takenAt > MAX_GAP_MS) {
      break;
    }
    startTime = takenAt;
  }
  return { startDate: toDeviceDate(startTime), endDate: toDeviceDate(endTime) };
}

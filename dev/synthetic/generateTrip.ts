import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

import type { LibraryAsset } from '../../mobile/src/domain/assets';
import { addCalendarDays, type DateRange } from '../../mobile/src/domain/time';
import { listCitiesAround } from './cities';
import { createAsset } from './createAsset';
import { createRandom } from './random';

const START_DATE = '2025-01-06';
/** Europe has the densest town data, so it is the geocoder's worst case. */
const MILAN = { lat: 45.464, lon: 9.19 };
const PHOTOS_PER_DAY = 280;
const MEAN_PHOTOS_PER_STOP = 15;
const FIRST_PHOTO_TIME_MS = 7 * millisecondsInHour;
const PHOTO_INTERVAL_MS = 150_000;

export interface SyntheticTrip {
  dates: DateRange;
  /** Oldest first. */
  assets: LibraryAsset[];
}

/** A tour of European cities with excursions into the countryside. 2% of photos are untagged. */
export function generateTrip({
  seed,
  photoCount,
}: {
  seed: number;
  photoCount: number;
}): SyntheticTrip {
  const random = createRandom(seed);
  const assets: LibraryAsset[] = [];
  let city = MILAN;
  let stop = MILAN;
  for (let index = 0; index < photoCount; index++) {
    const indexInDay = index % PHOTOS_PER_DAY;
    if (indexInDay === 0 && random.drawBoolean(0.5)) {
      city = random.drawItem(listCitiesAround(city, 0, 400));
    }
    if (indexInDay === 0 || random.drawBoolean(1 / MEAN_PHOTOS_PER_STOP)) {
      stop = random.drawPoint(city, 0, random.drawBoolean(0.7) ? 3000 : 25_000);
    }
    const dayStart =
      Date.parse(START_DATE) + Math.floor(index / PHOTOS_PER_DAY) * millisecondsInDay;
    const takenAt = dayStart + FIRST_PHOTO_TIME_MS + indexInDay * PHOTO_INTERVAL_MS;
    assets.push(
      createAsset(takenAt, random.drawBoolean(0.02) ? null : random.drawPoint(stop, 0, 150)),
    );
  }
  const endDate = addCalendarDays(START_DATE, Math.ceil(photoCount / PHOTOS_PER_DAY) - 1);
  return { dates: { startDate: START_DATE, endDate }, assets };
}

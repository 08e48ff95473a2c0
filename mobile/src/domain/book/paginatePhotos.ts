import { chunk, groupBy, sumBy } from 'es-toolkit';

import { groupConsecutive } from '../groupConsecutive';
import type { Checkpoint } from '../mapInBatches';
import { getAspectRatio, isPortrait, type PrintPhoto } from '../print/printPhoto';
import { samplePhotos } from '../trips/samplePhotos';
import { PHOTO_COUNT_BY_LAYOUT } from './bookPages';

type Orientation = 'portrait' | 'landscape' | 'panorama';
type PagePhotos = PrintPhoto[];

const MIN_PANORAMA_RATIO = 2.4;

/** The photo counts that the pages of a stop alternate between. The first fills a page uncropped. */
const PHOTO_COUNT_PATTERNS: Record<Orientation, number[]> = {
  portrait: [1, 4],
  landscape: [2, 4],
  panorama: [1],
};

function getOrientation(photo: PrintPhoto): Orientation {
  if (isPortrait(photo)) {
    return 'portrait';
  }
  return getAspectRatio(photo) >= MIN_PANORAMA_RATIO ? 'panorama' : 'landscape';
}

/** `photos` share one orientation. */
function splitIntoPages(photos: PrintPhoto[]): PagePhotos[] {
  const orientation = getOrientation(photos[0]);
  if (orientation === 'portrait' && photos.length <= 4) {
    // Two portraits side by side leave most of a page empty.
    return chunk(photos, photos.length === 4 ? 4 : 1);
  }
  const pattern = PHOTO_COUNT_PATTERNS[orientation];
  const remainingPhotos = [...photos];
  const pages: PagePhotos[] = [];
  while (remainingPhotos.length > 0) {
    const count = pattern[pages.length % pattern.length];
    pages.push(remainingPhotos.splice(0, count <= remainingPhotos.length ? count : pattern[0]));
  }
  return pages;
}

function paginateStop(photos: PrintPhoto[]): PagePhotos[] {
  return Object.values(groupBy(photos, getOrientation))
    .flatMap(splitIntoPages)
    .sort((first, second) => first[0].takenAt - second[0].takenAt);
}

function isHalfEmpty(page: PagePhotos): boolean {
  return page.length === 1 && getOrientation(page[0]) === 'landscape';
}

/** Each stop starts a page, but two single landscape photos from one city share one. */
function paginateDay(photos: PrintPhoto[]): PagePhotos[] {
  const stops = groupConsecutive(photos, (previous, next) => previous.stopId === next.stopId);
  const pages: PagePhotos[] = [];
  for (const page of stops.flatMap(paginateStop)) {
    const lastPage = pages.at(-1);
    if (lastPage && [lastPage, page].every(isHalfEmpty) && lastPage[0].city === page[0].city) {
      lastPage.push(...page);
    } else {
      pages.push(page);
    }
  }
  return pages;
}

/** The highest limit on the photos per day that leaves at most `maxPhotoCount` photos. */
function findDailyLimit(days: PrintPhoto[][], maxPhotoCount: number): number {
  let dailyLimit = Math.min(maxPhotoCount, Math.max(1, ...days.map(day => day.length)));
  while (sumBy(days, day => Math.min(day.length, dailyLimit)) > maxPhotoCount) {
    dailyLimit -= 1;
  }
  return dailyLimit;
}

/** Lowers a limit on the photos per day until the pages fit, so that every day stays in the book. */
export async function paginatePhotos(
  days: PrintPhoto[][],
  maxPageCount: number,
  checkpoint: Checkpoint,
): Promise<PagePhotos[]> {
  await checkpoint();
  let dailyLimit = findDailyLimit(days, maxPageCount * PHOTO_COUNT_BY_LAYOUT.four);
  while (dailyLimit > 0) {
    await checkpoint();
    const pages = days.flatMap(day => paginateDay(samplePhotos(day, dailyLimit)));
    if (pages.length <= maxPageCount) {
      return pages;
    }
    dailyLimit = Math.min(dailyLimit - 1, Math.ceil((dailyLimit * maxPageCount) / pages.length));
  }
  // There are more days than pages, so two days share each page.
  const dailyPhotos = days.flatMap(day => samplePhotos(day, 1));
  return chunk(samplePhotos(dailyPhotos, 2 * maxPageCount), 2);
}

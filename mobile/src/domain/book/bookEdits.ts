import { partition, uniq } from 'es-toolkit';
import sortedIndexBy from 'es-toolkit/compat/sortedIndexBy';

import type { PrintPhoto } from '../print/printPhoto';
import type { PrintSource } from '../print/printSource';
import { type BookPage, MAX_BOOK_PAGE_COUNT, type PageLayout } from '../records';
import { getVisiblePages, PHOTO_COUNT_BY_LAYOUT, type VisiblePage } from './bookPages';

export function getUsedPhotoIds(pages: BookPage[]): Set<string> {
  return new Set(pages.flatMap(page => page.photoIds.slice(0, PHOTO_COUNT_BY_LAYOUT[page.layout])));
}

/** Photo ids, best first for `page`: those not yet in the book, then the nearest in time. */
function suggestPhotoIds(pages: BookPage[], page: VisiblePage, { photos }: PrintSource): string[] {
  const usedIds = getUsedPhotoIds(pages);
  const pagePhoto = page.photos.at(-1) ?? photos[0];
  // So many photos on each side include enough unused ones, and sorting 20,000 blocks the UI.
  const radius = usedIds.size + PHOTO_COUNT_BY_LAYOUT.four;
  const centerIndex = sortedIndexBy(photos, pagePhoto, photo => photo.takenAt);
  const getTimeDistance = (photo: PrintPhoto): number =>
    Math.abs(photo.takenAt - pagePhoto.takenAt);
  const nearestIds = photos
    .slice(Math.max(0, centerIndex - radius), centerIndex + radius)
    .sort((first, second) => getTimeDistance(first) - getTimeDistance(second))
    .map(photo => photo.id);
  return partition(nearestIds, id => !usedIds.has(id)).flat();
}

export function updatePage(
  pages: BookPage[],
  { recordIndex }: VisiblePage,
  changes: Partial<BookPage>,
): BookPage[] {
  return pages.map((page, index) => (index === recordIndex ? { ...page, ...changes } : page));
}

/** Fills new slots. A smaller layout keeps the spare photo ids, so changing back loses nothing. */
export function setPageLayout(
  pages: BookPage[],
  page: VisiblePage,
  layout: PageLayout,
  source: PrintSource,
): BookPage[] {
  const ownIds = uniq([...page.photos.map(photo => photo.id), ...page.photoIds]).filter(id =>
    source.photosById.has(id),
  );
  const photoCount = Math.max(ownIds.length, PHOTO_COUNT_BY_LAYOUT[layout]);
  const photoIds = uniq([...ownIds, ...suggestPhotoIds(pages, page, source)]).slice(0, photoCount);
  return updatePage(pages, page, { layout, photoIds });
}

/** Swaps the two photos when `newPhotoId` is on the page already. */
export function replacePhoto(
  pages: BookPage[],
  page: VisiblePage,
  oldPhotoId: string,
  newPhotoId: string,
): BookPage[] {
  const replacements = { [oldPhotoId]: newPhotoId, [newPhotoId]: oldPhotoId };
  // The substitute on an emptied cover is not in the record.
  const photoIds = page.photoIds.includes(oldPhotoId) ? page.photoIds : [oldPhotoId];
  return updatePage(pages, page, { photoIds: photoIds.map(id => replacements[id] ?? id) });
}

function insertPage(pages: BookPage[], index: number, page: BookPage): BookPage[] {
  return [...pages.slice(0, index), page, ...pages.slice(index)];
}

function removeEmptyPages(pages: BookPage[], source: PrintSource): BookPage[] {
  return getVisiblePages(pages, source).map(page => pages[page.recordIndex]);
}

/** In a full record, the pages that the traveller cannot see make room. */
export function addPageAfter(
  pages: BookPage[],
  page: VisiblePage,
  source: PrintSource,
): BookPage[] {
  const suggestedIds = suggestPhotoIds(pages, page, source);
  const photoId = suggestedIds.find(id => !page.photos.some(photo => photo.id === id));
  const photoIds = [photoId ?? suggestedIds[0]];
  const newPage: BookPage = { layout: 'one', photoIds, caption: '', style: page.style };
  const newPages = insertPage(pages, page.recordIndex + 1, newPage);
  return newPages.length > MAX_BOOK_PAGE_COUNT ? removeEmptyPages(newPages, source) : newPages;
}

export function removePage(pages: BookPage[], { recordIndex }: VisiblePage): BookPage[] {
  return pages.filter((_page, index) => index !== recordIndex);
}

/** `page` takes the position of `targetPage`. */
export function movePage(
  pages: BookPage[],
  page: VisiblePage,
  targetPage: VisiblePage,
): BookPage[] {
  return insertPage(removePage(pages, page), targetPage.recordIndex, pages[page.recordIndex]);
}

import type { PrintPhoto } from '../print/printPhoto';
import { findCoverPhoto, type PrintSource } from '../print/printSource';
import { type BookPage, MAX_BOOK_PAGE_COUNT, type Stop } from '../records';

export const PHOTO_COUNT_BY_LAYOUT = { one: 1, two: 2, four: 4, map: 0 } as const;
export const COVER_INDEX = 0;
export const PAGE_LIMIT_MESSAGE = `A book holds up to ${MAX_BOOK_PAGE_COUNT} pages.`;

/** A page as this phone shows and prints it. */
export interface VisiblePage extends BookPage {
  /** The page's index in the record, which also holds the pages that are left out. */
  recordIndex: number;
  photos: PrintPhoto[];
  /** Only on a map page. */
  highlightedStop?: Stop;
}

function getPagePhotos(page: BookPage, source: PrintSource): PrintPhoto[] {
  const photoIds = page.photoIds.slice(0, PHOTO_COUNT_BY_LAYOUT[page.layout]);
  return photoIds.flatMap(id => source.photosById.get(id) ?? []);
}

/** A map page that was a photo page keeps its photo ids, and highlights the first one's stop. */
function findHighlightedStop(page: BookPage, { stops, photosById }: PrintSource): Stop | undefined {
  const photo = photosById.get(page.photoIds[0]);
  return photo && stops.find(stop => stop.id === photo.stopId);
}

/**
 * Leaves out hidden and missing photos, and the pages that this empties. The record keeps them, so
 * that they return with their photos. An emptied cover gets another photo.
 */
export function getVisiblePages(pages: BookPage[], source: PrintSource): VisiblePage[] {
  return pages.flatMap((page, recordIndex): VisiblePage | [] => {
    const isCover = recordIndex === COVER_INDEX;
    if (page.layout === 'map') {
      const highlightedStop = isCover ? undefined : findHighlightedStop(page, source);
      return { ...page, recordIndex, photos: [], highlightedStop };
    }
    const photos = getPagePhotos(page, source);
    if (photos.length > 0) {
      return { ...page, recordIndex, photos };
    }
    const coverPhoto = isCover ? findCoverPhoto(source) : undefined;
    return coverPhoto ? { ...page, recordIndex, photos: [coverPhoto] } : [];
  });
}

/** "Cover", "Page 2" */
export function formatPageName(pageIndex: number): string {
  return pageIndex === COVER_INDEX ? 'Cover' : `Page ${pageIndex + 1}`;
}

import * as z from 'zod/mini';

import { PHOTO_STYLES } from '../photoStyles';
import { findCoverPhoto, type PrintPhoto, type PrintSource } from '../print/printPhoto';
import { type BookPage, MAX_BOOK_PAGE_COUNT, MAX_CAPTION_LENGTH } from '../records';

export const PHOTO_COUNT_BY_LAYOUT = { one: 1, two: 2, four: 4, map: 0 } as const;
export const COVER_INDEX = 0;
export const PAGE_LIMIT_MESSAGE = `A book holds up to ${MAX_BOOK_PAGE_COUNT} pages.`;

/** A folded sheet carries four pages. */
const PAGES_PER_SHEET = 4;

export const printCaptionSchema = z
  .string()
  .check(
    z.maxLength(MAX_CAPTION_LENGTH, `A caption can have up to ${MAX_CAPTION_LENGTH} characters.`),
  );

export const bookPagesSchema = z
  .array(
    z.object({
      layout: z.enum(['one', 'two', 'four', 'map']),
      photoIds: z.array(z.string()).check(z.maxLength(PHOTO_COUNT_BY_LAYOUT.four)),
      caption: printCaptionSchema,
      style: z.enum(PHOTO_STYLES),
    }),
  )
  .check(
    z.minLength(1, 'A book needs a cover.'),
    z.maxLength(MAX_BOOK_PAGE_COUNT, PAGE_LIMIT_MESSAGE),
  );

/** A page as this phone shows and prints it. */
export interface VisiblePage extends BookPage {
  /** The page's index in the record, which also holds the pages that are left out. */
  recordIndex: number;
  photos: PrintPhoto[];
}

function getPagePhotos(page: BookPage, source: PrintSource): PrintPhoto[] {
  const photoIds = page.photoIds.slice(0, PHOTO_COUNT_BY_LAYOUT[page.layout]);
  return photoIds.flatMap(id => source.photosById.get(id) ?? []);
}

/**
 * Leaves out hidden and missing photos, and the pages that this empties. The record keeps them, so
 * that they return with their photos. An emptied cover gets another photo.
 */
export function getVisiblePages(pages: BookPage[], source: PrintSource): VisiblePage[] {
  return pages.flatMap((page, recordIndex) => {
    const photos = getPagePhotos(page, source);
    if (photos.length > 0 || page.layout === 'map') {
      return { ...page, recordIndex, photos };
    }
    const coverPhoto = recordIndex === COVER_INDEX ? findCoverPhoto(source) : undefined;
    return coverPhoto ? { ...page, recordIndex, photos: [coverPhoto] } : [];
  });
}

/** The pages that a print shop needs after `pageCount` pages to complete the last sheet. */
export function countClosingPages(pageCount: number): number {
  return Math.ceil(pageCount / PAGES_PER_SHEET) * PAGES_PER_SHEET - pageCount;
}

/** "Cover", "Page 2" */
export function formatPageName(pageIndex: number): string {
  return pageIndex === COVER_INDEX ? 'Cover' : `Page ${pageIndex + 1}`;
}

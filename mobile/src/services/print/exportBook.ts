import { bookPagesSchema, getVisiblePages } from '../../domain/book/bookPages';
import { layOutClosingPages } from '../../domain/book/closingPages';
import { layOutBookPage } from '../../domain/book/pageLayout';
import { loadBaseMap } from '../../domain/map/loadBaseMap';
import { A5, PRINT_SHOP_BLEED } from '../../domain/print/paper';
import type { PrintPage, Sheet } from '../../domain/print/printPage';
import { describePhoto, type PrintPhoto, type PrintSource } from '../../domain/print/printPhoto';
import type { BookPage } from '../../domain/records';
import type { DistanceUnit } from '../../domain/settings';
import type { Graphics } from '../../platform/graphics';
import { UserError } from '../errors';
import { parseInput } from '../parseInput';
import { createCheckpoint, type TaskOptions } from '../scheduling';
import type { PdfWriter } from './pdf/pdfWriter';
import { renderPageImages } from './renderPageImages';
import { type PdfFile, type PrintDevice, writePdfFile } from './writePdfFile';

export interface BookExportRequest {
  source: PrintSource;
  pages: BookPage[];
  distanceUnit: DistanceUnit;
  /** Adds bleed, and pads the book to a multiple of four pages. */
  isForPrintShop: boolean;
}

export interface BookExportProgress {
  completedPageCount: number;
  totalPageCount: number;
}

interface BookContents {
  pageCount: number;
  /** The photos that could not be loaded, described for the traveller. */
  skippedPhotoNames: string[];
}

export type ExportedBook = PdfFile & BookContents;

function createSheet(page: PrintPage, bleed: number): Sheet {
  return { ...A5, bleed, placements: [{ x: 0, y: 0, page }] };
}

function omitPhotos(source: PrintSource, omittedPhotos: PrintPhoto[]): PrintSource {
  const photosById = new Map(source.photosById);
  omittedPhotos.forEach(photo => photosById.delete(photo.id));
  return { ...source, photosById, photos: source.photos.filter(photo => photosById.has(photo.id)) };
}

async function addBookSheets(
  writer: PdfWriter,
  graphics: Graphics,
  request: BookExportRequest,
  { signal, onProgress }: TaskOptions<BookExportProgress>,
): Promise<BookContents> {
  const { distanceUnit, isForPrintShop } = request;
  const bleed = isForPrintShop ? PRINT_SHOP_BLEED : 0;
  const baseMap = await loadBaseMap();
  const checkpoint = createCheckpoint(signal);
  const skippedPhotoNames: string[] = [];
  let pages = getVisiblePages(request.pages, request.source);
  // A cover that fails to load is replaced from the book, rather than from thousands of photos.
  let source = { ...request.source, photos: pages.flatMap(page => page.photos) };
  let pageIndex = 0;

  while (pageIndex < pages.length) {
    onProgress?.({ completedPageCount: pageIndex, totalPageCount: pages.length });
    const options = { source, baseMap, distanceUnit, bleed };
    const page = layOutBookPage(pages[pageIndex], pageIndex, options);
    const { images, failedPhotos } = await renderPageImages(graphics, page, checkpoint);
    if (failedPhotos.length === 0) {
      await writer.addSheet(createSheet(page, bleed), images);
      pageIndex += 1;
    } else {
      // The page is laid out again as if these photos were hidden, so that it has no empty frame.
      skippedPhotoNames.push(...failedPhotos.map(describePhoto));
      source = omitPhotos(source, failedPhotos);
      pages = getVisiblePages(request.pages, source);
    }
  }
  if (skippedPhotoNames.length > 0 && source.photos.length === 0) {
    throw new UserError(
      'photos_unavailable',
      'None of the photos could be loaded. If they are stored in the cloud, connect to the internet and try again.',
    );
  }

  const closingPages = isForPrintShop ? layOutClosingPages(source.trip, pages.length) : [];
  for (const page of closingPages) {
    await writer.addSheet(createSheet(page, bleed), new Map());
  }
  return { pageCount: pages.length + closingPages.length, skippedPhotoNames };
}

/** Writes the book as an A5 PDF, with the photos of one page in memory at a time. */
export async function exportBook(
  device: PrintDevice,
  request: BookExportRequest,
  options: TaskOptions<BookExportProgress> = {},
): Promise<ExportedBook> {
  parseInput(bookPagesSchema, request.pages);
  return writePdfFile(device, { kind: 'book', title: request.source.trip.title }, writer =>
    addBookSheets(writer, device.graphics, request, options),
  );
}

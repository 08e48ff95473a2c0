import { getVisiblePages, type VisiblePage } from '../../domain/book/bookPages';
import { bookPagesSchema } from '../../domain/book/bookSchema';
import { layOutClosingPages } from '../../domain/book/closingPages';
import { createBookMap } from '../../domain/book/mapLayout';
import { layOutBookPage } from '../../domain/book/pageLayout';
import type { Checkpoint } from '../../domain/mapInBatches';
import { A5, PRINT_SHOP_BLEED } from '../../domain/print/paper';
import type { PrintPage, Sheet } from '../../domain/print/printPage';
import type { PrintSource } from '../../domain/print/printSource';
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

/** A cover that fails to load is then replaced from the book, and not from thousands of photos. */
function restrictToBook(source: PrintSource, pages: VisiblePage[]): PrintSource {
  const photos = pages.flatMap(page => page.photos);
  // A map page shows no photo, but finds its stop through one.
  const firstPhotos = pages.flatMap(page => source.photosById.get(page.photoIds[0]) ?? []);
  const photosById = new Map([...photos, ...firstPhotos].map(photo => [photo.id, photo]));
  return { ...source, photos, photosById };
}

function omitPhotos(source: PrintSource, photoIds: string[]): PrintSource {
  const photosById = new Map(source.photosById);
  photoIds.forEach(id => photosById.delete(id));
  return { ...source, photosById, photos: source.photos.filter(photo => photosById.has(photo.id)) };
}

async function addBookSheets(
  writer: PdfWriter,
  graphics: Graphics,
  request: BookExportRequest,
  checkpoint: Checkpoint,
  onProgress?: (progress: BookExportProgress) => void,
): Promise<BookContents> {
  const { distanceUnit, isForPrintShop } = request;
  const bleed = isForPrintShop ? PRINT_SHOP_BLEED : 0;
  const map = await createBookMap(request.source, checkpoint);
  const layoutOptions = { trip: request.source.trip, map, distanceUnit, bleed };
  const skippedPhotoNames: string[] = [];
  let pages = getVisiblePages(request.pages, request.source);
  let source = restrictToBook(request.source, pages);
  let pageIndex = 0;

  while (pageIndex < pages.length) {
    onProgress?.({ completedPageCount: pageIndex, totalPageCount: pages.length });
    await checkpoint();
    const page = layOutBookPage(pages[pageIndex], pageIndex, layoutOptions);
    const { images, failedElements } = await renderPageImages(graphics, page);
    if (failedElements.length === 0) {
      await writer.addSheet(createSheet(page, bleed), images);
      pageIndex += 1;
    } else {
      // The page is laid out again as if these photos were hidden, so that it has no empty frame.
      skippedPhotoNames.push(...failedElements.map(element => element.description));
      source = omitPhotos(
        source,
        failedElements.map(element => element.photo.id),
      );
      const { recordIndex } = pages[pageIndex];
      const remainingPages = getVisiblePages(request.pages, source).filter(
        visiblePage => visiblePage.recordIndex >= recordIndex,
      );
      pages = [...pages.slice(0, pageIndex), ...remainingPages];
    }
  }
  if (skippedPhotoNames.length > 0 && source.photos.length === 0) {
    throw new UserError(
      'photos_unavailable',
      'None of the photos could be loaded. If they are stored in the cloud, connect to the internet and try again.',
    );
  }

  const closingPages = isForPrintShop ? layOutClosingPages(pages.length, layoutOptions) : [];
  for (const page of closingPages) {
    await writer.addSheet(createSheet(page, bleed), new Map());
  }
  return { pageCount: pages.length + closingPages.length, skippedPhotoNames };
}

/** Writes the book as an A5 PDF, with the photos of one page in memory at a time. */
export async function exportBook(
  device: PrintDevice,
  request: BookExportRequest,
  { signal, onProgress }: TaskOptions<BookExportProgress> = {},
): Promise<ExportedBook> {
  parseInput(bookPagesSchema, request.pages);
  const { title } = request.source.trip;
  const checkpoint = createCheckpoint(signal);
  return writePdfFile(device, { kind: 'book', title, checkpoint }, writer =>
    addBookSheets(writer, device.graphics, request, checkpoint, onProgress),
  );
}

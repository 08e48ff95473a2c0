import { memoize, sumBy } from 'es-toolkit';
import PDFDocument from 'pdfkit';

import type { Checkpoint } from '../../../domain/mapInBatches';
import type { Sheet } from '../../../domain/print/printPage';
import type { Graphics } from '../../../platform/graphics';
import type { FontFamily } from '../../../theme/fonts';
import type { PageImages } from '../renderPageImages';
import { drawPlacement } from './drawPlacement';
import { loadFont } from './loadFont';

export interface PdfWriter {
  /** Resolves when `appendBytes` has taken the sheet's images. */
  addSheet(sheet: Sheet, images: PageImages): Promise<void>;
  finish(): Promise<void>;
}

interface PdfWriterOptions {
  graphics: Graphics;
  title: string;
  checkpoint: Checkpoint;
  appendBytes: (bytes: Uint8Array) => Promise<void>;
}

function concatenateChunks(chunks: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(sumBy(chunks, chunk => chunk.length));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/** Starts a page whose origin is the top left corner of the trimmed sheet. */
function startPage(pdf: PDFKit.PDFDocument, { width, height, bleed }: Sheet): void {
  const size = [width + 2 * bleed, height + 2 * bleed];
  pdf.addPage({ size, margin: 0 }).translate(bleed, bleed);
  if (bleed > 0) {
    // pdfkit has no option for page boxes.
    Object.assign(pdf.page.dictionary.data, {
      BleedBox: [0, 0, ...size],
      TrimBox: [bleed, bleed, bleed + width, bleed + height],
    });
  }
}

export function createPdfWriter(options: PdfWriterOptions): PdfWriter {
  const { graphics, title, checkpoint, appendBytes } = options;
  const pdf = new PDFDocument({
    autoFirstPage: false,
    // Prevents the load of Helvetica, which pdfkit has only in its Node build.
    font: '',
    // Deflating a map page in JavaScript takes Hermes half a second, and saves less than a photo.
    compress: false,
    pdfVersion: '1.4',
    info: { Title: title, Creator: 'Wayprint' },
  });
  const getFont = memoize((family: FontFamily) => loadFont(graphics, family, checkpoint));

  const pendingChunks: Uint8Array[] = [];
  pdf.on('data', (chunk: Uint8Array) => pendingChunks.push(chunk));
  const streamEnd = new Promise<void>(resolve => pdf.on('end', resolve));
  const flushChunks = (): Promise<void> => appendBytes(concatenateChunks(pendingChunks.splice(0)));

  return {
    async addSheet(sheet, images) {
      startPage(pdf, sheet);
      for (const placement of sheet.placements) {
        await drawPlacement({ pdf, graphics, images, getFont, checkpoint }, placement);
      }
      await flushChunks();
    },
    async finish() {
      pdf.end();
      await streamEnd;
      await flushChunks();
    },
  };
}

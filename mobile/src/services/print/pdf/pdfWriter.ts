import { sumBy } from 'es-toolkit';
import PDFDocument from 'pdfkit';

import type { Sheet } from '../../../domain/print/printPage';
import type { Graphics } from '../../../platform/graphics';
import { fonts } from '../../../theme/fonts';
import type { PageImages } from '../renderPageImages';
import { drawPlacement } from './drawPlacement';

export interface PdfWriter {
  /** Resolves when the sheet's images have been written, and so have left memory. */
  addSheet(sheet: Sheet, images: PageImages): Promise<void>;
  finish(): Promise<void>;
}

interface PdfWriterOptions {
  graphics: Graphics;
  title: string;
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

export async function createPdfWriter(options: PdfWriterOptions): Promise<PdfWriter> {
  const { graphics, title, appendBytes } = options;
  const pdf = new PDFDocument({
    autoFirstPage: false,
    // Prevents the load of Helvetica, which pdfkit has only in its Node build.
    font: '',
    pdfVersion: '1.4',
    info: { Title: title, Creator: 'Wayprint' },
  });
  for (const family of Object.values(fonts)) {
    pdf.registerFont(family, await graphics.readFont(family));
  }

  const pendingChunks: Uint8Array[] = [];
  pdf.on('data', (chunk: Uint8Array) => pendingChunks.push(chunk));
  const streamEnd = new Promise<void>(resolve => pdf.on('end', resolve));
  const flushChunks = (): Promise<void> => appendBytes(concatenateChunks(pendingChunks.splice(0)));

  return {
    async addSheet(sheet, images) {
      startPage(pdf, sheet);
      for (const placement of sheet.placements) {
        await drawPlacement({ pdf, graphics, images }, placement);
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

import type { Font } from 'fontkit/core';

import type { Checkpoint } from '../../../domain/mapInBatches';
import type { Graphics } from '../../../platform/graphics';
import type { FontFamily } from '../../../theme/fonts';
import type { PageImages } from '../renderPageImages';

/** What drawing the elements of one sheet needs. */
export interface PdfContext {
  pdf: PDFKit.PDFDocument;
  graphics: Graphics;
  images: PageImages;
  getFont: (family: FontFamily) => Promise<Font>;
  checkpoint: Checkpoint;
}

import { printCaptionSchema } from '../../domain/book/bookSchema';
import { type Postcard, postcardMessageSchema } from '../../domain/postcard/postcard';
import { layOutPostcard } from '../../domain/postcard/postcardLayout';
import { createPostcardSheet } from '../../domain/postcard/postcardSheet';
import { UserError } from '../errors';
import { parseInput } from '../parseInput';
import { createCheckpoint } from '../scheduling';
import { renderPageImages } from './renderPageImages';
import { type PdfFile, type PrintDevice, writePdfFile } from './writePdfFile';

export type ExportedPostcard = PdfFile & { pageCount: number };

/** Writes an A4 PDF that has one page, with two copies, for each selected side. */
export async function exportPostcard(
  device: PrintDevice,
  postcard: Postcard,
  signal?: AbortSignal,
): Promise<ExportedPostcard> {
  parseInput(printCaptionSchema, postcard.caption);
  parseInput(postcardMessageSchema, postcard.message);
  const checkpoint = createCheckpoint(signal);
  const cards = layOutPostcard(postcard);

  const title = `Postcard ${postcard.photo.stopName}`;
  return writePdfFile(device, { kind: 'postcard', title, checkpoint }, async writer => {
    for (const card of cards) {
      const { images, failedElements } = await renderPageImages(device.graphics, card);
      if (failedElements.length > 0) {
        throw new UserError(
          'photos_unavailable',
          `The photo (${failedElements[0].description}) couldn’t be loaded. Connect to the internet if it is stored in the cloud, or choose another.`,
        );
      }
      await writer.addSheet(createPostcardSheet(card), images);
    }
    return { pageCount: cards.length };
  });
}

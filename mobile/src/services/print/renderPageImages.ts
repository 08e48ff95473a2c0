import type { Checkpoint } from '../../domain/mapInBatches';
import { getPrintPixelSize } from '../../domain/print/paper';
import { getPhotoElements, type PhotoElement, type PrintPage } from '../../domain/print/printPage';
import type { Graphics } from '../../platform/graphics';
import { renderPhoto } from '../images/renderPhoto';

const PRINT_JPEG_QUALITY = 90;

/** The JPEG for each photo of a page, cropped to its frame and in its style. */
export type PageImages = Map<PhotoElement, Uint8Array>;

/** Resolves with null for a photo that is on another phone, in the cloud while offline, or corrupt. */
async function renderElement(
  graphics: Graphics,
  { photo, frame, style }: PhotoElement,
): Promise<Uint8Array | null> {
  const { uri, width, height } = photo;
  if (uri === null) {
    return null;
  }
  const options = { ...getPrintPixelSize(frame), style, quality: PRINT_JPEG_QUALITY };
  try {
    const image = await renderPhoto(graphics, { uri, width, height }, { ...options, fit: 'cover' });
    return image.bytes;
  } catch {
    return null;
  }
}

export async function renderPageImages(
  graphics: Graphics,
  page: PrintPage,
  checkpoint: Checkpoint,
): Promise<{ images: PageImages; failedElements: PhotoElement[] }> {
  const images: PageImages = new Map();
  const failedElements: PhotoElement[] = [];
  for (const element of getPhotoElements(page)) {
    await checkpoint();
    const jpeg = await renderElement(graphics, element);
    if (jpeg) {
      images.set(element, jpeg);
    } else {
      failedElements.push(element);
    }
  }
  await checkpoint();
  return { images, failedElements };
}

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

/** The system converts a page's photos in parallel, off the JavaScript thread. */
export async function renderPageImages(
  graphics: Graphics,
  page: PrintPage,
): Promise<{ images: PageImages; failedElements: PhotoElement[] }> {
  const elements = getPhotoElements(page);
  const images: PageImages = new Map();
  await Promise.all(
    elements.map(async element => {
      const jpeg = await renderElement(graphics, element);
      if (jpeg) {
        images.set(element, jpeg);
      }
    }),
  );
  return { images, failedElements: elements.filter(element => !images.has(element)) };
}

import type { PrintPhoto } from '../../domain/print/printPhoto';
import type { PrintSource } from '../../domain/print/printSource';

/** Undefined for a video, a hidden photo, and a photo that only another phone holds. */
export function findLocalPhoto(
  source: PrintSource,
  photoId: string | undefined,
): PrintPhoto | undefined {
  const photo = photoId === undefined ? undefined : source.photosById.get(photoId);
  return photo?.uri ? photo : undefined;
}

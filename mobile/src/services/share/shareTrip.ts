import { describePhoto, type PrintPhoto } from '../../domain/print/printPhoto';
import type { CountProgress } from '../../domain/progress';
import {
  buildShareText,
  MAX_SHARE_PHOTO_COUNT,
  SHARE_LIMIT_MESSAGE,
  type TripShare,
} from '../../domain/share/tripShare';
import type { Graphics } from '../../platform/graphics';
import type { ServiceContext } from '../context';
import { throwStorageError, UserError } from '../errors';
import { createExportDirectory } from '../exports/exportDirectory';
import type { EncodedImage } from '../images/renderImage';
import { renderPhoto } from '../images/renderPhoto';
import { createCheckpoint, type TaskOptions } from '../scheduling';
import { renderRouteCard } from './renderRouteCard';

const MAX_SIDE_PIXELS = 2048;

function throwUnreadableError(photo: PrintPhoto): never {
  throw new UserError(
    'photo_unreadable',
    `One photo can’t be opened (${describePhoto(photo)}). Leave it out and try again.`,
  );
}

function renderSharedPhoto(graphics: Graphics, photo: PrintPhoto): Promise<EncodedImage> {
  const source = { ...photo, uri: photo.uri ?? throwUnreadableError(photo) };
  const box = { width: MAX_SIDE_PIXELS, height: MAX_SIDE_PIXELS, fit: 'contain' } as const;
  return renderPhoto(graphics, source, box).catch(() => throwUnreadableError(photo));
}

/** Resolves with the paths of the photos, followed by that of the route card. */
async function writeImages(
  { config: { storeUrl }, device: { fileSystem, graphics } }: ServiceContext,
  share: TripShare,
  directory: string,
  { signal, onProgress }: TaskOptions<CountProgress>,
): Promise<string[]> {
  const checkpoint = createCheckpoint(signal);
  const paths: string[] = [];

  async function addImage({ bytes }: EncodedImage): Promise<void> {
    const path = `${directory}/Wayprint-${String(paths.length + 1).padStart(2, '0')}.jpg`;
    await fileSystem.writeBytes(path, bytes).catch(throwStorageError);
    paths.push(path);
    onProgress?.({ completedCount: paths.length, totalCount: share.photos.length + 1 });
    await checkpoint();
  }

  for (const photo of share.photos) {
    await addImage(await renderSharedPhoto(graphics, photo));
  }
  await addImage(await renderRouteCard(graphics, share, storeUrl));
  return paths;
}

export async function shareTrip(
  context: ServiceContext,
  share: TripShare,
  options: TaskOptions<CountProgress>,
): Promise<void> {
  if (share.photos.length > MAX_SHARE_PHOTO_COUNT) {
    throw new UserError('too_many_photos', SHARE_LIMIT_MESSAGE);
  }
  const { fileSystem, shareSheet } = context.device;
  const paths = await createExportDirectory(fileSystem, 'sharedTrip', directory =>
    writeImages(context, share, directory, options),
  );
  const message = buildShareText(share, context.config.storeUrl);
  await shareSheet.shareFiles({ paths, mimeType: 'image/jpeg', message });
}

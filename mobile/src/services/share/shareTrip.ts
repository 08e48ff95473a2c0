import { v4 as createUuid } from 'uuid';

import { describePhoto, type PrintPhoto } from '../../domain/print/printPhoto';
import {
  buildShareText,
  MAX_SHARE_PHOTO_COUNT,
  SHARE_LIMIT_MESSAGE,
  type TripShare,
} from '../../domain/share/tripShare';
import type { Graphics } from '../../platform/graphics';
import type { ServiceContext } from '../context';
import { UserError } from '../errors';
import type { EncodedImage } from '../images/renderImage';
import { renderPhoto } from '../images/renderPhoto';
import { throwStorageError } from '../print/exportFile';
import { createCheckpoint, type TaskOptions } from '../scheduling';
import { renderRouteCard } from './renderRouteCard';

const MAX_SIDE_PIXELS = 2048;

export interface ShareProgress {
  completedCount: number;
  totalCount: number;
}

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

/** The files stay until the next share, because an app can read them after the sheet closes. */
export async function shareTrip(
  { config: { storeUrl }, device: { fileSystem, graphics, shareSheet } }: ServiceContext,
  share: TripShare,
  { signal, onProgress }: TaskOptions<ShareProgress>,
): Promise<void> {
  if (share.photos.length > MAX_SHARE_PHOTO_COUNT) {
    throw new UserError('too_many_photos', SHARE_LIMIT_MESSAGE);
  }
  const rootDirectory = `${fileSystem.cacheDirectory}/shared-trip`;
  // A cancelled share can still be writing when the next one starts.
  const directory = `${rootDirectory}/${createUuid()}`;
  await fileSystem.removePath(rootDirectory);
  await fileSystem.createDirectory(directory).catch(throwStorageError);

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
  const message = buildShareText(share, storeUrl);
  await shareSheet.shareFiles({ paths, mimeType: 'image/jpeg', message });
}

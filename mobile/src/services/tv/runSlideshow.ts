import { getVisiblePhotos } from '../../database/photos';
import type { Database } from '../../database/schema';
import type { Checkpoint } from '../../domain/mapInBatches';
import type { DistanceUnit, Settings } from '../../domain/settings';
import { planShow, type ShowPlan } from '../../domain/tv/planShow';
import type { ServiceContext } from '../context';
import { UserError } from '../errors';
import { createCheckpoint, type TaskOptions } from '../scheduling';
import { getTripDetail } from '../trips/getTripDetail';
import { throwNoPhotosError } from './prepareSlides';
import { type EndReason, serveShow, type SlideshowProgress } from './serveShow';
import { runWithShowServer } from './showServer';

export interface SlideshowRequest {
  tripId: string;
  /** Is read throughout the show, so that a change reaches the viewers. */
  getSettings: () => Settings;
}

async function loadPlan(
  database: Database,
  tripId: string,
  unit: DistanceUnit,
  checkpoint: Checkpoint,
): Promise<ShowPlan> {
  // One transaction keeps a sync from moving a photo to a stop that was not read.
  const { detail, photos } = await database.transaction().execute(async transaction => ({
    detail: await getTripDetail(transaction, tripId),
    photos: await getVisiblePhotos(transaction, tripId, checkpoint),
  }));
  if (photos.length === 0) {
    throw new UserError('no_photos', 'Every photo of this trip is hidden or was deleted.');
  }
  if (photos.every(photo => photo.uri === null)) {
    throwNoPhotosError();
  }
  return planShow(detail, photos, unit, checkpoint);
}

/** Serves a trip on the Wi-Fi network. When it settles, the server and the files are gone. */
export async function runSlideshow(
  { database, device }: ServiceContext,
  { tripId, getSettings }: SlideshowRequest,
  options: TaskOptions<SlideshowProgress>,
): Promise<EndReason> {
  const checkpoint = createCheckpoint(options.signal);
  const plan = await loadPlan(database, tripId, getSettings().distanceUnit, checkpoint);
  const { wifiAddress } = await device.network.getStatus();
  if (wifiAddress === null) {
    throw new UserError('no_wifi', 'Connect to the same network as the screen.');
  }
  const releaseWakeLock = device.wakeLock.acquire();
  try {
    return await runWithShowServer(device, wifiAddress, site =>
      serveShow(device, { site, plan, getSettings }, options),
    );
  } finally {
    releaseWakeLock();
  }
}

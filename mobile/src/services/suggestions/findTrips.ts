import { millisecondsInDay } from 'date-fns/constants';

import { getDeviceState, updateDeviceState } from '../../database/deviceState';
import { replaceSuggestions } from '../../database/suggestedTrips';
import { loadPlaceData } from '../../domain/places/placeData';
import { TripSuggester } from '../../domain/suggestions/TripSuggester';
import { isScanBlocked } from '../../platform/photoLibrary';
import type { ServiceContext } from '../context';
import { UserError } from '../errors';
import { splitIntoWindows } from '../library/scanLibrary';
import { createCheckpoint, type TaskOptions } from '../scheduling';
import { readCachedAssets } from './readCachedAssets';

const PARTIAL_RESULT_INTERVAL_MS = 1000;
const EARLIEST_DATE = '0001-01-01';

export interface FindTripsProgress {
  scannedCount: number;
  totalCount: number;
  /** Increases whenever the stored suggestions were updated. */
  resultRevision: number;
}

/**
 * Scans the whole library, newest first, and stores the trips in it as it finds them. What it has
 * read is cached, so a later or a resumed scan opens only the remaining files.
 */
export async function findTrips(
  context: ServiceContext,
  { signal, onProgress }: TaskOptions<FindTripsProgress> = {},
): Promise<void> {
  const { database } = context;
  const { photoLibrary } = context.device;
  if (isScanBlocked(await photoLibrary.getPermission())) {
    throw new UserError('photo_access_required', 'Wayprint needs your photos and their locations.');
  }
  const checkpoint = createCheckpoint(signal);
  const references = await photoLibrary.listAssets({
    startTime: 0,
    endTime: Date.now() + millisecondsInDay,
  });
  const searchedUntil = Math.min(references.at(-1)?.takenAt ?? 0, Date.now());
  // Even a cancelled first search enables `findRecentTrips`, for photos taken after it.
  if ((await getDeviceState(database)).searchedUntil === null) {
    await updateDeviceState(database, { searchedUntil });
  }
  const suggester = new TripSuggester(await loadPlaceData(checkpoint), checkpoint);
  const progress = { scannedCount: 0, totalCount: references.length, resultRevision: 0 };

  async function storeSuggestions({ isPartial }: { isPartial: boolean }): Promise<void> {
    const suggestions = await suggester.suggestTrips({ isPartial });
    // A partial result leaves an earlier scan's older suggestions as they are.
    const sinceDate = isPartial ? suggestions.at(0)?.startDate : EARLIEST_DATE;
    if (sinceDate !== undefined) {
      await replaceSuggestions(database, suggestions, sinceDate);
      progress.resultRevision++;
    }
  }

  let lastResultTime = Date.now();
  for (const { assetCount } of splitIntoWindows(references).reverse()) {
    const endIndex = references.length - progress.scannedCount;
    const windowReferences = references.slice(endIndex - assetCount, endIndex);
    suggester.addOlderAssets(await readCachedAssets(context, windowReferences));
    progress.scannedCount += assetCount;
    if (Date.now() - lastResultTime >= PARTIAL_RESULT_INTERVAL_MS) {
      await storeSuggestions({ isPartial: true });
      lastResultTime = Date.now();
    }
    onProgress?.({ ...progress });
    await checkpoint();
  }
  await storeSuggestions({ isPartial: false });
  await updateDeviceState(database, { searchedUntil });
}

/** Scans again if the traveller has searched the library before and has taken photos since. */
export async function findRecentTrips(
  context: ServiceContext,
  signal?: AbortSignal,
): Promise<void> {
  const { photoLibrary } = context.device;
  const { searchedUntil } = await getDeviceState(context.database);
  if (searchedUntil === null || isScanBlocked(await photoLibrary.getPermission())) {
    return;
  }
  const newAssets = await photoLibrary.listAssets({
    startTime: searchedUntil + 1,
    endTime: Date.now(),
  });
  if (newAssets.length > 0) {
    await findTrips(context, { signal });
  }
}

import { isEqual } from 'es-toolkit';

import { splitIntoBatches } from '../../database/batches';
import { type AssetSelection, dismissAssets } from '../../database/inspectedAssets';
import { getStoredLinks, savePhotoLinks } from '../../database/photos';
import { saveScannedRecords, updateRecords } from '../../database/records';
import type { Database } from '../../database/schema';
import { getStops } from '../../database/stops';
import type { AssetReference } from '../../domain/assets';
import { getChangedRange } from '../../domain/edit/getChangedRange';
import { planRescan } from '../../domain/edit/planRescan';
import { matchByFingerprint, matchById } from '../../domain/library/matchAssets';
import { flatMapSegments, type Segment } from '../../domain/library/segments';
import { loadPlaceData } from '../../domain/places/placeData';
import type { CountProgress } from '../../domain/progress';
import type { DateRange } from '../../domain/time';
import { isTagged } from '../../domain/trips/photoDraft';
import { createPhotoLinker } from '../../domain/trips/photoLinks';
import type { PhotoDraft, TaggedAsset } from '../../domain/trips/routeDraft';
import { getScanRange } from '../../domain/trips/tripDates';
import { tripDatesSchema } from '../../domain/trips/tripForm';
import { isScanBlocked } from '../../platform/photoLibrary';
import { CancelledError } from '../errors';
import type { LibraryContext } from '../library/locateAssets';
import { readSelectedAssets } from '../library/readSelectedAssets';
import { parseInput } from '../parseInput';
import { createCheckpoint, type TaskOptions } from '../scheduling';
import { refreshTripAndAwards } from '../trips/refreshTrip';
import { requireTrip } from '../trips/requireRecords';

export interface DatesChange {
  tripId: string;
  dates: DateRange;
}

export interface RescanResult {
  addedCount: number;
}

interface LibraryScan {
  listing: AssetReference[];
  /** The assets with a location that no link named by id when the scan began. */
  assetsById: ReadonlyMap<string, TaggedAsset>;
}

const EMPTY_SCAN: LibraryScan = { listing: [], assetsById: new Map() };

async function scanUnlinkedAssets(
  { database, device: { photoLibrary } }: LibraryContext,
  { tripId, dates }: DatesChange,
  options: TaskOptions<CountProgress>,
  isSelected: (asset: AssetReference) => boolean = () => true,
): Promise<LibraryScan> {
  if (isScanBlocked(await photoLibrary.getPermission())) {
    return EMPTY_SCAN;
  }
  const listing = await photoLibrary.listAssets(getScanRange(dates));
  const checkpoint = createCheckpoint(options.signal);
  const links = await getStoredLinks(database, tripId, checkpoint);
  const selection = await flatMapSegments({ links, listing }, checkpoint, segment =>
    matchById(segment.links, segment.listing).unmatchedAssets.filter(isSelected),
  );
  const assets = await readSelectedAssets(photoLibrary, { listing, selection }, options);
  return { listing, assetsById: new Map(assets.filter(isTagged).map(asset => [asset.id, asset])) };
}

function selectNewAssets(
  tripId: string,
  { links, listing }: Segment,
  scan: LibraryScan,
): TaggedAsset[] {
  const { unmatchedLinks, unmatchedAssets } = matchById(links, listing);
  const candidates = unmatchedAssets.flatMap(asset => scan.assetsById.get(asset.id) ?? []);
  return matchByFingerprint(tripId, unmatchedLinks, candidates).newAssets;
}

/** Resolves with the photos that it added, in time order. */
async function saveNewAssets(
  transaction: Database,
  tripId: string,
  scan: LibraryScan,
  signal?: AbortSignal,
): Promise<PhotoDraft[]> {
  if (scan.assetsById.size === 0) {
    return [];
  }
  const checkpoint = createCheckpoint(signal);
  // The links are matched again, because a pull can add some while the library is read.
  const links = await getStoredLinks(transaction, tripId, checkpoint);
  const newAssets = await flatMapSegments({ links, listing: scan.listing }, checkpoint, segment =>
    selectNewAssets(tripId, segment, scan),
  );

  const trip = await requireTrip(transaction, tripId);
  const route = { trip, stops: await getStops(transaction, tripId), links };
  const { newPhotos, newStops } = await planRescan(
    route,
    newAssets,
    await loadPlaceData(checkpoint),
    checkpoint,
  );
  const linkPhoto = createPhotoLinker(tripId, new Set(links.map(link => link.id)));
  await saveScannedRecords(transaction, 'stop', newStops);
  for (const photos of splitIntoBatches(newPhotos)) {
    await savePhotoLinks(transaction, photos.map(linkPhoto));
    await checkpoint();
  }
  return newPhotos;
}

/** Without `newDates` the trip record is not written, so an edit from another phone stays. */
async function saveRescan(
  transaction: Database,
  { tripId, newDates }: { tripId: string; newDates?: DateRange },
  scan: LibraryScan,
  signal?: AbortSignal,
): Promise<RescanResult> {
  const trip = await requireTrip(transaction, tripId);
  if (newDates) {
    await updateRecords(transaction, 'trip', [tripId], newDates);
  }
  const newPhotos = await saveNewAssets(transaction, tripId, scan, signal);
  const changedRange = getChangedRange(trip, newDates ?? trip, newPhotos);
  await refreshTripAndAwards(transaction, tripId, changedRange);
  if (signal?.aborted) {
    throw new CancelledError();
  }
  return { addedCount: newPhotos.length };
}

/**
 * Sets the trip's dates and adds every photo in them that it lacks, dismissed ones too. Without
 * photo access only the dates change. A failure or an aborted `signal` leaves nothing saved.
 */
export async function rescanTrip(
  context: LibraryContext,
  change: DatesChange,
  options: TaskOptions<CountProgress> = {},
): Promise<RescanResult> {
  const { tripId } = change;
  const dates = parseInput(tripDatesSchema, change.dates);
  const { startDate, endDate } = await requireTrip(context.database, tripId);
  const newDates = isEqual(dates, { startDate, endDate }) ? undefined : dates;
  const scan = await scanUnlinkedAssets(context, { tripId, dates }, options);
  return context.database
    .transaction()
    .execute(transaction => saveRescan(transaction, { tripId, newDates }, scan, options.signal));
}

/** Undoes a change of dates. The links that it added stay, and the dates filter them out. */
export async function restoreTripDates(
  database: Database,
  { tripId, dates }: DatesChange,
): Promise<void> {
  await database
    .transaction()
    .execute(transaction => saveRescan(transaction, { tripId, newDates: dates }, EMPTY_SCAN));
}

/** Adds the photos that `checkTripLibrary` offered. Any that cannot be added is not offered again. */
export async function addNewPhotos(
  context: LibraryContext,
  { tripId, assetIds }: AssetSelection,
  options: TaskOptions<CountProgress> = {},
): Promise<RescanResult> {
  const dates = await requireTrip(context.database, tripId);
  const offeredIds = new Set(assetIds);
  const scan = await scanUnlinkedAssets(context, { tripId, dates }, options, asset =>
    offeredIds.has(asset.id),
  );
  return context.database.transaction().execute(async transaction => {
    await dismissAssets(transaction, { tripId, assetIds: [...scan.assetsById.keys()] });
    return saveRescan(transaction, { tripId }, scan, options.signal);
  });
}

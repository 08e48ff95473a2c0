import { countPlaceholders } from '../../database/photos';
import type { AssetReference } from '../../domain/assets';
import { matchByFingerprint } from '../../domain/library/matchAssets';
import { loadGeocoder } from '../../domain/places/geocoder';
import type { Trip } from '../../domain/records';
import { createDateFilter } from '../../domain/trips/tripDates';
import type { PhotoPermission } from '../../platform/photoLibrary';
import { createCheckpoint } from '../scheduling';
import { requireTrip } from '../trips/requireRecords';
import { type LibraryContext, locateAssets } from './locateAssets';
import { type ResolvedSegment, resolveLinks } from './resolveTripPhotos';

export interface LibraryCheck {
  tripId: string;
  /** Called when a link has gained or lost its asset, before the slower search for new photos. */
  onPhotosChanged?: () => void;
}

export interface LibraryStatus {
  permission: PhotoPermission;
  /** The visible photos that have no asset on this phone. */
  placeholderCount: number;
  /** Located assets in the trip's dates that it lacks, except dismissed ones. */
  newAssets: AssetReference[];
}

async function findNewAssets(
  context: LibraryContext,
  trip: Trip,
  { listing, unmatchedLinks, unmatchedAssets }: ResolvedSegment,
): Promise<AssetReference[]> {
  if (unmatchedAssets.length === 0) {
    return [];
  }
  const assets = await locateAssets(context, trip.id, { listing, selection: unmatchedAssets });
  const { newAssets } = matchByFingerprint(trip.id, unmatchedLinks, assets);
  const candidates = newAssets.filter(asset => !asset.isDismissed);
  if (candidates.length === 0) {
    return [];
  }
  const isInDates = createDateFilter(trip, await loadGeocoder(createCheckpoint()));
  return candidates.filter(({ location, takenAt }) => isInDates({ ...location, takenAt }));
}

/** Resolves the trip's photos and looks for new ones. For an unchanged library it opens no file. */
export async function checkTripLibrary(
  context: LibraryContext,
  { tripId, onPhotosChanged }: LibraryCheck,
): Promise<LibraryStatus> {
  const trip = await requireTrip(context.database, tripId);
  const { hasChanged, permission, segments } = await resolveLinks(context, trip);
  if (hasChanged) {
    onPhotosChanged?.();
  }
  const checkpoint = createCheckpoint();
  const newAssetsBySegment: AssetReference[][] = [];
  for (const segment of permission.canReadLocation ? segments : []) {
    await checkpoint();
    newAssetsBySegment.push(await findNewAssets(context, trip, segment));
  }
  const isFullyResolved = segments.every(segment => segment.unmatchedLinks.length === 0);
  return {
    permission,
    placeholderCount: isFullyResolved ? 0 : await countPlaceholders(context.database, tripId),
    newAssets: newAssetsBySegment.flat(),
  };
}

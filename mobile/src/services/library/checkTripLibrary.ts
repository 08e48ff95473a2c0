import { countPlaceholders } from '../../database/photos';
import type { AssetReference } from '../../domain/assets';
import { matchByFingerprint } from '../../domain/library/matchAssets';
import { loadGeocoder } from '../../domain/places/geocoder';
import type { Trip } from '../../domain/records';
import { createDateFilter } from '../../domain/trips/tripDates';
import type { PhotoPermission } from '../../platform/photoLibrary';
import { requireTrip } from '../trips/requireRecords';
import { type LibraryContext, locateAssets } from './locateAssets';
import { type Resolution, resolveLinks } from './resolveTripPhotos';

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
  { permission, listing, unmatchedLinks, unmatchedAssets }: Resolution,
): Promise<AssetReference[]> {
  if (!permission.canReadLocation || unmatchedAssets.length === 0) {
    return [];
  }
  const assets = await locateAssets(context, trip.id, { listing, selection: unmatchedAssets });
  const { newAssets } = matchByFingerprint(trip.id, unmatchedLinks, assets);
  const candidates = newAssets.filter(asset => !asset.isDismissed);
  if (candidates.length === 0) {
    return [];
  }
  const isInDates = createDateFilter(trip, await loadGeocoder());
  return candidates.filter(({ location, takenAt }) => isInDates({ ...location, takenAt }));
}

/** Resolves the trip's photos and looks for new ones. For an unchanged library it opens no file. */
export async function checkTripLibrary(
  context: LibraryContext,
  { tripId, onPhotosChanged }: LibraryCheck,
): Promise<LibraryStatus> {
  const trip = await requireTrip(context.database, tripId);
  const resolution = await resolveLinks(context, trip);
  if (resolution.hasChanged) {
    onPhotosChanged?.();
  }
  const isFullyResolved = resolution.unmatchedLinks.length === 0;
  return {
    permission: resolution.permission,
    placeholderCount: isFullyResolved ? 0 : await countPlaceholders(context.database, tripId),
    newAssets: await findNewAssets(context, trip, resolution),
  };
}

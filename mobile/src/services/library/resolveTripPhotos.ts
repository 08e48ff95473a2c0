import { getStoredLinks, saveLocalAssets } from '../../database/photos';
import type { LocalAssetRow } from '../../database/schema';
import { findTrip } from '../../database/trips';
import type { AssetReference } from '../../domain/assets';
import {
  CAPTURE_TIME_TOLERANCE_MS,
  type Match,
  matchByFingerprint,
  matchById,
  type StoredLink,
} from '../../domain/library/matchAssets';
import { flatMapSegments, type Segment } from '../../domain/library/segments';
import type { Trip } from '../../domain/records';
import type { DateRange, TimeRange } from '../../domain/time';
import { getCaptureSecond } from '../../domain/trips/recordIds';
import { getScanRange } from '../../domain/trips/tripDates';
import { canListPhotos, type PhotoPermission } from '../../platform/photoLibrary';
import { createCheckpoint } from '../scheduling';
import { changePhotos } from '../trips/refreshTrip';
import { type LibraryContext, locateAssets } from './locateAssets';

export interface ResolvedSegment {
  listing: AssetReference[];
  /** What `matchById` left over. */
  unmatchedLinks: StoredLink[];
  unmatchedAssets: AssetReference[];
  changedRows: LocalAssetRow[];
}

interface Resolution {
  hasChanged: boolean;
  permission: PhotoPermission;
  /** Together they list every asset that the library shows around the trip's dates and links. */
  segments: ResolvedSegment[];
}

/** Links outside the dates are included, because widening the dates shows them again. */
function getListingRange(dates: DateRange, links: StoredLink[]): TimeRange {
  const { startTime, endTime } = getScanRange(dates);
  return {
    startTime: Math.min(startTime, links.at(0)?.takenAt ?? startTime) - CAPTURE_TIME_TOLERANCE_MS,
    endTime: Math.max(endTime, links.at(-1)?.takenAt ?? endTime) + CAPTURE_TIME_TOLERANCE_MS,
  };
}

/** The rows that change for links with an asset. */
function getResolvedRows(matches: Match[]): LocalAssetRow[] {
  return matches
    .filter(({ link, asset }) => link.localAssetId !== asset.id || link.uri !== asset.uri)
    .map(({ link, asset }) => ({
      photoId: link.id,
      assetId: asset.id,
      uri: asset.uri,
      isMissing: false,
    }));
}

/** The rows that change for links without an asset. One that never resolved here has no row. */
function getUnresolvedRows(
  links: StoredLink[],
  isLinkMissing: (link: StoredLink) => boolean,
): LocalAssetRow[] {
  return links.flatMap(link => {
    const isMissing = isLinkMissing(link);
    const isCurrent = link.uri === null && link.isMissing === isMissing;
    return link.localAssetId === null || isCurrent
      ? []
      : { photoId: link.id, assetId: link.localAssetId, uri: null, isMissing };
  });
}

async function resolveSegment(
  context: LibraryContext,
  trip: Trip,
  permission: PhotoPermission,
  { links, listing }: Segment,
): Promise<ResolvedSegment> {
  const { matches: idMatches, unmatchedLinks, unmatchedAssets } = matchById(links, listing);
  const unmatchedSeconds = new Set(unmatchedLinks.map(getCaptureSecond));
  const selection = unmatchedAssets.filter(asset => unmatchedSeconds.has(getCaptureSecond(asset)));
  const candidates =
    permission.canReadLocation && selection.length > 0
      ? await locateAssets(context, trip.id, { listing, selection })
      : [];
  const { matches, ambiguousLinks } = matchByFingerprint(trip.id, unmatchedLinks, candidates);

  const ambiguousLinkSet = new Set(ambiguousLinks);
  const candidateSeconds = new Set(selection.map(getCaptureSecond));
  function isLinkMissing(link: StoredLink): boolean {
    if (permission.access !== 'full') {
      return link.isMissing;
    }
    // Without locations, any asset of the same second could be the link's under a new id.
    return permission.canReadLocation
      ? !ambiguousLinkSet.has(link)
      : !candidateSeconds.has(getCaptureSecond(link));
  }

  const matchedLinks = new Set(matches.map(match => match.link));
  const unresolvedLinks = unmatchedLinks.filter(link => !matchedLinks.has(link));
  const changedRows = [
    ...getResolvedRows([...idMatches, ...matches]),
    ...getUnresolvedRows(unresolvedLinks, isLinkMissing),
  ];
  return { listing, unmatchedLinks, unmatchedAssets, changedRows };
}

/** Writes only rows that are local to this phone, and nothing at all if a library query rejects. */
export async function resolveLinks(context: LibraryContext, trip: Trip): Promise<Resolution> {
  const { database, device } = context;
  const permission = await device.photoLibrary.getPermission();
  const checkpoint = createCheckpoint();
  const links = await getStoredLinks(database, trip.id, checkpoint);
  const listing = canListPhotos(permission)
    ? await device.photoLibrary.listAssets(getListingRange(trip, links))
    : [];

  const segments = await flatMapSegments({ links, listing }, checkpoint, async segment => [
    await resolveSegment(context, trip, permission, segment),
  ]);

  const rows = segments.flatMap(segment => segment.changedRows);
  if (rows.length > 0) {
    const photoIds = rows.map(row => row.photoId);
    await changePhotos(database, { tripId: trip.id, photoIds }, async transaction => {
      // The trip can be deleted while the library is queried.
      if (await findTrip(transaction, trip.id)) {
        await saveLocalAssets(transaction, rows, checkpoint);
      }
    });
  }
  return { hasChanged: rows.length > 0, permission, segments };
}

/** Finds this phone's asset for each photo link. Resolves with whether anything changed. */
export async function resolveTripPhotos(context: LibraryContext, tripId: string): Promise<boolean> {
  const trip = await findTrip(context.database, tripId);
  return trip !== undefined && (await resolveLinks(context, trip)).hasChanged;
}

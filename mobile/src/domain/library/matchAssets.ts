import { groupBy, partition, range } from 'es-toolkit';

import type { AssetReference } from '../assets';
import type { Coordinates } from '../geo/coordinates';
import type { TripPhoto } from '../records';
import type { Timestamp } from '../time';
import { MAX_OUTLIER_RUN_LENGTH } from '../trips/outliers';
import {
  createPhotoId,
  getCaptureSecond,
  getPhotoFingerprint,
  getTimeFingerprint,
} from '../trips/recordIds';

/** Some libraries, and some ways of copying a photo, keep whole seconds only. */
export const CAPTURE_TIME_TOLERANCE_MS = 999;
/** A scan moves a link's time on by 1 ms for each stop that shares its timestamp. */
const MAX_LINK_SHIFT_MS = 10;

export interface StoredLink extends Pick<TripPhoto, 'id' | 'assetId' | 'takenAt' | 'lat' | 'lon'> {
  /** Null if the link has never resolved on this phone. */
  localAssetId: string | null;
  uri: string | null;
  isMissing: boolean;
}

export interface LocatedAsset extends AssetReference {
  location: Coordinates;
}

export interface Match {
  link: StoredLink;
  asset: AssetReference;
}

export interface IdMatches {
  matches: Match[];
  unmatchedLinks: StoredLink[];
  unmatchedAssets: AssetReference[];
}

export interface FingerprintMatches<Asset> {
  matches: Match[];
  /** Links of a burst whose assets are in the library but cannot be told apart. */
  ambiguousLinks: StoredLink[];
  /** The assets that no link can stand for, in their original order. */
  newAssets: Asset[];
}

/** An id alone is not enough: Android's are small integers that collide between phones. */
export function matchById(links: StoredLink[], assets: AssetReference[]): IdMatches {
  const unmatchedAssetsById = new Map(assets.map(asset => [asset.id, asset]));
  const matches: Match[] = [];
  const unmatchedLinks: StoredLink[] = [];

  function findAsset(assetId: string | null, takenAt: Timestamp): AssetReference | undefined {
    const asset = assetId === null ? undefined : unmatchedAssetsById.get(assetId);
    return asset && Math.abs(asset.takenAt - takenAt) <= CAPTURE_TIME_TOLERANCE_MS
      ? asset
      : undefined;
  }

  for (const link of links) {
    const asset =
      findAsset(link.assetId, link.takenAt) ?? findAsset(link.localAssetId, link.takenAt);
    if (asset) {
      unmatchedAssetsById.delete(asset.id);
      matches.push({ link, asset });
    } else {
      unmatchedLinks.push(link);
    }
  }
  return { matches, unmatchedLinks, unmatchedAssets: [...unmatchedAssetsById.values()] };
}

function hasSameMillisecond(link: StoredLink, asset: AssetReference): boolean {
  return Math.abs(link.takenAt - asset.takenAt) <= MAX_LINK_SHIFT_MS;
}

function lacksMilliseconds(link: StoredLink, asset: AssetReference): boolean {
  return link.takenAt % 1000 <= MAX_LINK_SHIFT_MS || asset.takenAt % 1000 === 0;
}

/** The pairs in which the link fits no other asset, and the asset no other link. */
function findUniqueMatches(
  links: StoredLink[],
  assets: AssetReference[],
  isCandidate: (link: StoredLink, asset: AssetReference) => boolean,
): Match[] {
  return links.flatMap(link => {
    const candidates = assets.filter(asset => isCandidate(link, asset));
    const isUnique =
      candidates.length === 1 &&
      links.every(otherLink => otherLink === link || !isCandidate(otherLink, candidates[0]));
    return isUnique ? { link, asset: candidates[0] } : [];
  });
}

/** `links` and `assets` share one fingerprint, so only their milliseconds can differ. */
function matchBurst<Asset extends LocatedAsset>(
  links: StoredLink[],
  assets: Asset[],
): FingerprintMatches<Asset> {
  const matches: Match[] = [];
  let unmatchedLinks = links;
  let unmatchedAssets = assets;
  for (const isCandidate of [hasSameMillisecond, lacksMilliseconds]) {
    matches.push(...findUniqueMatches(unmatchedLinks, unmatchedAssets, isCandidate));
    unmatchedLinks = links.filter(link => matches.every(match => match.link !== link));
    unmatchedAssets = assets.filter(asset => matches.every(match => match.asset !== asset));
  }
  const ambiguousLinks = unmatchedLinks.filter(link =>
    unmatchedAssets.some(
      asset => hasSameMillisecond(link, asset) || lacksMilliseconds(link, asset),
    ),
  );
  // Any of the remaining assets could be an ambiguous link's, so adding one could duplicate it.
  return { matches, ambiguousLinks, newAssets: ambiguousLinks.length > 0 ? [] : unmatchedAssets };
}

function listOutlierIds(tripId: string, fingerprint: string): string[] {
  return range(MAX_OUTLIER_RUN_LENGTH).map(index => createPhotoId(tripId, fingerprint, index));
}

/**
 * The link of a GPS outlier holds corrected coordinates, and only its id reflects the asset's own.
 * This maps each id that such a link could have to the fingerprint of its asset.
 */
function getOutlierFingerprints(
  tripId: string,
  links: StoredLink[],
  assets: LocatedAsset[],
): Map<string, string> {
  const linksBySecond = groupBy(links, getCaptureSecond);
  const fingerprintsByLinkId = new Map<string, string>();
  for (const asset of assets) {
    const fingerprint = getPhotoFingerprint(asset.takenAt, asset.location);
    const [equalLinks, otherLinks] = partition(
      linksBySecond[getCaptureSecond(asset)] ?? [],
      link => getPhotoFingerprint(link.takenAt, link) === fingerprint,
    );
    if (otherLinks.length === 0) {
      continue;
    }
    const linkIds = listOutlierIds(tripId, fingerprint);
    // The time alone must not claim an asset that has a link at its own coordinates.
    if (equalLinks.length === 0) {
      linkIds.push(...listOutlierIds(tripId, getTimeFingerprint(asset.takenAt)));
    }
    linkIds.forEach(linkId => fingerprintsByLinkId.set(linkId, fingerprint));
  }
  return fingerprintsByLinkId;
}

/** Matches by capture time and coordinates what `matchById` left over. */
export function matchByFingerprint<Asset extends LocatedAsset>(
  tripId: string,
  links: StoredLink[],
  assets: Asset[],
): FingerprintMatches<Asset> {
  const assetsByFingerprint = groupBy(assets, asset =>
    getPhotoFingerprint(asset.takenAt, asset.location),
  );
  const outlierFingerprints = getOutlierFingerprints(tripId, links, assets);
  const linksByFingerprint = groupBy(
    links,
    link => outlierFingerprints.get(link.id) ?? getPhotoFingerprint(link.takenAt, link),
  );
  const bursts = Object.entries(assetsByFingerprint).map(([fingerprint, burstAssets]) =>
    matchBurst(linksByFingerprint[fingerprint] ?? [], burstAssets),
  );
  const newAssets = new Set(bursts.flatMap(burst => burst.newAssets));
  return {
    matches: bursts.flatMap(burst => burst.matches),
    ambiguousLinks: bursts.flatMap(burst => burst.ambiguousLinks),
    newAssets: assets.filter(asset => newAssets.has(asset)),
  };
}

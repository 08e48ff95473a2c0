import {
  CameraRoll,
  type GetPhotosParams,
  type PhotoIdentifier,
} from '@react-native-camera-roll/camera-roll';
import { millisecondsInDay, millisecondsInSecond } from 'date-fns/constants';

import type { AssetLocation, AssetReference, LibraryAsset } from '../../../domain/assets';
import type { TimeRange, Timestamp } from '../../../domain/time';

type AssetNode = PhotoIdentifier['node'];

/** A result is converted on the JavaScript thread, which a larger one would block. */
const MAX_LIST_ROW_COUNT = 2000;
const LATEST_ROW_COUNT = 100;
/** The `first` parameter is mandatory. */
const UNLIMITED_ROW_COUNT = 1_000_000;

export async function getLatestCaptureTime(): Promise<Timestamp | null> {
  // Android sorts by import time, so the first rows are not always the latest photos.
  let latestTime = 0;
  for (;;) {
    const nodes = await queryNodes({ first: LATEST_ROW_COUNT, fromTime: latestTime, include: [] });
    const captureTime = Math.max(0, ...nodes.map(getCaptureTime));
    if (captureTime <= latestTime) {
      return latestTime === 0 ? null : latestTime;
    }
    latestTime = captureTime;
  }
}

/**
 * Bisects a range that has too many rows. The library's cursors are unsafe: both platforms skip
 * assets without an error when one is deleted between two pages.
 */
export async function listAssets(range: TimeRange): Promise<AssetReference[]> {
  const { startTime, endTime } = range;
  const canBisect = endTime - startTime > millisecondsInDay;
  const first = canBisect ? MAX_LIST_ROW_COUNT : UNLIMITED_ROW_COUNT;
  const nodes = await queryNodes({ ...toQueryBounds(range), first, include: [] });
  if (nodes.length < first) {
    return selectInRange(nodes.map(toAssetReference), range);
  }

  const middleTime = Math.floor((startTime + endTime) / 2);
  const earlierAssets = await listAssets({ startTime, endTime: middleTime });
  return earlierAssets.concat(await listAssets({ startTime: middleTime + 1, endTime }));
}

export async function readAssets(range: TimeRange): Promise<LibraryAsset[]> {
  const nodes = await queryNodes({
    ...toQueryBounds(range),
    first: UNLIMITED_ROW_COUNT,
    include: ['location', 'imageSize'],
  });
  return selectInRange(nodes.map(toLibraryAsset), range);
}

/** `include` is required, because iOS computes every costly field when it is omitted. */
async function queryNodes(
  parameters: GetPhotosParams & Required<Pick<GetPhotosParams, 'include'>>,
): Promise<AssetNode[]> {
  const { edges } = await CameraRoll.getPhotos({ assetType: 'All', ...parameters });
  // Android resolves without edges when reading a row throws.
  if (!edges) {
    throw new Error('CameraRoll.getPhotos resolved without edges');
  }
  return edges.map(edge => edge.node);
}

/** `fromTime` is exclusive, iOS truncates both bounds to seconds, and a `toTime` of 0 is no bound. */
function toQueryBounds({ startTime, endTime }: TimeRange): { fromTime: number; toTime: number } {
  return {
    fromTime: Math.max(0, startTime - millisecondsInSecond),
    toTime: Math.max(0, endTime) + millisecondsInSecond,
  };
}

function selectInRange<Asset extends AssetReference>(assets: Asset[], range: TimeRange): Asset[] {
  return assets
    .filter(({ takenAt }) => takenAt >= range.startTime && takenAt <= range.endTime)
    .sort((first, second) => first.takenAt - second.takenAt);
}

function getCaptureTime(node: AssetNode): Timestamp {
  return Math.round(node.timestamp * millisecondsInSecond);
}

function toAssetReference(node: AssetNode): AssetReference {
  return { id: node.id, uri: node.image.uri, takenAt: getCaptureTime(node) };
}

function toLibraryAsset(node: AssetNode): LibraryAsset {
  return {
    ...toAssetReference(node),
    location: toAssetLocation(node.location),
    width: node.image.width,
    height: node.image.height,
    // iOS reports "video", and Android a MIME type.
    isVideo: node.type.startsWith('video'),
  };
}

function toAssetLocation(location: AssetNode['location']): AssetLocation | null {
  const { latitude, longitude, altitude, speed } = location ?? {};
  if (latitude === undefined || longitude === undefined) {
    return null;
  }
  return {
    lat: latitude,
    lon: longitude,
    altitudeMeters: altitude,
    // iOS reports an unknown speed as -1.
    speedMetersPerSecond: speed !== undefined && speed >= 0 ? speed : undefined,
  };
}

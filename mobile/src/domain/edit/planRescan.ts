import type { Coordinates } from '../geo/coordinates';
import { getDistanceMeters } from '../geo/distance';
import {
  type BatchOptions,
  type Checkpoint,
  filterInBatches,
  forEachInBatches,
  mapInBatches,
} from '../mapInBatches';
import type { PlaceData } from '../places/placeData';
import type { Stop, Trip } from '../records';
import type { Timestamp } from '../time';
import {
  addToCluster,
  canJoinCluster,
  type Cluster,
  createCluster,
  MAX_PHOTO_GAP_MS,
  MAX_STOP_RADIUS_METERS,
} from '../trips/clusters';
import { describeStop } from '../trips/describeStop';
import { countOutliersAt, type TimedPoint } from '../trips/outliers';
import { toPhotoDraft } from '../trips/photoDraft';
import { createStopId } from '../trips/recordIds';
import type { PhotoDraft, TaggedAsset } from '../trips/routeDraft';
import { findOverflownStops, hasAirbornePhotos } from '../trips/transit';
import { createDateFilter } from '../trips/tripDates';

/** `stops` and `links` are all that the trip has, in time order, whatever its dates. */
export interface SavedRoute {
  trip: Trip;
  stops: Stop[];
  links: TimedPoint[];
}

export interface RescanPlan {
  newPhotos: PhotoDraft[];
  newStops: Stop[];
}

const PHOTO_BATCH_SIZE = 250;

async function correctOutliers(
  newPhotos: PhotoDraft[],
  links: TimedPoint[],
  batching: BatchOptions,
): Promise<void> {
  const linkPoints = await mapInBatches(
    links,
    ({ lat, lon, takenAt }) => ({ lat, lon, takenAt }),
    batching,
  );
  const points = [...linkPoints, ...newPhotos].sort((a, b) => a.takenAt - b.takenAt);
  await forEachInBatches(
    points.slice(0, -1),
    (point, index) => {
      const nextIndex = index + 1;
      for (const outlier of points.slice(
        nextIndex,
        nextIndex + countOutliersAt(points, nextIndex),
      )) {
        outlier.lat = point.lat;
        outlier.lon = point.lon;
      }
    },
    batching,
  );
}

/** Element 0 holds the points before the first stop, and element N those from stop N - 1 on. */
function splitAtArrivals<Point extends TimedPoint>(points: Point[], stops: Stop[]): Point[][] {
  const intervals = Array.from({ length: stops.length + 1 }, (): Point[] => []);
  let index = 0;
  for (const point of points) {
    while (index < stops.length && stops[index].arrivedAt <= point.takenAt) {
      index++;
    }
    intervals[index].push(point);
  }
  return intervals;
}

/**
 * A stop covers every photo up to its last one, wherever it was taken: a new stop there would take
 * over the later photos, or undo a merge. It also covers the photos that continue the visit.
 */
function dropCoveredPhotos(photos: PhotoDraft[], stop: Stop, lastLink?: TimedPoint): PhotoDraft[] {
  // A merged stop can end far from its own position.
  const positions: Coordinates[] = [stop, lastLink ?? stop];
  let leftAt: Timestamp = Math.max(stop.leftAt, lastLink?.takenAt ?? stop.leftAt);
  for (const [index, photo] of photos.entries()) {
    const continuesVisit =
      photo.takenAt - leftAt <= MAX_PHOTO_GAP_MS &&
      positions.some(position => getDistanceMeters(position, photo) <= MAX_STOP_RADIUS_METERS);
    if (photo.takenAt > leftAt && !continuesVisit) {
      return photos.slice(index);
    }
    leftAt = Math.max(leftAt, photo.takenAt);
  }
  return [];
}

function findUncoveredRuns(photos: PhotoDraft[], { stops, links }: SavedRoute): PhotoDraft[][] {
  const [leadingPhotos, ...photosByStop] = splitAtArrivals(photos, stops);
  const [, ...linksByStop] = splitAtArrivals(links, stops);
  const uncoveredRuns = stops.map((stop, index) =>
    dropCoveredPhotos(photosByStop[index], stop, linksByStop[index].at(-1)),
  );
  return [leadingPhotos, ...uncoveredRuns].filter(run => run.length > 0);
}

async function clusterPhotos(photos: PhotoDraft[], batching: BatchOptions): Promise<Cluster[]> {
  const clusters: Cluster[] = [];
  function addPhoto(photo: PhotoDraft): void {
    const cluster = clusters.at(-1);
    // A photo finds its stop by time alone, so photos of one millisecond stay together.
    if (cluster && (photo.takenAt === cluster.leftAt || canJoinCluster(cluster, photo))) {
      addToCluster(cluster, photo);
    } else {
      clusters.push(createCluster(photo));
    }
  }
  await forEachInBatches(photos, addPhoto, batching);
  return clusters;
}

/** What adding `assets`, in time order, takes. No saved stop or link changes. */
export async function planRescan(
  route: SavedRoute,
  assets: TaggedAsset[],
  placeData: PlaceData,
  checkpoint: Checkpoint,
): Promise<RescanPlan> {
  const { trip, stops, links } = route;
  const batching = { batchSize: PHOTO_BATCH_SIZE, checkpoint };
  const drafts = await mapInBatches(assets, toPhotoDraft, batching);
  await correctOutliers(drafts, links, batching);
  const newPhotos = await filterInBatches(
    drafts,
    createDateFilter(trip, placeData.geocoder),
    batching,
  );

  const clusters: Cluster[] = [];
  for (const run of findUncoveredRuns(newPhotos, route)) {
    clusters.push(...(await clusterPhotos(run, batching)));
  }
  const allStops = [...stops, ...clusters].sort((a, b) => a.arrivedAt - b.arrivedAt);
  const overflownStops = new Set(findOverflownStops(allStops));
  function toStop(cluster: Cluster): Stop {
    const inTransit = overflownStops.has(cluster) || hasAirbornePhotos(cluster);
    const stop = { ...cluster, inTransit, isNameCustom: false };
    const id = createStopId(trip.id, stop.arrivedAt);
    return { ...stop, ...describeStop(stop, placeData), id, tripId: trip.id };
  }
  // Naming one stop can parse the towns of a new region.
  const newStops = await mapInBatches(clusters, toStop, { batchSize: 1, checkpoint });
  return { newPhotos, newStops };
}

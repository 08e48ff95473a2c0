import type { Coordinates } from '../geo/coordinates';
import { getDistanceMeters } from '../geo/distance';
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

function correctOutliers(newPhotos: PhotoDraft[], links: TimedPoint[]): void {
  const linkPoints = links.map(({ lat, lon, takenAt }) => ({ lat, lon, takenAt }));
  const points = [...linkPoints, ...newPhotos].sort((a, b) => a.takenAt - b.takenAt);
  for (let index = 1; index < points.length; index++) {
    for (const outlier of points.slice(index, index + countOutliersAt(points, index))) {
      outlier.lat = points[index - 1].lat;
      outlier.lon = points[index - 1].lon;
    }
  }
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

function clusterPhotos(photos: PhotoDraft[]): Cluster[] {
  const clusters: Cluster[] = [];
  for (const photo of photos) {
    const cluster = clusters.at(-1);
    // A photo finds its stop by time alone, so photos of one millisecond stay together.
    if (cluster && (photo.takenAt === cluster.leftAt || canJoinCluster(cluster, photo))) {
      addToCluster(cluster, photo);
    } else {
      clusters.push(createCluster(photo));
    }
  }
  return clusters;
}

function clusterUncoveredPhotos(photos: PhotoDraft[], { stops, links }: SavedRoute): Cluster[] {
  const [leadingPhotos, ...photosByStop] = splitAtArrivals(photos, stops);
  const [, ...linksByStop] = splitAtArrivals(links, stops);
  const uncoveredRuns = stops.map((stop, index) =>
    dropCoveredPhotos(photosByStop[index], stop, linksByStop[index].at(-1)),
  );
  return [leadingPhotos, ...uncoveredRuns].flatMap(clusterPhotos);
}

/** What adding `assets`, in time order, takes. No saved stop or link changes. */
export function planRescan(
  route: SavedRoute,
  assets: TaggedAsset[],
  placeData: PlaceData,
): RescanPlan {
  const { trip, stops, links } = route;
  const drafts = assets.map(toPhotoDraft);
  correctOutliers(drafts, links);
  const newPhotos = drafts.filter(createDateFilter(trip, placeData.geocoder));

  const clusters = clusterUncoveredPhotos(newPhotos, route);
  const allStops = [...stops, ...clusters].sort((a, b) => a.arrivedAt - b.arrivedAt);
  const overflownStops = new Set(findOverflownStops(allStops));
  const newStops = clusters.map((cluster): Stop => {
    const inTransit = overflownStops.has(cluster) || hasAirbornePhotos(cluster);
    const stop = { ...cluster, inTransit, isNameCustom: false };
    const id = createStopId(trip.id, stop.arrivedAt);
    return { ...stop, ...describeStop(stop, placeData), id, tripId: trip.id };
  });
  return { newPhotos, newStops };
}

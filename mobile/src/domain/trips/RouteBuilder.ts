import type { LibraryAsset } from '../assets';
import type { PlaceData } from '../places/placeData';
import type { DateRange, Timestamp } from '../time';
import { addToCluster, canJoinCluster, type Cluster, createCluster } from './clusters';
import { describeStop } from './describeStop';
import { countOutliersAt, MAX_OUTLIER_RUN_LENGTH } from './outliers';
import { isTagged, toPhotoDraft } from './photoDraft';
import type { PhotoDraft, RouteDraft, StopDraft } from './routeDraft';
import { findOverflownStops, hasAirbornePhotos } from './transit';
import { countUntaggedInDates, createDateFilter } from './tripDates';

/** Builds a route from batches of assets, clustering each photo and naming each stop once. */
export class RouteBuilder {
  private readonly dates: DateRange;
  private readonly placeData: PlaceData;
  private readonly isInDates: (photo: PhotoDraft) => boolean;
  private readonly photos: PhotoDraft[] = [];
  private readonly untaggedTimes: Timestamp[] = [];
  /** Includes the stops just outside the dates, which can show that the next one is a flight. */
  private readonly allStops: StopDraft[] = [];
  private readonly stopsInDates: StopDraft[] = [];
  private clusteredCount = 0;
  private openCluster: Cluster | undefined;
  private isOpenClusterInDates = false;

  constructor(dates: DateRange, placeData: PlaceData) {
    this.dates = dates;
    this.placeData = placeData;
    this.isInDates = createDateFilter(dates, placeData.geocoder);
  }

  /** `assets` must be in time order, within and across calls. */
  addAssets(assets: readonly LibraryAsset[]): void {
    for (const asset of assets) {
      if (isTagged(asset)) {
        this.photos.push(toPhotoDraft(asset));
      } else {
        this.untaggedTimes.push(asset.takenAt);
      }
    }
    // Whether the last photos are outliers depends on the next batch.
    this.clusterPhotosBefore(this.photos.length - MAX_OUTLIER_RUN_LENGTH);
  }

  /** The stops that are complete so far. */
  getRoute(): RouteDraft {
    const overflownStops = new Set(findOverflownStops(this.allStops));
    return {
      stops: this.stopsInDates.map(stop =>
        overflownStops.has(stop) ? this.createStop(stop, { inTransit: true }) : stop,
      ),
      skippedCount: countUntaggedInDates(this.untaggedTimes, this.dates, this.allStops),
    };
  }

  finishRoute(): RouteDraft {
    this.clusterPhotosBefore(this.photos.length);
    this.closeCluster();
    return this.getRoute();
  }

  private clusterPhotosBefore(endIndex: number): void {
    for (; this.clusteredCount < endIndex; this.clusteredCount++) {
      this.correctOutliersAt(this.clusteredCount);
      this.clusterPhoto(this.photos[this.clusteredCount]);
    }
  }

  private correctOutliersAt(startIndex: number): void {
    const endIndex = startIndex + countOutliersAt(this.photos, startIndex);
    for (let index = startIndex; index < endIndex; index++) {
      const { lat, lon } = this.photos[startIndex - 1];
      this.photos[index] = { ...this.photos[index], lat, lon };
    }
  }

  private clusterPhoto(photo: PhotoDraft): void {
    const cluster = this.openCluster;
    const isInDates = this.isInDates(photo);
    if (cluster && isInDates === this.isOpenClusterInDates && canJoinCluster(cluster, photo)) {
      photo.takenAt = Math.max(photo.takenAt, cluster.leftAt);
      addToCluster(cluster, photo);
      return;
    }
    if (cluster) {
      // A saved photo finds its stop by time alone, so two stops must not share a millisecond.
      photo.takenAt = Math.max(photo.takenAt, cluster.leftAt + 1);
    }
    this.closeCluster();
    this.openCluster = createCluster(photo);
    this.isOpenClusterInDates = isInDates;
  }

  private closeCluster(): void {
    if (!this.openCluster) {
      return;
    }
    const stop = this.createStop(this.openCluster, {
      inTransit: hasAirbornePhotos(this.openCluster),
    });
    this.allStops.push(stop);
    if (this.isOpenClusterInDates) {
      this.stopsInDates.push(stop);
    }
    this.openCluster = undefined;
  }

  private createStop(cluster: Cluster, { inTransit }: { inTransit: boolean }): StopDraft {
    const stop = { ...cluster, inTransit, isNameCustom: false };
    return { ...stop, ...describeStop(stop, this.placeData) };
  }
}

import type { LibraryAsset } from '../assets';
import type { Geocoder } from '../places/geocoder';
import type { DateRange } from '../time';
import { addToCluster, canJoinCluster, type Cluster, createCluster } from './clusters';
import { countOutliersAt, MAX_OUTLIER_RUN_LENGTH } from './outliers';
import { isTagged, toPhotoDraft } from './photoDraft';
import type { PhotoDraft } from './routeDraft';
import { findOverflownStops, hasAirbornePhotos } from './transit';
import { createDateFilter } from './tripDates';

export interface ClusteredStop extends Cluster {
  inTransit: boolean;
}

/** Clusters batches of assets into the stops of a trip, without naming them. */
export class StopClusterer {
  /** Includes the stops just outside the dates, which can show that the next one is a flight. */
  readonly allStops: ClusteredStop[] = [];
  private readonly stopsInDates: ClusteredStop[] = [];
  private readonly isInDates: (photo: PhotoDraft) => boolean;
  private readonly photos: PhotoDraft[] = [];
  private clusteredCount = 0;
  private openCluster: Cluster | undefined;
  private isOpenClusterInDates = false;

  constructor(dates: DateRange, geocoder: Geocoder) {
    this.isInDates = createDateFilter(dates, geocoder);
  }

  /** `assets` must be in time order, within and across calls. Untagged ones are ignored. */
  addAssets(assets: readonly LibraryAsset[]): void {
    for (const asset of assets) {
      if (isTagged(asset)) {
        this.photos.push(toPhotoDraft(asset));
      }
    }
    // Whether the last photos are outliers depends on the next batch.
    this.clusterPhotosBefore(this.photos.length - MAX_OUTLIER_RUN_LENGTH);
  }

  /** Completes the last stops, after the last batch. */
  flushPhotos(): void {
    this.clusterPhotosBefore(this.photos.length);
    this.closeCluster();
  }

  /** The stops that are complete so far. */
  getStopsInDates(): ClusteredStop[] {
    const overflownStops = new Set(findOverflownStops(this.allStops));
    return this.stopsInDates.map(stop =>
      overflownStops.has(stop) ? { ...stop, inTransit: true } : stop,
    );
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
    const stop = Object.assign(this.openCluster, {
      inTransit: hasAirbornePhotos(this.openCluster),
    });
    this.allStops.push(stop);
    if (this.isOpenClusterInDates) {
      this.stopsInDates.push(stop);
    }
    this.openCluster = undefined;
  }
}

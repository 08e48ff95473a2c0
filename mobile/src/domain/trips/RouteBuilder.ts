import { asyncNoop } from 'es-toolkit';

import type { LibraryAsset } from '../assets';
import { type Checkpoint, forEachInBatches } from '../mapInBatches';
import type { PlaceData } from '../places/placeData';
import type { DateRange, Timestamp } from '../time';
import { describeStop, NAMING_BATCH_SIZE } from './describeStop';
import { isTagged } from './photoDraft';
import type { RouteDraft, StopDraft } from './routeDraft';
import { type ClusteredStop, StopClusterer } from './StopClusterer';
import { countUntaggedInDates } from './tripDates';

/** Builds a route from batches of assets, and names each stop once, with the batch that ends it. */
export class RouteBuilder {
  private readonly dates: DateRange;
  private readonly placeData: PlaceData;
  private readonly checkpoint: Checkpoint;
  private readonly clusterer: StopClusterer;
  private readonly namedStops = new Map<ClusteredStop, StopDraft>();
  private readonly untaggedTimes: Timestamp[] = [];

  constructor(dates: DateRange, placeData: PlaceData, checkpoint: Checkpoint = asyncNoop) {
    this.dates = dates;
    this.placeData = placeData;
    this.checkpoint = checkpoint;
    this.clusterer = new StopClusterer(dates, placeData.geocoder);
  }

  /** `assets` must be in time order, within and across calls. */
  async addAssets(assets: readonly LibraryAsset[]): Promise<void> {
    for (const asset of assets) {
      if (!isTagged(asset)) {
        this.untaggedTimes.push(asset.takenAt);
      }
    }
    this.clusterer.addAssets(assets);
    await this.nameNewStops();
  }

  /** The stops that are complete so far. */
  getRoute(): RouteDraft {
    const allStops = Array.from(this.namedStops.values());
    return {
      stops: this.clusterer
        .getStopsInDates()
        .map(stop => this.namedStops.get(stop) ?? this.nameStop(stop)),
      skippedCount: countUntaggedInDates(this.untaggedTimes, this.dates, allStops),
    };
  }

  async finishRoute(): Promise<RouteDraft> {
    this.clusterer.flushPhotos();
    await this.nameNewStops();
    return this.getRoute();
  }

  private async nameNewStops(): Promise<void> {
    await forEachInBatches(
      this.clusterer.allStops.slice(this.namedStops.size),
      stop => this.namedStops.set(stop, this.nameStop(stop)),
      { batchSize: NAMING_BATCH_SIZE, checkpoint: this.checkpoint },
    );
  }

  private nameStop(stop: ClusteredStop): StopDraft {
    return { ...stop, ...describeStop(stop, this.placeData), isNameCustom: false };
  }
}

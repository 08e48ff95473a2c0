import { asyncNoop, chunk, compact, flatten } from 'es-toolkit';
import sortedIndexBy from 'es-toolkit/compat/sortedIndexBy';

import type { LibraryAsset } from '../assets';
import type { Checkpoint } from '../mapInBatches';
import type { PlaceData } from '../places/placeData';
import type { DateRange, TimeRange, Timestamp } from '../time';
import { type ClusteredStop, StopClusterer } from '../trips/StopClusterer';
import { suggestTripTitle } from '../trips/suggestTripTitle';
import { getScanRange } from '../trips/tripDates';
import { findJourneys } from './findJourneys';
import { getJourneyDates, splitIntoTripDates } from './journeyDates';
import { sampleTitleStops } from './sampleTitleStops';
import { type StayPoint, toStayPoints } from './stayPoints';
import type { SuggestedTrip } from './suggestedTrip';
import { summarizeStops } from './summarizeStops';

const ASSET_BATCH_SIZE = 500;
/** A partial scan needs this much history before a journey to tell it from a former home. */
const PARTIAL_SCAN_MARGIN_DAYS = 30;

function overlapsTimes(stayPoint: StayPoint, startTime: Timestamp, endTime: Timestamp): boolean {
  return stayPoint.startTime <= endTime && stayPoint.endTime >= startTime;
}

/** The stay points from the first of `stops` to the last, without those in transit. */
function selectVisitedStayPoints(stayPoints: StayPoint[], stops: ClusteredStop[]): StayPoint[] {
  const transitStops = stops.filter(stop => stop.inTransit);
  return stayPoints.filter(
    stayPoint =>
      overlapsTimes(stayPoint, stops[0].arrivedAt, stops[stops.length - 1].leftAt) &&
      !transitStops.some(stop => overlapsTimes(stayPoint, stop.arrivedAt, stop.leftAt)),
  );
}

/**
 * Finds the trips in a library that is read from newest to oldest. It clusters each one as
 * `RouteBuilder` does, so a suggestion shows what the trip will show once it is added.
 */
export class TripSuggester {
  private readonly placeData: PlaceData;
  private readonly checkpoint: Checkpoint;
  private readonly assetsNewestFirst: LibraryAsset[] = [];
  private readonly stayPointBatches: StayPoint[][] = [];
  /** A scan asks for the suggestions repeatedly, and most of them stay the same. */
  private readonly suggestionCache = new Map<string, SuggestedTrip | null>();

  constructor(placeData: PlaceData, checkpoint: Checkpoint = asyncNoop) {
    this.placeData = placeData;
    this.checkpoint = checkpoint;
  }

  /** `assets` are oldest first, and older than those of every earlier call. */
  addOlderAssets(assets: readonly LibraryAsset[]): void {
    for (let index = assets.length - 1; index >= 0; index--) {
      this.assetsNewestFirst.push(assets[index]);
    }
    this.stayPointBatches.unshift(toStayPoints(assets));
  }

  /** Oldest first. `isPartial` is true while the library has older assets left to read. */
  async suggestTrips({ isPartial = false } = {}): Promise<SuggestedTrip[]> {
    const stayPoints = flatten(this.stayPointBatches);
    const journeys = (await findJourneys(stayPoints, this.checkpoint)).filter(
      journey =>
        !isPartial || journey.stayPoints[0].day - stayPoints[0].day >= PARTIAL_SCAN_MARGIN_DAYS,
    );
    const cacheKeys: string[] = [];
    for (const journey of journeys) {
      await this.checkpoint();
      const journeyDates = getJourneyDates(journey.stayPoints, this.placeData.geocoder);
      const homeCountryCode = journey.home && this.placeData.geocoder.findCountryCode(journey.home);
      for (const dates of splitIntoTripDates(journeyDates)) {
        const cacheKey = JSON.stringify([dates, homeCountryCode, journey.stayPoints.length]);
        if (!this.suggestionCache.has(cacheKey)) {
          this.suggestionCache.set(
            cacheKey,
            await this.createSuggestion(journey.stayPoints, dates, homeCountryCode),
          );
        }
        cacheKeys.push(cacheKey);
      }
    }
    return compact(cacheKeys.map(cacheKey => this.suggestionCache.get(cacheKey)));
  }

  private async createSuggestion(
    stayPoints: StayPoint[],
    dates: DateRange,
    homeCountryCode?: string | null,
  ): Promise<SuggestedTrip | null> {
    const stops = await this.clusterStops(dates);
    const summary = await summarizeStops(stops, this.placeData.geocoder, this.checkpoint);
    if (!summary) {
      return null;
    }
    const visitedStayPoints = selectVisitedStayPoints(stayPoints, stops);
    const titleStops = await sampleTitleStops(visitedStayPoints, this.placeData, this.checkpoint);
    return { title: suggestTripTitle(titleStops, homeCountryCode), ...dates, ...summary };
  }

  private async clusterStops(dates: DateRange): Promise<ClusteredStop[]> {
    const clusterer = new StopClusterer(dates, this.placeData.geocoder);
    for (const assets of chunk(this.getAssets(getScanRange(dates)), ASSET_BATCH_SIZE)) {
      clusterer.addAssets(assets);
      await this.checkpoint();
    }
    clusterer.flushPhotos();
    return clusterer.getStopsInDates();
  }

  /** Oldest first. */
  private getAssets({ startTime, endTime }: TimeRange): LibraryAsset[] {
    const countAssetsAfter = (takenAt: Timestamp): number =>
      sortedIndexBy<{ takenAt: Timestamp }>(
        this.assetsNewestFirst,
        { takenAt },
        asset => -asset.takenAt,
      );
    return this.assetsNewestFirst
      .slice(countAssetsAfter(endTime), countAssetsAfter(startTime - 1))
      .reverse();
  }
}

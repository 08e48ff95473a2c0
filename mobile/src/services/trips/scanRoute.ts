import { loadPlaceData } from '../../domain/places/placeData';
import type { DateRange } from '../../domain/time';
import { RouteBuilder } from '../../domain/trips/RouteBuilder';
import type { RouteDraft } from '../../domain/trips/routeDraft';
import { getScanRange } from '../../domain/trips/tripDates';
import { type AssetSource, scanLibrary } from '../library/scanLibrary';
import { createCheckpoint, type TaskOptions } from '../scheduling';

/** Each update copies and redraws the whole route, so a fixed number keeps the scan linear. */
const MAX_ROUTE_UPDATE_COUNT = 25;

export interface ScanProgress {
  scannedCount: number;
  totalCount: number;
  /** The route so far. It keeps its identity until it is next updated. */
  route: RouteDraft;
}

/** Builds the route of `dates` from the photo library. It saves nothing. */
export async function scanRoute(
  photoLibrary: AssetSource,
  dates: DateRange,
  { signal, onProgress }: TaskOptions<ScanProgress> = {},
): Promise<RouteDraft> {
  const checkpoint = createCheckpoint(signal);
  const builder = new RouteBuilder(dates, await loadPlaceData(checkpoint), checkpoint);
  let route: RouteDraft = { stops: [], skippedCount: 0 };
  let nextUpdateCount = 0;

  await scanLibrary(photoLibrary, getScanRange(dates), {
    signal,
    async onBatch({ assets, scannedCount, totalCount }) {
      await builder.addAssets(assets);
      if (scannedCount === totalCount) {
        route = await builder.finishRoute();
      } else if (onProgress && scannedCount >= nextUpdateCount) {
        route = builder.getRoute();
        nextUpdateCount = scannedCount + totalCount / MAX_ROUTE_UPDATE_COUNT;
      }
      onProgress?.({ scannedCount, totalCount, route });
    },
  });
  return route;
}

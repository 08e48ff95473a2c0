import { asyncNoop } from 'es-toolkit';

import { type Checkpoint, mapInBatches } from '../mapInBatches';
import type { PlaceData } from '../places/placeData';
import { createAreaLookup } from './areas';
import { describeTrips, nameStayPoint, type TripSuggestion } from './describeTrips';
import { findAwayRuns } from './findAwayRuns';
import { type Home, inferHomes, listHomesOnDay } from './inferHomes';
import { dropUnreachableStayPoints, trimReceivedPhotos } from './receivedPhotos';
import { countPhotoDays, countPhotos, type StayPoint } from './stayPoints';

const MIN_ONE_DAY_PHOTO_COUNT = 6;
const MIN_PHOTO_COUNT = 3;
const TRIMMING_BATCH_SIZE = 20;
const NAMING_BATCH_SIZE = 50;
/** A partial scan needs this much history before a run to tell a trip from a former home. */
const PARTIAL_SCAN_MARGIN_DAYS = 30;

export interface SuggestTripsOptions {
  /** True while a newest-first scan has older photos left to read. */
  isPartial?: boolean;
  checkpoint?: Checkpoint;
}

function hasEnoughPhotos(run: StayPoint[]): boolean {
  return countPhotos(run) >= (countPhotoDays(run) > 1 ? MIN_PHOTO_COUNT : MIN_ONE_DAY_PHOTO_COUNT);
}

/** The elements of `stayPoints` just before and just after `run`. */
function findAdjacentStayPoints(
  run: StayPoint[],
  stayPoints: StayPoint[],
): (StayPoint | undefined)[] {
  const firstIndex = stayPoints.indexOf(run[0]);
  const lastIndex = stayPoints.indexOf(run[run.length - 1], firstIndex);
  return [stayPoints[firstIndex - 1], stayPoints[lastIndex + 1]];
}

/** The trips in `allStayPoints`. Both are oldest first. */
export async function suggestTrips(
  allStayPoints: readonly StayPoint[],
  placeData: PlaceData,
  { isPartial = false, checkpoint = asyncNoop }: SuggestTripsOptions = {},
): Promise<TripSuggestion[]> {
  const stayPoints = dropUnreachableStayPoints(allStayPoints);
  await checkpoint();
  const getAreaId = createAreaLookup(stayPoints);
  await checkpoint();
  const homes = await inferHomes(stayPoints, getAreaId, checkpoint);
  const findHome = (run: StayPoint[]): Home | undefined => listHomesOnDay(homes, run[0].day)[0];
  const awayRuns = await findAwayRuns(stayPoints, homes, getAreaId, checkpoint);
  const trimmedRuns = await mapInBatches(awayRuns, run => trimReceivedPhotos(run, findHome(run)), {
    batchSize: TRIMMING_BATCH_SIZE,
    checkpoint,
  });
  const runs = trimmedRuns
    .filter(hasEnoughPhotos)
    .filter(run => !isPartial || run[0].day - stayPoints[0].day >= PARTIAL_SCAN_MARGIN_DAYS);

  const suggestions: TripSuggestion[] = [];
  for (const run of runs) {
    const namedRun = await mapInBatches(run, stayPoint => nameStayPoint(stayPoint, placeData), {
      batchSize: NAMING_BATCH_SIZE,
      checkpoint,
    });
    const home = findHome(run);
    const homeCountryCode = home ? placeData.geocoder.geocode(home).countryCode : null;
    const [previous, next] = findAdjacentStayPoints(run, stayPoints).map(
      stayPoint => stayPoint && nameStayPoint(stayPoint, placeData),
    );
    suggestions.push(...describeTrips(namedRun, { homeCountryCode, previous, next }));
  }
  return suggestions;
}

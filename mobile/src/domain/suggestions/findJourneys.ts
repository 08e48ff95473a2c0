import { type Checkpoint, mapInBatches } from '../mapInBatches';
import { createAreaLookup } from './areas';
import { findAwayRuns } from './findAwayRuns';
import { type Home, inferHomes, listHomesOnDay } from './inferHomes';
import { dropUnreachableStayPoints, trimReceivedPhotos } from './receivedPhotos';
import { countPhotoDays, countPhotos, type StayPoint } from './stayPoints';

const MIN_ONE_DAY_PHOTO_COUNT = 6;
const MIN_PHOTO_COUNT = 3;
const RUN_BATCH_SIZE = 10;

/** A run of days away from home, which can be longer than a trip may be. */
export interface Journey {
  stayPoints: StayPoint[];
  /** Undefined in a library without photos at home. */
  home?: Home;
}

function toJourney(run: StayPoint[], homes: readonly Home[]): Journey {
  const home = listHomesOnDay(homes, run[0].day).at(0);
  return { stayPoints: trimReceivedPhotos(run, home), home };
}

function hasEnoughPhotos({ stayPoints }: Journey): boolean {
  const minPhotoCount = countPhotoDays(stayPoints) > 1 ? MIN_PHOTO_COUNT : MIN_ONE_DAY_PHOTO_COUNT;
  return countPhotos(stayPoints) >= minPhotoCount;
}

/** The journeys in `allStayPoints`. Both are oldest first. */
export async function findJourneys(
  allStayPoints: readonly StayPoint[],
  checkpoint: Checkpoint,
): Promise<Journey[]> {
  await checkpoint();
  const stayPoints = dropUnreachableStayPoints(allStayPoints);
  await checkpoint();
  const getAreaId = createAreaLookup(stayPoints);
  await checkpoint();
  const homes = await inferHomes(stayPoints, getAreaId, checkpoint);
  const awayRuns = await findAwayRuns(stayPoints, homes, getAreaId, checkpoint);
  const journeys = await mapInBatches(awayRuns, run => toJourney(run, homes), {
    batchSize: RUN_BATCH_SIZE,
    checkpoint,
  });
  return journeys.filter(hasEnoughPhotos);
}

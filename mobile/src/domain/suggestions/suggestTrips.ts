import { asyncNoop } from 'es-toolkit';

import { type Checkpoint, mapInBatches } from '../mapInBatches';
import type { PlaceData } from '../places/placeData';
import { createAreaLookup } from './areas';
import { describeTrips, nameSighting, type TripSuggestion } from './describeTrips';
import { findAwayRuns } from './findAwayRuns';
import { type Home, inferHomes, listHomesOnDay } from './inferHomes';
import { dropUnreachableSightings, trimStraySightings } from './receivedPhotos';
import { countPhotoDays, countPhotos, type Sighting } from './sightings';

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

function hasEnoughPhotos(run: Sighting[]): boolean {
  return countPhotos(run) >= (countPhotoDays(run) > 1 ? MIN_PHOTO_COUNT : MIN_ONE_DAY_PHOTO_COUNT);
}

/** The elements of `sightings` just before and just after `run`. */
function findAdjacentSightings(run: Sighting[], sightings: Sighting[]): (Sighting | undefined)[] {
  const firstIndex = sightings.indexOf(run[0]);
  const lastIndex = sightings.indexOf(run[run.length - 1], firstIndex);
  return [sightings[firstIndex - 1], sightings[lastIndex + 1]];
}

/** The trips in `allSightings`. Both are oldest first. */
export async function suggestTrips(
  allSightings: readonly Sighting[],
  placeData: PlaceData,
  { isPartial = false, checkpoint = asyncNoop }: SuggestTripsOptions = {},
): Promise<TripSuggestion[]> {
  const sightings = dropUnreachableSightings(allSightings);
  await checkpoint();
  const getAreaId = createAreaLookup(sightings);
  await checkpoint();
  const homes = await inferHomes(sightings, getAreaId, checkpoint);
  const findHome = (run: Sighting[]): Home | undefined => listHomesOnDay(homes, run[0].day)[0];
  const awayRuns = await findAwayRuns(sightings, homes, getAreaId, checkpoint);
  const trimmedRuns = await mapInBatches(awayRuns, run => trimStraySightings(run, findHome(run)), {
    batchSize: TRIMMING_BATCH_SIZE,
    checkpoint,
  });
  const runs = trimmedRuns
    .filter(hasEnoughPhotos)
    .filter(run => !isPartial || run[0].day - sightings[0].day >= PARTIAL_SCAN_MARGIN_DAYS);

  const suggestions: TripSuggestion[] = [];
  for (const run of runs) {
    const namedRun = await mapInBatches(run, sighting => nameSighting(sighting, placeData), {
      batchSize: NAMING_BATCH_SIZE,
      checkpoint,
    });
    const home = findHome(run);
    const homeCountryCode = home ? placeData.geocoder.geocode(home).countryCode : null;
    const [previous, next] = findAdjacentSightings(run, sightings).map(
      sighting => sighting && nameSighting(sighting, placeData),
    );
    suggestions.push(...describeTrips(namedRun, { homeCountryCode, previous, next }));
  }
  return suggestions;
}

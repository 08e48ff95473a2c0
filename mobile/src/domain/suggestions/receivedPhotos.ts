import { flatten } from 'es-toolkit';

import type { Coordinates } from '../geo/coordinates';
import { getDistanceMeters, getPathLengthMeters, isWithinDistance } from '../geo/distance';
import { groupConsecutive } from '../groupConsecutive';
import { measureLeg } from '../trips/leg';
import { countPhotoDays, countPhotos, type StayPoint } from './stayPoints';

const MIN_JUMP_DISTANCE_KM = 300;
const MAX_TRAVEL_SPEED_KM_PER_HOUR = 1000;
const MAX_RECEIVED_PHOTO_COUNT = 5;
const MAX_OVERNIGHT_DISTANCE_KM = 800;
const MAX_SPARSE_TRIP_JUMP_KM = 2000;
const MAX_LAYOVER_DETOUR_RATIO = 1.3;

interface TripContext {
  home?: Coordinates;
  /** The trip has so few photos that a small group of them is nothing unusual. */
  isSparse: boolean;
}

function isImpossibleLeg(origin: StayPoint, destination: StayPoint): boolean {
  const leg = measureLeg(origin, destination, destination.startTime - origin.endTime);
  return leg.speedKmPerHour > MAX_TRAVEL_SPEED_KM_PER_HOUR;
}

function isJump(origin: StayPoint, destination: StayPoint): boolean {
  return !isWithinDistance(origin, destination, MIN_JUMP_DISTANCE_KM * 1000);
}

function splitAtJumps(stayPoints: readonly StayPoint[]): StayPoint[][] {
  return groupConsecutive(stayPoints, (previous, next) => !isJump(previous, next));
}

/** Drops excursions of one day that nobody could have made between the photos around them. */
export function dropUnreachableStayPoints(stayPoints: readonly StayPoint[]): StayPoint[] {
  const runs = splitAtJumps(stayPoints);
  const keptRuns: StayPoint[][] = [];
  runs.forEach((run, index) => {
    const before = keptRuns.at(-1)?.at(-1);
    const after = runs.at(index + 1)?.[0];
    const isUnreachable =
      before &&
      after &&
      !isJump(before, after) &&
      countPhotoDays(run) === 1 &&
      (isImpossibleLeg(before, run[0]) || isImpossibleLeg(run[run.length - 1], after));
    if (!isUnreachable) {
      keptRuns.push(run);
    }
  });
  return flatten(keptRuns);
}

/** Whether `run`, at one end of a trip, is a few photos that the rest of it cannot explain. */
function isReceivedRun(
  run: StayPoint[],
  neighbor: StayPoint,
  { home, isSparse }: TripContext,
): boolean {
  if (countPhotos(run) > MAX_RECEIVED_PHOTO_COUNT || countPhotoDays(run) > 1) {
    return false;
  }
  const distanceKm = getDistanceMeters(run[0], neighbor) / 1000;
  const isAdjacentDay = Math.abs(run[0].day - neighbor.day) <= 1;
  const isOnTheWay =
    !home ||
    getPathLengthMeters([home, run[0], neighbor]) <=
      getDistanceMeters(home, neighbor) * MAX_LAYOVER_DETOUR_RATIO;
  const isConnection = isAdjacentDay && (distanceKm <= MAX_OVERNIGHT_DISTANCE_KM || isOnTheWay);
  return !isConnection && !(isSparse && distanceKm <= MAX_SPARSE_TRIP_JUMP_KM);
}

function trimLeadingReceivedPhotos(trip: readonly StayPoint[], context: TripContext): StayPoint[] {
  const runs = splitAtJumps(trip);
  while (runs.length > 1 && isReceivedRun(runs[0], runs[1][0], context)) {
    runs.shift();
  }
  return flatten(runs);
}

/** Drops photos that were received just before or after `trip`, with no photo at home between. */
export function trimReceivedPhotos(trip: readonly StayPoint[], home?: Coordinates): StayPoint[] {
  const dayCount = countPhotoDays(trip);
  const isSparse = dayCount > 2 && countPhotos(trip) / dayCount <= MAX_RECEIVED_PHOTO_COUNT;
  const context = { home, isSparse };
  return trimLeadingReceivedPhotos(
    trimLeadingReceivedPhotos(trip, context).reverse(),
    context,
  ).reverse();
}

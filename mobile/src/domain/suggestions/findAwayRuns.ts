import { flatten, groupBy, mapValues, uniq } from 'es-toolkit';

import { getDistanceMeters } from '../geo/distance';
import { groupConsecutive } from '../groupConsecutive';
import { type Checkpoint, mapInBatches } from '../mapInBatches';
import type { AreaLookup } from './areas';
import { type Home, listHomesOnDay } from './inferHomes';
import { getMinSpan, getWeek, type StayPoint } from './stayPoints';

/** Between these two distances, a photo neither ends a trip nor begins one. */
const MAX_HOME_DISTANCE_METERS = 50_000;
const MIN_AWAY_DISTANCE_METERS = 100_000;
const DISTANCE_BATCH_SIZE = 1000;
const ABSENCE_BATCH_SIZE = 10;

const COMMUTE_WINDOW_WEEKS = 16;
const MIN_COMMUTE_WEEK_COUNT = 7;

const SAME_REGION_METERS = 300_000;
const MAX_GAP_DAYS = { betweenRegions: 7, withinRegion: 14, withoutHomePhoto: 60 };
const MIN_MISSING_HOME_DAY_COUNT = 2;

function getHomeDistanceMeters(stayPoint: StayPoint, homes: readonly Home[]): number {
  return Math.min(
    ...listHomesOnDay(homes, stayPoint.day).map(home => getDistanceMeters(home, stayPoint)),
  );
}

/** The stay points far from home, grouped by the absence in which they were made. */
function listAbsences(
  stayPoints: readonly StayPoint[],
  homeDistancesMeters: number[],
): StayPoint[][] {
  const absences: StayPoint[][] = [];
  let isAway = false;
  stayPoints.forEach((stayPoint, index) => {
    const distanceMeters = homeDistancesMeters[index];
    if (distanceMeters <= MAX_HOME_DISTANCE_METERS) {
      isAway = false;
    } else if (distanceMeters >= MIN_AWAY_DISTANCE_METERS) {
      if (!isAway) {
        absences.push([]);
      }
      absences[absences.length - 1].push(stayPoint);
      isAway = true;
    }
  });
  return absences;
}

/** The weeks of each unbroken series of `arrivals` that is at some time nearly weekly. */
function listCommuteWeeks(arrivals: StayPoint[]): number[] {
  return groupConsecutive(
    arrivals,
    (previous, next) => getWeek(next) - getWeek(previous) <= COMMUTE_WINDOW_WEEKS,
  )
    .map(series => uniq(series.map(getWeek)))
    .filter(weeks => getMinSpan(weeks, MIN_COMMUTE_WEEK_COUNT) <= COMMUTE_WINDOW_WEEKS)
    .flat();
}

/** An area that is reached from home week after week is a workplace, and acts like home. */
function createCommuteFilter(
  absences: StayPoint[][],
  getAreaId: AreaLookup,
): (stayPoint: StayPoint) => boolean {
  const arrivals = absences.map(absence => absence[0]);
  const commuteWeeksByAreaId = mapValues(groupBy(arrivals, getAreaId), listCommuteWeeks);
  return stayPoint =>
    commuteWeeksByAreaId[getAreaId(stayPoint)]?.some(
      week => Math.abs(week - getWeek(stayPoint)) <= COMMUTE_WINDOW_WEEKS,
    ) ?? false;
}

/** Whether a gap without photos more likely holds an unrecorded return home than more travel. */
function isGapBetweenTrips(previous: StayPoint, next: StayPoint, homes: readonly Home[]): boolean {
  const gapDays = next.day - previous.day;
  if (gapDays <= MAX_GAP_DAYS.betweenRegions) {
    return false;
  }
  const wouldHaveHomePhoto = listHomesOnDay(homes, next.day).some(
    home =>
      next.day > home.firstDay &&
      next.day < home.lastDay &&
      home.photoDayRate * gapDays >= MIN_MISSING_HOME_DAY_COUNT,
  );
  if (wouldHaveHomePhoto) {
    return gapDays > MAX_GAP_DAYS.withoutHomePhoto;
  }
  const isSameRegion = getDistanceMeters(previous, next) <= SAME_REGION_METERS;
  return !isSameRegion || gapDays > MAX_GAP_DAYS.withinRegion;
}

export async function findAwayRuns(
  stayPoints: readonly StayPoint[],
  homes: readonly Home[],
  getAreaId: AreaLookup,
  checkpoint: Checkpoint,
): Promise<StayPoint[][]> {
  const homeDistancesMeters = await mapInBatches(
    stayPoints,
    stayPoint => getHomeDistanceMeters(stayPoint, homes),
    { batchSize: DISTANCE_BATCH_SIZE, checkpoint },
  );
  const absences = listAbsences(stayPoints, homeDistancesMeters);
  const isCommute = createCommuteFilter(absences, getAreaId);

  function splitIntoRuns(absence: StayPoint[]): StayPoint[][] {
    const commutes = new Set(absence.filter(isCommute));
    return groupConsecutive(
      absence,
      (previous, next) =>
        commutes.has(previous) === commutes.has(next) && !isGapBetweenTrips(previous, next, homes),
    ).filter(run => !commutes.has(run[0]));
  }

  return flatten(
    await mapInBatches(absences, splitIntoRuns, { batchSize: ABSENCE_BATCH_SIZE, checkpoint }),
  );
}

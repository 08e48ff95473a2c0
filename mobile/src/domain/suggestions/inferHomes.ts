import { flatten, medianBy, uniq, uniqBy } from 'es-toolkit';

import type { Coordinates } from '../geo/coordinates';
import { groupConsecutive } from '../groupConsecutive';
import { type Checkpoint, forEachInBatches, mapInBatches } from '../mapInBatches';
import type { AreaLookup } from './areas';
import { assessHome } from './assessHome';
import { countPhotoDays, countPhotos, getWeek, type StayPoint } from './stayPoints';

/** A move must explain 8 weeks with photos, and a stay that ends back at home twice that. */
const MOVE_PENALTY_WEEKS = 7.6;
/** A week with more photos than this many typical weeks looks like a holiday, and counts less. */
const MAX_EVERYDAY_PHOTO_RATIO = 2;
const MOVE_OVERLAP_DAYS = 7;
const WEEK_BATCH_SIZE = 100;
const STAY_POINT_BATCH_SIZE = 2000;

export interface Home extends Coordinates {
  firstDay: number;
  lastDay: number;
  /** The share of days with a photo at home. */
  photoDayRate: number;
}

/** The last element of a sequence of homes, as a linked list. */
interface Residence {
  areaId: number;
  firstWeekIndex: number;
  previous?: Residence;
}

interface ScoredResidence {
  residence?: Residence;
  score: number;
}

interface WeekSummary {
  areaIds: number[];
  photoCount: number;
}

function summarizeWeek(week: StayPoint[], getAreaId: AreaLookup): WeekSummary {
  return { areaIds: uniq(week.map(getAreaId)), photoCount: countPhotos(week) };
}

/** The lower quartile, because trips can fill half the weeks of a library with few home photos. */
function getTypicalPhotoCount(weeks: WeekSummary[]): number {
  const photoCounts = weeks.map(({ photoCount }) => photoCount).sort((a, b) => a - b);
  return photoCounts[Math.floor(photoCounts.length / 4)];
}

/**
 * The Viterbi algorithm: the sequence of areas with the most weeks that have a photo at home,
 * less a penalty for each move. Later visits to a former home therefore stay trips.
 */
function findLastResidence(weeks: WeekSummary[]): Residence | undefined {
  const maxEverydayPhotoCount = getTypicalPhotoCount(weeks) * MAX_EVERYDAY_PHOTO_RATIO;
  const bestByAreaId = new Map<number, ScoredResidence>();
  let best: ScoredResidence = { score: 0 };
  weeks.forEach(({ areaIds, photoCount }, weekIndex) => {
    const weight = Math.min(1, maxEverydayPhotoCount / photoCount);
    const { residence: previous, score: previousScore } = best;
    for (const areaId of areaIds) {
      const stay = bestByAreaId.get(areaId) ?? {
        residence: { areaId, firstWeekIndex: 0 },
        score: 0,
      };
      const move = {
        residence: { areaId, firstWeekIndex: weekIndex, previous },
        score: previousScore - MOVE_PENALTY_WEEKS,
      };
      const { residence, score } = move.score > stay.score ? move : stay;
      const extended = { residence, score: score + weight };
      bestByAreaId.set(areaId, extended);
      best = extended.score > best.score ? extended : best;
    }
  });
  return best.residence;
}

/** The runs of consecutive stay points inside and outside an area. */
async function splitAtArea(
  stayPoints: StayPoint[],
  isInArea: (stayPoint: StayPoint) => boolean,
  checkpoint: Checkpoint,
): Promise<{ visits: StayPoint[][]; absences: StayPoint[][] }> {
  const visits: StayPoint[][] = [];
  const absences: StayPoint[][] = [];
  let previousRuns: StayPoint[][] | undefined;

  function addStayPoint(stayPoint: StayPoint): void {
    const runs = isInArea(stayPoint) ? visits : absences;
    if (runs !== previousRuns) {
      runs.push([]);
    }
    runs[runs.length - 1].push(stayPoint);
    previousRuns = runs;
  }

  await forEachInBatches(stayPoints, addStayPoint, {
    batchSize: STAY_POINT_BATCH_SIZE,
    checkpoint,
  });
  return { visits, absences };
}

function createHome(stayPoints: StayPoint[]): Home {
  const firstDay = stayPoints[0].day;
  const lastDay = stayPoints[stayPoints.length - 1].day;
  const weeklyStayPoints = uniqBy(stayPoints, getWeek);
  return {
    lat: medianBy(weeklyStayPoints, ({ lat }) => lat),
    lon: medianBy(weeklyStayPoints, ({ lon }) => lon),
    firstDay,
    lastDay,
    photoDayRate: countPhotoDays(stayPoints) / (lastDay - firstDay + 1),
  };
}

/** The traveller's homes in time order. Empty for a library without photos at home. */
export async function inferHomes(
  stayPoints: readonly StayPoint[],
  getAreaId: AreaLookup,
  checkpoint: Checkpoint,
): Promise<Home[]> {
  const weeks = groupConsecutive(
    stayPoints,
    (previous, next) => getWeek(previous) === getWeek(next),
  );
  const weekSummaries = await mapInBatches(weeks, week => summarizeWeek(week, getAreaId), {
    batchSize: WEEK_BATCH_SIZE,
    checkpoint,
  });
  const homes: Home[] = [];
  // One base of journeys is enough: at another home, many returns may have left no photo.
  let hasHomePhotos = false;
  let endWeekIndex = weeks.length;
  for (
    let residence = findLastResidence(weekSummaries);
    residence;
    residence = residence.previous
  ) {
    await checkpoint();
    const { areaId, firstWeekIndex } = residence;
    const period = flatten(weeks.slice(firstWeekIndex, endWeekIndex));
    const { visits, absences } = await splitAtArea(
      period,
      stayPoint => getAreaId(stayPoint) === areaId,
      checkpoint,
    );
    await checkpoint();
    const { isPlausible, isBaseOfJourneys } = assessHome(visits, absences);
    await checkpoint();
    if (isPlausible) {
      homes.unshift(createHome(flatten(visits)));
      hasHomePhotos ||= isBaseOfJourneys;
    }
    endWeekIndex = firstWeekIndex;
  }
  return hasHomePhotos ? homes : [];
}

/** Two homes around a move: from shortly before the old one's last photo to the new one's first. */
export function listHomesOnDay(homes: readonly Home[], day: number): Home[] {
  return homes.filter((_, index) => {
    const startDay = index > 0 ? homes[index - 1].lastDay : -Infinity;
    const endDay = index < homes.length - 1 ? homes[index + 1].firstDay : Infinity;
    return day >= startDay - MOVE_OVERLAP_DAYS && day <= endDay + MOVE_OVERLAP_DAYS;
  });
}

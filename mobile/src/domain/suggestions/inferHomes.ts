import { groupBy, medianBy, partition } from 'es-toolkit';

import type { Coordinates } from '../geo/coordinates';
import type { AreaLookup } from './areas';
import {
  countPhotoDays,
  countPhotos,
  getMinSpan,
  getWeek,
  type Sighting,
  splitIntoRuns,
} from './sightings';

/** A move must explain 8 weeks with photos, and a stay that ends back at home twice that. */
const MOVE_PENALTY_WEEKS = 7.6;
/** A week with this many photos looks like a holiday, and is weaker evidence of a home. */
const BUSY_WEEK = { minPhotoCount: 30, weight: 0.6 };
const MOVE_OVERLAP_DAYS = 7;
const OCCASION_SPACING_DAYS = 7;
const RECURRENCE_WINDOW_DAYS = 300;
const MAX_REQUIRED_OCCASION_COUNT = 12;
const MIN_RETURN_RATE = { fewPhotosPerDay: 0.6, manyPhotosPerDay: 0.85 };
const MAX_EVERYDAY_PHOTOS_PER_DAY = 4;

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

/**
 * The Viterbi algorithm: the sequence of areas with the most weeks that have a photo at home,
 * less a penalty for each move. Later visits to a former home therefore stay trips.
 */
function findLastResidence(weeks: Sighting[][], getAreaId: AreaLookup): Residence | undefined {
  const bestByAreaId = new Map<number, ScoredResidence>();
  let best: ScoredResidence = { score: 0 };
  weeks.forEach((week, weekIndex) => {
    const { residence: previous, score: previousScore } = best;
    for (const areaSightings of Object.values(groupBy(week, getAreaId))) {
      const areaId = getAreaId(areaSightings[0]);
      const weight = countPhotos(areaSightings) > BUSY_WEEK.minPhotoCount ? BUSY_WEEK.weight : 1;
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

/** The days with photos, thinned out to at least a week apart. */
function listOccasionDays(sightings: Sighting[]): number[] {
  const days = [sightings[0].day];
  for (const { day } of sightings) {
    if (day - days[days.length - 1] >= OCCASION_SPACING_DAYS) {
      days.push(day);
    }
  }
  return days;
}

function hasFewPhotosPerDay(sightings: Sighting[]): boolean {
  const days = Object.values(groupBy(sightings, ({ day }) => day));
  return medianBy(days, countPhotos) <= MAX_EVERYDAY_PHOTOS_PER_DAY;
}

/**
 * In a library without home photos, the best area is only a destination. A home recurs, and
 * needs half the occasions when the traveller returned to it, and half again for few photos a day.
 */
function isRecurringHome(visits: Sighting[][]): boolean {
  const sightings = visits.flat();
  const requiredCount =
    MAX_REQUIRED_OCCASION_COUNT /
    (visits.length > 1 ? 2 : 1) /
    (hasFewPhotosPerDay(sightings) ? 2 : 1);
  return getMinSpan(listOccasionDays(sightings), requiredCount) <= RECURRENCE_WINDOW_DAYS;
}

/** Most journeys end at home, whereas few happen to end at a favorite destination. */
function isBaseOfJourneys(visits: Sighting[][], absences: Sighting[][]): boolean {
  const startDay = visits[0][0].day - RECURRENCE_WINDOW_DAYS;
  const endDay = visits[visits.length - 1][0].day + RECURRENCE_WINDOW_DAYS;
  const journeys = absences
    .flatMap(absence =>
      splitIntoRuns(absence, (previous, next) => next.day - previous.day > OCCASION_SPACING_DAYS),
    )
    .filter(
      journey =>
        countPhotoDays(journey) > 1 && journey[0].day >= startDay && journey[0].day <= endDay,
    );
  const minReturnRate = hasFewPhotosPerDay(visits.flat())
    ? MIN_RETURN_RATE.fewPhotosPerDay
    : MIN_RETURN_RATE.manyPhotosPerDay;
  return visits.length >= journeys.length * minReturnRate;
}

function createHome(sightings: Sighting[]): Home {
  const firstDay = sightings[0].day;
  const lastDay = sightings[sightings.length - 1].day;
  return {
    lat: medianBy(sightings, ({ lat }) => lat),
    lon: medianBy(sightings, ({ lon }) => lon),
    firstDay,
    lastDay,
    photoDayRate: countPhotoDays(sightings) / (lastDay - firstDay + 1),
  };
}

/** The traveller's homes in time order. Empty for a library without photos at home. */
export function inferHomes(sightings: readonly Sighting[], getAreaId: AreaLookup): Home[] {
  const weeks = splitIntoRuns(sightings, (previous, next) => getWeek(previous) !== getWeek(next));
  const homes: Home[] = [];
  let endWeekIndex = weeks.length;
  for (
    let residence = findLastResidence(weeks, getAreaId);
    residence;
    residence = residence.previous
  ) {
    const { areaId, firstWeekIndex } = residence;
    const isInArea = (sighting: Sighting): boolean => getAreaId(sighting) === areaId;
    const runs = splitIntoRuns(
      weeks.slice(firstWeekIndex, endWeekIndex).flat(),
      (previous, next) => isInArea(previous) !== isInArea(next),
    );
    const [visits, absences] = partition(runs, run => isInArea(run[0]));
    if (isRecurringHome(visits) && isBaseOfJourneys(visits, absences)) {
      homes.unshift(createHome(visits.flat()));
    }
    endWeekIndex = firstWeekIndex;
  }
  return homes;
}

/** Two homes around a move: from shortly before the old one's last photo to the new one's first. */
export function listHomesOnDay(homes: readonly Home[], day: number): Home[] {
  return homes.filter((_, index) => {
    const startDay = index > 0 ? homes[index - 1].lastDay : -Infinity;
    const endDay = index < homes.length - 1 ? homes[index + 1].firstDay : Infinity;
    return day >= startDay - MOVE_OVERLAP_DAYS && day <= endDay + MOVE_OVERLAP_DAYS;
  });
}

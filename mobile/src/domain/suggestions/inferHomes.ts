import { groupBy, medianBy, partition } from 'es-toolkit';

import type { Coordinates } from '../geo/coordinates';
import type { AreaLookup } from './areas';
import { isPlausibleHome } from './isPlausibleHome';
import { countPhotoDays, countPhotos, getWeek, type Sighting, splitIntoRuns } from './sightings';

/** A move must explain 8 weeks with photos, and a stay that ends back at home twice that. */
const MOVE_PENALTY_WEEKS = 7.6;
/** A week with this many photos looks like a holiday, and is weaker evidence of a home. */
const BUSY_WEEK = { minPhotosPerDay: 8, weight: 0.5 };
const MOVE_OVERLAP_DAYS = 7;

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
      const photosPerDay = countPhotos(areaSightings) / countPhotoDays(areaSightings);
      const weight = photosPerDay >= BUSY_WEEK.minPhotosPerDay ? BUSY_WEEK.weight : 1;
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
    if (isPlausibleHome(visits, absences)) {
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

import { flatten } from 'es-toolkit';

import { groupConsecutive } from '../groupConsecutive';
import { countPhotoDays, countPhotos, getMinSpan, type StayPoint } from './stayPoints';

const OCCASION_SPACING_DAYS = 7;
const RECURRENCE_WINDOW_DAYS = 300;
const MAX_REQUIRED_OCCASION_COUNT = 12;
const MIN_RETURN_RATE = { fewPhotosPerDay: 0.6, manyPhotosPerDay: 0.85 };
const MAX_EVERYDAY_PHOTOS_PER_DAY = 4;
const HOLIDAY_PATTERN = { minPhotoDaysPerOccasion: 2.5, maxShareOfWeeks: 0.4 };

export interface HomeAssessment {
  isPlausible: boolean;
  isBaseOfJourneys: boolean;
}

interface VisitSummary {
  visits: StayPoint[][];
  occasionDays: number[];
  photoDayCount: number;
  spanDays: number;
  hasFewPhotosPerDay: boolean;
}

/** The days with photos, thinned out to at least a week apart. */
function listOccasionDays(stayPoints: StayPoint[]): number[] {
  const days = [stayPoints[0].day];
  for (const { day } of stayPoints) {
    if (day - days[days.length - 1] >= OCCASION_SPACING_DAYS) {
      days.push(day);
    }
  }
  return days;
}

function summarizeVisits(visits: StayPoint[][]): VisitSummary {
  const stayPoints = flatten(visits);
  const days = groupConsecutive(stayPoints, (previous, next) => previous.day === next.day);
  const everydayCount = days.filter(day => countPhotos(day) <= MAX_EVERYDAY_PHOTOS_PER_DAY).length;
  return {
    visits,
    occasionDays: listOccasionDays(stayPoints),
    photoDayCount: days.length,
    spanDays: stayPoints[stayPoints.length - 1].day - stayPoints[0].day,
    hasFewPhotosPerDay: everydayCount > days.length / 2,
  };
}

/**
 * In a library without home photos, the best area is only a destination. A home recurs, and
 * needs half the occasions when the traveller returned to it, and half again for few photos a day.
 */
function isRecurringHome({ visits, occasionDays, hasFewPhotosPerDay }: VisitSummary): boolean {
  const requiredCount =
    MAX_REQUIRED_OCCASION_COUNT / (visits.length > 1 ? 2 : 1) / (hasFewPhotosPerDay ? 2 : 1);
  return getMinSpan(occasionDays, requiredCount) <= RECURRENCE_WINDOW_DAYS;
}

/** Most journeys end at home, whereas few happen to end at a favorite destination. */
function isBaseOfJourneys(
  { visits, hasFewPhotosPerDay }: VisitSummary,
  absences: StayPoint[][],
): boolean {
  const startDay = visits[0][0].day - RECURRENCE_WINDOW_DAYS;
  const endDay = visits[visits.length - 1][0].day + RECURRENCE_WINDOW_DAYS;
  const journeys = absences
    .flatMap(absence =>
      groupConsecutive(
        absence,
        (previous, next) => next.day - previous.day <= OCCASION_SPACING_DAYS,
      ),
    )
    .filter(
      journey =>
        countPhotoDays(journey) > 1 && journey[0].day >= startDay && journey[0].day <= endDay,
    );
  const minReturnRate = hasFewPhotosPerDay
    ? MIN_RETURN_RATE.fewPhotosPerDay
    : MIN_RETURN_RATE.manyPhotosPerDay;
  return visits.length >= journeys.length * minReturnRate;
}

/** Dense runs of photos with long pauses between them. */
function hasHolidayPattern(summary: VisitSummary): boolean {
  const occasionCount = summary.occasionDays.length;
  const weekCount = summary.spanDays / OCCASION_SPACING_DAYS;
  return (
    !summary.hasFewPhotosPerDay &&
    summary.photoDayCount >= occasionCount * HOLIDAY_PATTERN.minPhotoDaysPerOccasion &&
    occasionCount <= weekCount * HOLIDAY_PATTERN.maxShareOfWeeks
  );
}

/** `visits` and `absences` are the runs of stay points inside and outside one area. */
export function assessHome(visits: StayPoint[][], absences: StayPoint[][]): HomeAssessment {
  const summary = summarizeVisits(visits);
  return {
    isPlausible: isRecurringHome(summary) && !hasHolidayPattern(summary),
    isBaseOfJourneys: isBaseOfJourneys(summary, absences),
  };
}

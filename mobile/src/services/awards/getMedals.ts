import { sortBy } from 'es-toolkit';

import type { Database } from '../../database/schema';
import { getExclusiveVisits, getFirstVisits, getRecentAreas } from '../../database/visits';
import { listLockedMedals } from '../../domain/awards/lockedMedals';
import { AWARD_KINDS, describeMedal, type MedalSummary } from '../../domain/awards/medal';
import { loadLandmarks } from '../../domain/places/landmarks';
import { toLocalDate } from '../../domain/time';
import { createCheckpoint } from '../scheduling';

/** The earned medals, newest first, and then the locked ones, nearest to the latest trips first. */
export async function getMedals(database: Database): Promise<MedalSummary[]> {
  const checkpoint = createCheckpoint();
  const landmarks = await loadLandmarks(checkpoint);
  const visits = await getFirstVisits(database);
  const earnedMedals = visits.reverse().map(visit => ({
    ...describeMedal(visit, landmarks),
    firstVisit: {
      tripId: visit.tripId,
      date: toLocalDate(visit.visitedAt, visit.utcOffsetMinutes),
    },
  }));
  const recentAreas = await getRecentAreas(database);
  return [...earnedMedals, ...(await listLockedMedals(visits, recentAreas, landmarks, checkpoint))];
}

/** The medals that would be locked without this trip: countries, then cities, then landmarks. */
export async function getNewMedals(database: Database, tripId: string): Promise<MedalSummary[]> {
  const landmarks = await loadLandmarks(createCheckpoint());
  const visits = await getExclusiveVisits(database, tripId);
  const medals = visits.map(visit => describeMedal(visit, landmarks));
  return sortBy(medals, [medal => AWARD_KINDS.indexOf(medal.kind)]);
}

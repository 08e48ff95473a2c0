import { sql, type SqlBool } from 'kysely';

import type { TimeRange } from '../domain/time';
import type { Database, TripJobRow } from './schema';

/** Widens the range of a job that is already queued. `changedRange` is that of `refreshTrip`. */
export async function queueRefreshJob(
  database: Database,
  tripId: string,
  changedRange: TimeRange | null,
): Promise<void> {
  await database
    .insertInto('tripJobs')
    .values({ tripId, type: 'refresh' })
    .onConflict(conflict => conflict.doNothing())
    .execute();
  if (changedRange) {
    const { startTime, endTime } = changedRange;
    await database
      .updateTable('tripJobs')
      .set({
        startTime: sql`min(${startTime}, coalesce(startTime, ${startTime}))`,
        endTime: sql`max(${endTime}, coalesce(endTime, ${endTime}))`,
      })
      .where('tripId', '=', tripId)
      .where('type', '=', 'refresh')
      .execute();
  }
}

export async function queuePhotoJob(database: Database, tripId: string): Promise<void> {
  // Replacing gives a job that is queued again a new id, so a run in progress does not remove it.
  await database.replaceInto('tripJobs').values({ tripId, type: 'resolvePhotos' }).execute();
}

/** The newest trip comes first, as in the list. `isTripVisible` is false until the trip arrives. */
export function getTripJobs(
  database: Database,
  type: TripJobRow['type'],
): Promise<{ id: number; tripId: string; isTripVisible: SqlBool }[]> {
  return database
    .selectFrom('tripJobs')
    .leftJoin('visibleTrips', 'visibleTrips.id', 'tripId')
    .select(['tripJobs.id', 'tripId'])
    .select(builder => builder('visibleTrips.id', 'is not', null).as('isTripVisible'))
    .where('type', '=', type)
    .orderBy('startDate', 'desc')
    .execute();
}

/** Resolves with the range that the job had. */
export async function removeTripJob(database: Database, id: number): Promise<TimeRange | null> {
  const job = await database
    .deleteFrom('tripJobs')
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirst();
  const { startTime = null, endTime = null } = job ?? {};
  return startTime === null || endTime === null ? null : { startTime, endTime };
}

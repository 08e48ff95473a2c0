import type { SqlBool } from 'kysely';

import type { Database, TripJobRow } from './schema';

type TripJobType = TripJobRow['type'];

export async function queueTripJobs(
  database: Database,
  type: TripJobType,
  tripIds: string[],
): Promise<void> {
  if (tripIds.length > 0) {
    // Replacing gives a job that is queued again a new id, so a run in progress does not remove it.
    await database
      .replaceInto('tripJobs')
      .values(tripIds.map(tripId => ({ tripId, type })))
      .execute();
  }
}

/** The newest trip comes first, as in the list. `isTripVisible` is false until the trip arrives. */
export function getTripJobs(
  database: Database,
  type: TripJobType,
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

export async function removeTripJob(database: Database, id: number): Promise<void> {
  await database.deleteFrom('tripJobs').where('id', '=', id).execute();
}

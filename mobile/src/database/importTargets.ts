import type { Database } from './schema';

export async function getOwnerIdsByTripId(database: Database): Promise<Map<string, string | null>> {
  const trips = await database.selectFrom('trips').select(['id', 'ownerId']).execute();
  return new Map(trips.map(trip => [trip.id, trip.ownerId]));
}

export async function getTripIdsByStopId(
  database: Database,
  stopIds: string[],
): Promise<Map<string, string>> {
  const stops = await database
    .selectFrom('stops')
    .select(['id', 'tripId'])
    .where('id', 'in', stopIds)
    .execute();
  return new Map(stops.map(stop => [stop.id, stop.tripId]));
}

export async function getDeletedTripIds(database: Database): Promise<Set<string>> {
  const tombstones = await database
    .selectFrom('tombstones')
    .select('id')
    .where('kind', '=', 'trip')
    .execute();
  return new Set(tombstones.map(tombstone => tombstone.id));
}

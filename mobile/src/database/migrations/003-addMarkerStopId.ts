import { type Migration, sql } from 'kysely';

export const addMarkerStopId: Migration = {
  async up(database) {
    await sql`alter table stopTotals add markerStopId text not null default ''`.execute(database);
    await sql`update stopTotals set markerStopId = stopId`.execute(database);
    await sql`drop index stopTotalsByTrip`.execute(database);
    // The columns after `number` let the world map and the route read this index alone.
    await sql`create index stopTotalsByTrip
      on stopTotals (tripId, number, lat, lon, photoCount, stopId, markerStopId)`.execute(database);
  },
};

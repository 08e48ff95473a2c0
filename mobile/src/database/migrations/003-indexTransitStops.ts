import { type Migration, sql } from 'kysely';

/** The world map reads the stops in transit after every move. */
export const indexTransitStops: Migration = {
  async up(database) {
    await sql`create index transitStops on stops (id) where inTransit = 1`.execute(database);
  },
};

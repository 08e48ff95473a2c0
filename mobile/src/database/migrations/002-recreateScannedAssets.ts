import { type Migration, sql } from 'kysely';

/** The table is a cache, which the next search fills again. */
export const recreateScannedAssets: Migration = {
  async up(database) {
    await sql`drop table scannedAssets`.execute(database);
    await sql`create table scannedAssets (
      id text not null, takenAt integer not null, lat real, lon real,
      altitudeMeters real, speedMetersPerSecond real,
      width integer not null, height integer not null, isVideo integer not null,
      primary key (takenAt, id)
    ) without rowid`.execute(database);
  },
};

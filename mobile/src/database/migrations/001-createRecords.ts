import { type Migration, sql } from 'kysely';

const SYNC_COLUMNS = 'ownerId text, updatedAt integer not null, isDirty integer not null';
const IS_VISIBLE_OWNER = 'ownerId is null or ownerId = (select visibleOwnerId from deviceState)';

// Stops, photo links and books have no foreign key: a pull can deliver them before their trip.
const RECORD_TABLES = [
  `create table trips (
    id text primary key, title text not null, startDate text not null, endDate text not null,
    coverPhotoId text, createdAt integer not null, ${SYNC_COLUMNS}
  )`,
  `create table stops (
    id text primary key, tripId text not null, arrivedAt integer not null, leftAt integer not null,
    lat real not null, lon real not null, placeId text, name text not null,
    isNameCustom integer not null, city text, isInCity integer not null, countryCode text,
    utcOffsetMinutes integer not null, inTransit integer not null, ${SYNC_COLUMNS}
  )`,
  'create index stopsByTrip on stops (tripId, arrivedAt)',
  'create index stopsByPlace on stops (placeId)',
  'create index dirtyStops on stops (ownerId) where isDirty = 1',
  `create table tripPhotos (
    id text primary key, tripId text not null, assetId text not null, takenAt integer not null,
    lat real not null, lon real not null, width integer not null, height integer not null,
    isVideo integer not null, hidden integer not null, caption text not null, ${SYNC_COLUMNS}
  )`,
  'create index tripPhotosByTrip on tripPhotos (tripId, takenAt)',
  'create index dirtyTripPhotos on tripPhotos (ownerId) where isDirty = 1',
  `create table pins (
    id text primary key, lat real not null, lon real not null, name text not null,
    note text not null, ${SYNC_COLUMNS}
  )`,
  `create table books (
    id text primary key, tripId text not null, pages text not null, ${SYNC_COLUMNS}
  )`,
  `create table awards (
    id text primary key, kind text not null, key text not null, earnedAt integer, tripId text,
    ${SYNC_COLUMNS}
  )`,
  `create table tombstones (
    kind text not null, id text not null, tripId text, ${SYNC_COLUMNS}, primary key (id, kind)
  )`,
  'create index dirtyTombstones on tombstones (ownerId) where isDirty = 1',
];

const LOCAL_TABLES = [
  `create table deviceState (
    deviceId text not null, signedInUserId text, visibleOwnerId text,
    isOwnerSwitchPending integer not null default 0, clockOffsetMs integer not null default 0,
    searchedUntil integer
  )`,
  'insert into deviceState (deviceId) values (lower(hex(randomblob(16))))',
  `create table accounts (
    userId text primary key, username text not null, proUntil integer,
    proCheckedAt integer not null, lastSyncAt integer, syncCursor text,
    isSessionExpired integer not null
  )`,
  `create table archivedRecords (
    ownerId text not null, kind text not null, id text not null, updatedAt integer not null,
    isDirty integer not null, dataJson text not null, primary key (ownerId, kind, id)
  )`,
  `create table tripJobs (
    id integer primary key autoincrement, tripId text not null, type text not null,
    startTime integer, endTime integer, unique (tripId, type)
  )`,
  `create table localAssets (
    photoId text primary key references tripPhotos (id) on delete cascade,
    assetId text not null, uri text, isMissing integer not null
  ) without rowid`,
  `create table inspectedAssets (
    tripId text not null references trips (id) on delete cascade, assetId text not null,
    takenAt integer not null, lat real, lon real, isDismissed integer not null,
    primary key (tripId, assetId)
  ) without rowid`,
  `create table scannedAssets (
    id text not null, takenAt integer not null, lat real, lon real, isAirborne integer not null,
    primary key (takenAt, id)
  ) without rowid`,
  `create table suggestedTrips (
    startDate text primary key, endDate text not null, title text not null,
    photoCount integer not null, countryCodes text not null, coverUri text not null
  )`,
  'create table dismissedDates (startDate text primary key, endDate text not null)',
];

const DERIVED_TABLES = [
  `create table tripTotals (
    tripId text primary key references trips (id) on delete cascade,
    photoCount integer not null, stopCount integer not null, distanceMeters real not null,
    countryCodes text not null, outline text not null, coverPhoto text
  )`,
  `create table stopTotals (
    stopId text primary key, tripId text not null references trips (id) on delete cascade,
    number integer not null, lat real not null, lon real not null, photoCount integer not null,
    previewPhotos text not null, coverCandidateCount integer not null, visitsJson text not null
  )`,
  // The columns after `number` let the world map read this index alone.
  'create index stopTotalsByTrip on stopTotals (tripId, number, lat, lon, photoCount, stopId)',
  `create table visits (
    tripId text not null references trips (id) on delete cascade,
    kind text not null, key text not null, visitedAt integer not null,
    utcOffsetMinutes integer not null, primary key (tripId, kind, key)
  )`,
];

const VIEWS = [
  `create view visibleTrips as select * from trips where ${IS_VISIBLE_OWNER}`,
  `create view visiblePins as select * from pins where ${IS_VISIBLE_OWNER}`,
  // A photo belongs to the last stop that began at or before it, or else to the first stop.
  // The trip's dates filter here, in that stop's time zone, so narrowing them deletes nothing.
  `create view photosInDates as
  select
    photo.id, photo.tripId, photo.assetId, photo.takenAt, photo.lat, photo.lon, photo.width,
    photo.height, photo.isVideo, photo.hidden, photo.caption, stop.id as stopId,
    stop.utcOffsetMinutes, asset.uri, coalesce(asset.isMissing, 0) as isMissing
  from tripPhotos as photo
  join trips as trip on trip.id = photo.tripId
  join stops as stop on stop.rowid = coalesce(
    (select rowid from stops where tripId = photo.tripId and arrivedAt <= photo.takenAt
      order by arrivedAt desc limit 1),
    (select rowid from stops where tripId = photo.tripId order by arrivedAt limit 1)
  )
  left join localAssets as asset on asset.photoId = photo.id
  where date(photo.takenAt / 1000 + stop.utcOffsetMinutes * 60, 'unixepoch')
    between trip.startDate and trip.endDate`,
  'create view visiblePhotos as select * from photosInDates where not hidden and not isMissing',
];

export const createRecords: Migration = {
  async up(database) {
    for (const statement of [...RECORD_TABLES, ...LOCAL_TABLES, ...DERIVED_TABLES, ...VIEWS]) {
      await sql.raw(statement).execute(database);
    }
  },
};

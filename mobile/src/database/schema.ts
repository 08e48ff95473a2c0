import type { Generated, Kysely } from 'kysely';

import type { Account } from '../domain/account/session';
import type { Coordinates } from '../domain/geo/coordinates';
import type { AwardKind, RecordKind, RecordsByKind } from '../domain/records';
import type { SuggestedTrip } from '../domain/suggestions/suggestedTrip';
import type { DateRange, Timestamp } from '../domain/time';
import type { Photo, StopTotals, TripTotals } from '../domain/trips/tripSummary';

export interface SyncColumns {
  /** Null for a guest's record, which joins the next account that signs in. */
  ownerId: string | null;
  updatedAt: Timestamp;
  /** The server has not acknowledged this version. */
  isDirty: boolean;
}

export type RecordRow<Kind extends RecordKind> = RecordsByKind[Kind] & SyncColumns;

/** What remains of a deleted record. */
export interface TombstoneRow extends SyncColumns {
  kind: RecordKind;
  id: string;
  /** The trip that the deleted row belonged to, if this phone held that row. It does not sync. */
  tripId: string | null;
}

/** The asset on this phone that a photo link has resolved to. */
export interface LocalAssetRow {
  photoId: string;
  assetId: string;
  /** Null while the asset cannot be reached, such as under limited access. */
  uri: string | null;
  /** A complete query with full access no longer found the asset. */
  isMissing: boolean;
}

/** A trip's first visit to a place that earns a medal. */
export interface VisitRow {
  tripId: string;
  kind: AwardKind;
  key: string;
  visitedAt: Timestamp;
  utcOffsetMinutes: number;
}

/** The table has exactly one row. */
export interface DeviceStateRow {
  /** Breaks the tie between two edits with the same stamp. */
  deviceId: string;
  /** Owns the records that are created from now on. */
  signedInUserId: string | null;
  /** The signed-in account, or else the last one. Other accounts' records are not shown. */
  visibleOwnerId: string | null;
  /** `visibleOwnerId` has changed, and records are still to move to or from the archive. */
  isOwnerSwitchPending: boolean;
  /** The server's clock minus this phone's. */
  clockOffsetMs: number;
  /** A photo taken after this starts a new search for trips. Null until the first search. */
  searchedUntil: Timestamp | null;
}

/** An account that has signed in on this phone. */
export interface AccountRow extends Account {
  syncCursor: string | null;
  /** The server refused the token, and the user has not signed in or out since. */
  isSessionExpired: boolean;
}

/** A record of an account other than the visible one. */
export interface ArchivedRecordRow {
  ownerId: string;
  kind: RecordKind;
  id: string;
  updatedAt: Timestamp;
  isDirty: boolean;
  dataJson: string;
}

/** Work that a trip still needs after a pull or a restore wrote its records. */
export interface TripJobRow {
  id: Generated<number>;
  tripId: string;
  type: 'refresh' | 'resolvePhotos';
  /** The capture times that a `refresh` must cover. Both are null when no stop is affected. */
  startTime: Timestamp | null;
  endTime: Timestamp | null;
}

/** An asset in a trip's dates that no link named by id, so its file was opened for its location. */
export interface InspectedAssetRow {
  tripId: string;
  assetId: string;
  takenAt: Timestamp;
  /** Null, like `lon`, for an asset without a valid location. */
  lat: number | null;
  lon: number | null;
  /** The traveller has answered the offer to add it. */
  isDismissed: boolean;
}

/** A stop on the route, with what the trip's own totals and visits need from its photos. */
export interface StopTotalsRow extends StopTotals, Coordinates {
  tripId: string;
  stopId: string;
  /** The stop whose marker counts this one on the world map. `lat` and `lon` are its position. */
  markerStopId: string;
  coverCandidateCount: number;
  /** The stop's `Visit[]`. Only SQL reads it. */
  visitsJson: string;
}

/** An asset that the search for trips has read. */
export interface ScannedAssetRow {
  id: string;
  takenAt: Timestamp;
  /** Null, like `lon`, for an asset without a valid location. */
  lat: number | null;
  lon: number | null;
  altitudeMeters: number | null;
  speedMetersPerSecond: number | null;
  width: number;
  height: number;
  isVideo: boolean;
}

export interface Schema {
  // Synced records
  trips: RecordRow<'trip'>;
  stops: RecordRow<'stop'>;
  tripPhotos: RecordRow<'tripPhoto'>;
  pins: RecordRow<'pin'>;
  books: RecordRow<'book'>;
  awards: RecordRow<'award'>;
  tombstones: TombstoneRow;

  // Local to this phone
  accounts: AccountRow;
  archivedRecords: ArchivedRecordRow;
  deviceState: DeviceStateRow;
  localAssets: LocalAssetRow;
  inspectedAssets: InspectedAssetRow;
  scannedAssets: ScannedAssetRow;
  suggestedTrips: SuggestedTrip;
  dismissedDates: DateRange;
  tripJobs: TripJobRow;

  // Derived by refreshTrip
  tripTotals: TripTotals & { tripId: string };
  stopTotals: StopTotalsRow;
  visits: VisitRow;

  // Views
  visibleTrips: RecordRow<'trip'>;
  visiblePins: RecordRow<'pin'>;
  photosInDates: Photo;
  visiblePhotos: Photo;
}

/** A transaction is a `Database` too. */
export type Database = Kysely<Schema>;

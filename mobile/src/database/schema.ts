import type { Kysely } from 'kysely';

import type { AwardKind, RecordKind, RecordsByKind } from '../domain/records';
import type { Timestamp } from '../domain/time';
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
  /** Owns the records that are created from now on. */
  signedInUserId: string | null;
  /** The signed-in account, or else the last one. Other accounts' records are not shown. */
  visibleOwnerId: string | null;
  /** The server's clock minus this phone's. */
  clockOffsetMs: number;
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
  deviceState: DeviceStateRow;
  localAssets: LocalAssetRow;

  // Derived by refreshTrip
  tripTotals: TripTotals & { tripId: string };
  stopTotals: StopTotals & { tripId: string; stopId: string };
  visits: VisitRow;

  // Views
  visibleTrips: RecordRow<'trip'>;
  visiblePins: RecordRow<'pin'>;
  photosInDates: Photo;
  visiblePhotos: Photo;
}

/** A transaction is a `Database` too. */
export type Database = Kysely<Schema>;

import type { RecordKind, RecordsByKind } from '../domain/records';
import type { RecordVersion } from '../domain/sync/recordVersion';
import type { Schema } from './schema';

export const TABLE_BY_KIND = {
  trip: 'trips',
  stop: 'stops',
  tripPhoto: 'tripPhotos',
  pin: 'pins',
  book: 'books',
  award: 'awards',
} as const satisfies Record<RecordKind, keyof Schema>;

export type RecordTable = (typeof TABLE_BY_KIND)[RecordKind];

/** The kinds that belong to a trip: they have its owner and are deleted with it. */
export const TRIP_CHILD_KINDS = ['stop', 'tripPhoto', 'book'] as const;

/** The fields of each kind that sync, apart from `id`. */
export const DATA_FIELDS_BY_KIND: { [Kind in RecordKind]: (keyof RecordsByKind[Kind] & string)[] } =
  {
    trip: ['title', 'startDate', 'endDate', 'coverPhotoId', 'createdAt'],
    stop: [
      'tripId',
      'arrivedAt',
      'leftAt',
      'lat',
      'lon',
      'placeId',
      'name',
      'isNameCustom',
      'city',
      'isInCity',
      'countryCode',
      'utcOffsetMinutes',
      'inTransit',
    ],
    tripPhoto: [
      'tripId',
      'assetId',
      'takenAt',
      'lat',
      'lon',
      'width',
      'height',
      'isVideo',
      'hidden',
      'caption',
    ],
    pin: ['lat', 'lon', 'name', 'note'],
    book: ['tripId', 'pages'],
    award: ['kind', 'key', 'earnedAt', 'tripId'],
  };

/** Every table with `SyncColumns`. A trip comes after its parts, so that it appears complete. */
export const SYNCED_TABLES = [
  'tombstones',
  'stops',
  'tripPhotos',
  'books',
  'trips',
  'pins',
  'awards',
] as const satisfies (keyof Schema)[];

export type SyncedTable = (typeof SYNCED_TABLES)[number];

export function getTableName({ kind, data }: RecordVersion): SyncedTable {
  return data === null ? 'tombstones' : TABLE_BY_KIND[kind];
}

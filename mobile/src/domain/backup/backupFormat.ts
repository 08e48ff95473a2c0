import * as z from 'zod/mini';

import {
  MAX_BOOK_PAGE_COUNT,
  MAX_CAPTION_LENGTH,
  MAX_PIN_NAME_LENGTH,
  MAX_PIN_NOTE_LENGTH,
  MAX_STOP_NAME_LENGTH,
  MAX_TRIP_TITLE_LENGTH,
} from '../records';
import type { RecordVersion } from '../sync/recordVersion';
import { tripDatesSchema, tripTitleSchema } from '../trips/tripForm';

export const BACKUP_FORMAT = 'wayprint-backup';
export const BACKUP_VERSION = 1;
export const MAX_BACKUP_MEGABYTES = 200;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1024 * 1024;

const MAX_UTC_OFFSET_MINUTES = 18 * 60;
const MAX_ASSET_ID_LENGTH = 255;
const MAX_CITY_LENGTH = 200;
const MAX_PLACE_ID_LENGTH = 300;

function createRangeSchema(limit: number): z.ZodMiniType<number> {
  return z.number().check(z.gte(-limit), z.lte(limit));
}

/** The bounds of texts and integers are the server's, which would reject the record on every sync. */
function createTextSchema(minLength: number, maxLength: number): z.ZodMiniString<string> {
  return z.string().check(z.minLength(minLength), z.maxLength(maxLength), z.regex(/^[^\0]*$/));
}

const id = z.guid();
const instant = z.iso.datetime({ offset: true });
const caption = createTextSchema(0, MAX_CAPTION_LENGTH);
const pixelCount = z.int32().check(z.gte(0));
const coordinates = { lat: createRangeSchema(90), lon: createRangeSchema(180) };

const tripData = z.safeExtend(tripDatesSchema, {
  title: z.pipe(tripTitleSchema, createTextSchema(1, MAX_TRIP_TITLE_LENGTH)),
  coverPhotoId: z.nullable(id),
  createdAt: instant,
});

const stopData = z.object({
  ...coordinates,
  tripId: id,
  arrivedAt: instant,
  leftAt: instant,
  placeId: z.nullable(createTextSchema(0, MAX_PLACE_ID_LENGTH)),
  name: createTextSchema(1, MAX_STOP_NAME_LENGTH),
  isNameCustom: z.boolean(),
  city: z.nullable(createTextSchema(0, MAX_CITY_LENGTH)),
  isInCity: z.boolean(),
  countryCode: z.nullable(z.string().check(z.regex(/^[A-Z]{2}$/))),
  utcOffsetMinutes: z.int().check(z.gte(-MAX_UTC_OFFSET_MINUTES), z.lte(MAX_UTC_OFFSET_MINUTES)),
  inTransit: z.boolean(),
});

const tripPhotoData = z.object({
  ...coordinates,
  tripId: id,
  assetId: createTextSchema(0, MAX_ASSET_ID_LENGTH),
  takenAt: instant,
  width: pixelCount,
  height: pixelCount,
  isVideo: z.boolean(),
  hidden: z.boolean(),
  caption,
});

const pinData = z.object({
  ...coordinates,
  name: createTextSchema(1, MAX_PIN_NAME_LENGTH),
  note: createTextSchema(0, MAX_PIN_NOTE_LENGTH),
});

const bookPage = z.object({
  layout: z.enum(['one', 'two', 'four', 'map']),
  photoIds: z.array(id).check(z.maxLength(4)),
  caption,
  style: z.enum(['normal', 'bw', 'sepia']),
});

const bookData = z.object({
  tripId: id,
  pages: z.array(bookPage).check(z.maxLength(MAX_BOOK_PAGE_COUNT)),
});

const awardData = z.object({
  kind: z.enum(['country', 'city', 'landmark']),
  key: z.string(),
  earnedAt: z.nullable(instant),
  tripId: z.nullable(id),
});

const liveFields = { id, updatedAt: instant, deleted: z.literal(false) };

export const liveRecordSchema = z.discriminatedUnion('kind', [
  z.object({ ...liveFields, kind: z.literal('trip'), data: tripData }),
  z.object({ ...liveFields, kind: z.literal('stop'), data: stopData }),
  z.object({ ...liveFields, kind: z.literal('tripPhoto'), data: tripPhotoData }),
  z.object({ ...liveFields, kind: z.literal('pin'), data: pinData }),
  z.object({ ...liveFields, kind: z.literal('book'), data: bookData }),
  z.object({ ...liveFields, kind: z.literal('award'), id: z.string(), data: awardData }),
]);

/** A record in a backup has the form that it has in a sync request. */
export const backupRecordSchema = z.discriminatedUnion('deleted', [
  liveRecordSchema,
  z.object({
    kind: z.literal('stop'),
    id,
    updatedAt: instant,
    deleted: z.literal(true),
    data: z.null(),
  }),
]);

/** What every version of the format starts with. */
export const backupHeaderSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.optional(z.unknown()),
});

export const backupSchema = z.object({
  version: z.literal(BACKUP_VERSION),
  // The records are checked in batches, between which the UI can respond.
  records: z.custom<unknown[]>(Array.isArray),
});

/** A stop's tombstone records a merge. No other deletion travels in a backup. */
export function isRestorable(record: RecordVersion): boolean {
  return record.data !== null || record.kind === 'stop';
}

import type { Coordinates } from './geo/coordinates';
import type { DateRange, Timestamp } from './time';

export const MAX_TRIP_TITLE_LENGTH = 80;
export const MAX_STOP_NAME_LENGTH = 120;
export const MAX_CAPTION_LENGTH = 200;
export const MAX_PIN_NAME_LENGTH = 60;
export const MAX_PIN_NOTE_LENGTH = 500;
export const MAX_TRIP_DAY_COUNT = 365;
export const MAX_BOOK_PAGE_COUNT = 200;

export interface Trip extends DateRange {
  id: string;
  title: string;
  /** Null until the user chooses a cover. */
  coverPhotoId: string | null;
  createdAt: Timestamp;
}

export interface Stop extends Coordinates {
  id: string;
  tripId: string;
  arrivedAt: Timestamp;
  leftAt: Timestamp;
  placeId: string | null;
  name: string;
  isNameCustom: boolean;
  city: string | null;
  /** False when `city` is only the nearest town. */
  isInCity: boolean;
  countryCode: string | null;
  utcOffsetMinutes: number;
  inTransit: boolean;
}

/** Links a library asset to a trip. It holds metadata only, never the image. */
export interface TripPhoto extends Coordinates {
  id: string;
  tripId: string;
  /** The asset's id on the phone that created the link. */
  assetId: string;
  takenAt: Timestamp;
  width: number;
  height: number;
  isVideo: boolean;
  hidden: boolean;
  caption: string;
}

export interface Pin extends Coordinates {
  id: string;
  name: string;
  note: string;
}

export type PageLayout = 'one' | 'two' | 'four' | 'map';
export type PhotoStyle = 'normal' | 'bw' | 'sepia';

export interface BookPage {
  layout: PageLayout;
  photoIds: string[];
  caption: string;
  style: PhotoStyle;
}

export interface Book {
  id: string;
  tripId: string;
  pages: BookPage[];
}

export type AwardKind = 'country' | 'city' | 'landmark';

export interface Award {
  /** `kind:key`. */
  id: string;
  kind: AwardKind;
  /** `IT` for a country, `IT:Rome` for a city, the Wikipedia title for a landmark. */
  key: string;
  earnedAt: Timestamp | null;
  tripId: string | null;
}

/** Every kind of record that syncs and is backed up. */
export interface RecordsByKind {
  trip: Trip;
  stop: Stop;
  tripPhoto: TripPhoto;
  pin: Pin;
  book: Book;
  award: Award;
}

export type RecordKind = keyof RecordsByKind;

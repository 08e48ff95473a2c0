import type { DateRange } from '../time';

/** A suggestion as it is stored and shown. */
export interface SuggestedTrip extends DateRange {
  title: string;
  photoCount: number;
  /** In order of arrival. */
  countryCodes: string[];
  coverUri: string;
}

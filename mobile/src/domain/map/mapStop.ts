import type { Coordinates } from '../geo/coordinates';

/** What a map needs to know about a stop. */
export interface MapStop extends Coordinates {
  id: string;
  /** The position in the route, from 1. */
  number: number;
  name: string;
  city: string | null;
  isInCity: boolean;
  inTransit?: boolean;
  photoUri: string | null;
}

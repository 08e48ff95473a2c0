import { asyncNoop } from 'es-toolkit';

import borderChunks from '../../generated/borderChunks';
import type { Coordinates } from '../geo/coordinates';
import type { Checkpoint } from '../mapInBatches';
import { createBorderIndex } from './borderIndex';
import { createGeocoder } from './createGeocoder';
import { loadTable } from './packedTable';
import { loadTownIndex } from './towns';

export interface Place {
  /** ISO 3166-1 alpha-2, at territory level. Null on the open sea. */
  countryCode: string | null;
  city: string | null;
  /** False when `city` is only the nearest town. */
  isInCity: boolean;
  district: string | null;
  /** An IANA name. */
  timeZone: string;
}

export interface Geocoder {
  geocode(point: Coordinates): Place;
  /** The `countryCode` of `geocode`, at a fraction of its cost. */
  findCountryCode(point: Coordinates): string | null;
}

let geocoder: Geocoder | undefined;

/** Loads the towns and the country polygons on first use, which keeps them out of app start. */
export async function loadGeocoder(checkpoint: Checkpoint = asyncNoop): Promise<Geocoder> {
  geocoder ??= createGeocoder(
    await loadTownIndex(checkpoint),
    createBorderIndex(await loadTable(borderChunks, checkpoint)),
  );
  return geocoder;
}

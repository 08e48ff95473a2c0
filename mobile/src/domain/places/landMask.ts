import sortedLastIndex from 'es-toolkit/compat/sortedLastIndex';

import type { Coordinates } from '../geo/coordinates';
import { listCellIds } from './grid';

const COASTAL_WATER_WIDTH_METERS = 50_000;

/** Ascending cell ids, at which a run of cells with land alternately begins and ends. */
export type LandMask = number[];

export function isOnOpenSea(point: Coordinates, landMask: LandMask): boolean {
  return listCellIds(point, COASTAL_WATER_WIDTH_METERS).every(
    cellId => sortedLastIndex(landMask, cellId) % 2 === 0,
  );
}

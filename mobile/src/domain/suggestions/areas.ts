import { groupBy } from 'es-toolkit';

import { getCellId, listCellIds } from '../places/grid';
import { countPhotoDays, type Sighting } from './sightings';

const AREA_RADIUS_METERS = 30_000;

export type AreaLookup = (sighting: Sighting) => number;

/** Partitions the sightings into areas the size of a metropolis, around the most visited cells. */
export function createAreaLookup(sightings: readonly Sighting[]): AreaLookup {
  const cells = Object.values(groupBy(sightings, getCellId))
    .map(cellSightings => ({ center: cellSightings[0], dayCount: countPhotoDays(cellSightings) }))
    .sort((a, b) => b.dayCount - a.dayCount);
  const areaIdsByCellId = new Map<number, number>();
  for (const { center } of cells) {
    const areaId = getCellId(center);
    if (!areaIdsByCellId.has(areaId)) {
      listCellIds(center, AREA_RADIUS_METERS)
        .filter(cellId => !areaIdsByCellId.has(cellId))
        .forEach(cellId => areaIdsByCellId.set(cellId, areaId));
    }
  }
  return sighting => {
    const cellId = getCellId(sighting);
    return areaIdsByCellId.get(cellId) ?? cellId;
  };
}

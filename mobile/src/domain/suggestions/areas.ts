import { groupBy } from 'es-toolkit';

import { getCellId, listCellIds } from '../places/grid';
import { countPhotoDays, type StayPoint } from './stayPoints';

const AREA_RADIUS_METERS = 30_000;

export type AreaLookup = (stayPoint: StayPoint) => number;

/** Partitions the stay points into areas the size of a metropolis, around the most visited cells. */
export function createAreaLookup(stayPoints: readonly StayPoint[]): AreaLookup {
  const cells = Object.values(groupBy(stayPoints, getCellId))
    .map(cellStayPoints => ({
      center: cellStayPoints[0],
      dayCount: countPhotoDays(cellStayPoints),
    }))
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
  return stayPoint => {
    const cellId = getCellId(stayPoint);
    return areaIdsByCellId.get(cellId) ?? cellId;
  };
}

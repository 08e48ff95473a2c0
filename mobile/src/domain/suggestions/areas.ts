import { getCellId, listCellIds } from '../places/grid';
import type { StayPoint } from './stayPoints';

const AREA_RADIUS_METERS = 30_000;

export type AreaLookup = (stayPoint: StayPoint) => number;

interface VisitedCell {
  center: StayPoint;
  days: Set<number>;
}

/** The cells that have a stay point, in descending number of days. */
function listVisitedCells(stayPoints: readonly StayPoint[]): VisitedCell[] {
  const cellsById = new Map<number, VisitedCell>();
  for (const stayPoint of stayPoints) {
    const cellId = getCellId(stayPoint);
    const cell = cellsById.get(cellId);
    if (cell) {
      cell.days.add(stayPoint.day);
    } else {
      cellsById.set(cellId, { center: stayPoint, days: new Set([stayPoint.day]) });
    }
  }
  return Array.from(cellsById.values()).sort((a, b) => b.days.size - a.days.size);
}

/** Partitions the stay points into areas the size of a metropolis, around the most visited cells. */
export function createAreaLookup(stayPoints: readonly StayPoint[]): AreaLookup {
  const areaIdsByCellId = new Map<number, number>();
  for (const { center } of listVisitedCells(stayPoints)) {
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

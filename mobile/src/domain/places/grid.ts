import type { Coordinates } from '../geo/coordinates';
import { METERS_PER_LATITUDE_DEGREE, RADIANS_PER_DEGREE } from '../geo/distance';

const CELLS_PER_DEGREE = 4;
const COLUMN_COUNT = 360 * CELLS_PER_DEGREE;

function getRow(lat: number): number {
  return Math.floor((lat + 90) * CELLS_PER_DEGREE);
}

function getColumn(lon: number): number {
  return Math.floor((lon + 180) * CELLS_PER_DEGREE);
}

function toCellId(row: number, column: number): number {
  return row * COLUMN_COUNT + ((column + COLUMN_COUNT) % COLUMN_COUNT);
}

export function getCellId({ lat, lon }: Coordinates): number {
  return toCellId(getRow(lat), getColumn(lon));
}

export function getSouthwestCorner(cellId: number): Coordinates {
  return {
    lat: Math.floor(cellId / COLUMN_COUNT) / CELLS_PER_DEGREE - 90,
    lon: (cellId % COLUMN_COUNT) / CELLS_PER_DEGREE - 180,
  };
}

/** The cells that overlap the bounding box of a circle, across the antimeridian too. */
export function listCellIds({ lat, lon }: Coordinates, radiusMeters: number): number[] {
  const latRadius = radiusMeters / METERS_PER_LATITUDE_DEGREE;
  // The cap applies near the poles, where the box would otherwise repeat columns.
  const lonRadius = Math.min(latRadius / Math.cos(lat * RADIANS_PER_DEGREE), 179);
  const lastRow = getRow(lat + latRadius);
  const lastColumn = getColumn(lon + lonRadius);
  const cellIds: number[] = [];
  for (let row = getRow(lat - latRadius); row <= lastRow; row++) {
    for (let column = getColumn(lon - lonRadius); column <= lastColumn; column++) {
      cellIds.push(toCellId(row, column));
    }
  }
  return cellIds;
}

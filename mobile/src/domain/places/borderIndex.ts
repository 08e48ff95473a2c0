import { clamp, memoize } from 'es-toolkit';

import type { Coordinates } from '../geo/coordinates';
import { type PackedTable, readValue } from './packedTable';

/** The units around the equator, of 38 m each. */
export const WORLD_WIDTH = 2 ** 20;
/** The tiles form a quadtree: one with many vertices is stored as its four quarters instead. */
export const MAX_TILE_SIZE = WORLD_WIDTH / 64;
/** The polygons end where web maps do, and a point on their edge would be outside. */
const MAX_POLYGON_LAT = 85;
const MAX_POLYGON_LON = 179.999;

/** Units east of the antimeridian and north of the South Pole. */
export interface GridPoint {
  x: number;
  y: number;
}

/** `x, y` of the first vertex, then the step to each further one, back to the first. */
export type PackedRing = number[];

/** The part of a country's polygon that lies in one tile. Of two that overlap, the first wins. */
export type PackedPolygon = [countryCode: string, rings: PackedRing[]];

export interface BorderIndex {
  /** Null outside every country's land and territorial waters. */
  findPolygonCode(point: Coordinates): string | null;
}

export function toGridPoint({ lat, lon }: Coordinates): GridPoint {
  return { x: ((lon + 180) / 360) * WORLD_WIDTH, y: ((lat + 90) / 360) * WORLD_WIDTH };
}

/** Unique across tile sizes. */
export function getTileId({ x, y }: GridPoint, tileSize: number): number {
  const columnCount = WORLD_WIDTH / tileSize;
  return (columnCount + Math.floor(y / tileSize)) * columnCount + Math.floor(x / tileSize);
}

/** A point is inside when a ray from it to the east crosses an odd number of edges. */
function isInside({ x, y }: GridPoint, rings: PackedRing[]): boolean {
  let crossingCount = 0;
  for (const ring of rings) {
    let startX = ring[0];
    let startY = ring[1];
    for (let index = 2; index < ring.length; index += 2) {
      const stepX = ring[index];
      const stepY = ring[index + 1];
      if (startY > y !== startY + stepY > y && x < startX + (stepX * (y - startY)) / stepY) {
        crossingCount++;
      }
      startX += stepX;
      startY += stepY;
    }
  }
  return crossingCount % 2 === 1;
}

export function createBorderIndex(tiles: PackedTable): BorderIndex {
  const readTile = memoize((tileId: number) => readValue<PackedPolygon[]>(tiles, tileId));

  function findPolygons(point: GridPoint): PackedPolygon[] {
    for (let tileSize = MAX_TILE_SIZE; tileSize >= 1; tileSize /= 2) {
      const polygons = readTile(getTileId(point, tileSize));
      if (polygons) {
        return polygons;
      }
    }
    throw new RangeError(`no border tile holds x=${point.x}, y=${point.y}`);
  }

  return {
    findPolygonCode({ lat, lon }) {
      const point = toGridPoint({
        lat: clamp(lat, -MAX_POLYGON_LAT, MAX_POLYGON_LAT),
        lon: clamp(lon, -MAX_POLYGON_LON, MAX_POLYGON_LON),
      });
      return findPolygons(point).find(polygon => isInside(point, polygon[1]))?.[0] ?? null;
    },
  };
}

import { clamp, memoize } from 'es-toolkit';

import type { Coordinates } from '../geo/coordinates';
import { type PackedTable, readValue } from './packedTable';

/** The units around the equator, of 38 m each. */
export const WORLD_WIDTH = 2 ** 20;
/** The tiles form a quadtree: one with many vertices is stored as its four quarters instead. */
export const MAX_TILE_SIZE = WORLD_WIDTH / 64;
export const MIN_TILE_SIZE = 512;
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

interface Edge {
  start: GridPoint;
  end: GridPoint;
}

/** The edges of a polygon that reach into a range of `y`. */
interface PolygonSlice {
  countryCode: string;
  edges: Edge[];
}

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

function listEdgesBetween(rings: PackedRing[], minY: number, maxY: number): Edge[] {
  const edges: Edge[] = [];
  for (const ring of rings) {
    let x = ring[0];
    let y = ring[1];
    for (let index = 2; index < ring.length; index += 2) {
      const endX = x + ring[index];
      const endY = y + ring[index + 1];
      if ((y >= minY || endY >= minY) && (y <= maxY || endY <= maxY)) {
        edges.push({ start: { x, y }, end: { x: endX, y: endY } });
      }
      x = endX;
      y = endY;
    }
  }
  return edges;
}

/** A point is inside when a ray from it to the east crosses an odd number of edges. */
function isInside({ x, y }: GridPoint, edges: Edge[]): boolean {
  const crossedEdges = edges.filter(
    ({ start, end }) =>
      start.y > y !== end.y > y &&
      x < start.x + ((end.x - start.x) * (y - start.y)) / (end.y - start.y),
  );
  return crossedEdges.length % 2 === 1;
}

export function createBorderIndex(tiles: PackedTable): BorderIndex {
  const readTile = memoize((tileId: number) => readValue<PackedPolygon[]>(tiles, tileId));
  const slicesByTileId = new Map<number, PolygonSlice[]>();

  function findPolygons(point: GridPoint): PackedPolygon[] {
    for (let tileSize = MAX_TILE_SIZE; tileSize >= MIN_TILE_SIZE; tileSize /= 2) {
      const polygons = readTile(getTileId(point, tileSize));
      if (polygons) {
        return polygons;
      }
    }
    throw new RangeError(`no border tile holds x=${point.x}, y=${point.y}`);
  }

  /** The few edges that matter within the smallest tile, which a city's stops then share. */
  function getSlices(point: GridPoint): PolygonSlice[] {
    const tileId = getTileId(point, MIN_TILE_SIZE);
    let slices = slicesByTileId.get(tileId);
    if (!slices) {
      const minY = point.y - (point.y % MIN_TILE_SIZE);
      slices = findPolygons(point).map(([countryCode, rings]) => ({
        countryCode,
        edges: listEdgesBetween(rings, minY, minY + MIN_TILE_SIZE),
      }));
      slicesByTileId.set(tileId, slices);
    }
    return slices;
  }

  return {
    findPolygonCode({ lat, lon }) {
      const point = toGridPoint({
        lat: clamp(lat, -MAX_POLYGON_LAT, MAX_POLYGON_LAT),
        lon: clamp(lon, -MAX_POLYGON_LON, MAX_POLYGON_LON),
      });
      return getSlices(point).find(({ edges }) => isInside(point, edges))?.countryCode ?? null;
    },
  };
}

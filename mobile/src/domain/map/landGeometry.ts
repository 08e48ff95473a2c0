import {
  type BaseMapData,
  type DetailLevel,
  type PackedPolygon,
  type PackedRing,
  TILE_BUFFER,
  TILE_EXTENT,
} from './baseMapFormat';
import type { Point, Rect } from './plane';

export interface LandPolygon {
  countryCode: string;
  rings: Point[][];
}

/** In world coordinates. */
export interface LandGeometry {
  polygons: LandPolygon[];
  /** Coastlines and country borders. */
  borders: Point[][];
}

interface Tile {
  column: number;
  row: number;
  columnCount: number;
}

const MIN_COORDINATE = -TILE_BUFFER;
const MAX_COORDINATE = TILE_EXTENT + TILE_BUFFER;

export function selectDetailLevel(baseMap: BaseMapData, zoom: number): DetailLevel {
  return baseMap.find(level => zoom <= level.maxZoom) ?? baseMap[baseMap.length - 1];
}

/** The columns and rows of the tiles that `bounds` touches. `right` and `bottom` are exclusive. */
function getTileRange({ columnCount }: DetailLevel, bounds: Rect): Rect {
  return {
    left: Math.floor(bounds.left * columnCount),
    top: Math.max(0, Math.floor(bounds.top * columnCount)),
    right: Math.ceil(bounds.right * columnCount),
    bottom: Math.min(columnCount, Math.ceil(bounds.bottom * columnCount)),
  };
}

/** Grows `bounds` to the edges of the tiles that it touches. */
export function snapToTiles(level: DetailLevel, bounds: Rect): Rect {
  const { left, top, right, bottom } = getTileRange(level, bounds);
  const size = 1 / level.columnCount;
  return { left: left * size, top: top * size, right: right * size, bottom: bottom * size };
}

/** Returns the ring's vertices, and appends its parts that are not tile edges to `borders`. */
function decodeRing(deltas: PackedRing, tile: Tile, minStep: number, borders: Point[][]): Point[] {
  const { column, row, columnCount } = tile;
  const ring: Point[] = [];
  let borderStartIndex = 0;
  let x = 0;
  let y = 0;
  let previousX = Infinity;
  let previousY = Infinity;

  function endBorder(): void {
    if (ring.length - borderStartIndex > 1) {
      borders.push(ring.slice(borderStartIndex));
    }
    borderStartIndex = ring.length;
  }

  for (let index = 0; index < deltas.length; index += 2) {
    x += deltas[index];
    y += deltas[index + 1];
    const stepX = x - previousX;
    const stepY = y - previousY;
    const isOnVerticalEdge = x === MIN_COORDINATE || x === MAX_COORDINATE;
    const isOnHorizontalEdge = y === MIN_COORDINATE || y === MAX_COORDINATE;
    const isRequired = isOnVerticalEdge || isOnHorizontalEdge || index === deltas.length - 2;
    if (isRequired || stepX * stepX + stepY * stepY >= minStep * minStep) {
      if ((isOnVerticalEdge && stepX === 0) || (isOnHorizontalEdge && stepY === 0)) {
        endBorder();
      }
      ring.push({
        x: (column + x / TILE_EXTENT) / columnCount,
        y: (row + y / TILE_EXTENT) / columnCount,
      });
      previousX = x;
      previousY = y;
    }
  }
  endBorder();
  return ring;
}

/**
 * The land that touches `bounds`, which may reach into copies of the world. Islands and steps
 * between vertices are dropped when they are smaller than `tolerance`, in world coordinates.
 */
export function getLandGeometry(level: DetailLevel, bounds: Rect, tolerance: number): LandGeometry {
  const { columnCount, tiles } = level;
  const range = getTileRange(level, bounds);
  const minStep = tolerance * columnCount * TILE_EXTENT;
  const polygons: LandPolygon[] = [];
  const borders: Point[][] = [];

  function decodeTile(tile: Tile): void {
    const wrappedColumn = ((tile.column % columnCount) + columnCount) % columnCount;
    const tileJson = tiles[tile.row * columnCount + wrappedColumn];
    const minX = (bounds.left * columnCount - tile.column) * TILE_EXTENT;
    const minY = (bounds.top * columnCount - tile.row) * TILE_EXTENT;
    const maxX = (bounds.right * columnCount - tile.column) * TILE_EXTENT;
    const maxY = (bounds.bottom * columnCount - tile.row) * TILE_EXTENT;
    for (const [countryCode, boundingBox, packedRings] of JSON.parse(tileJson) as PackedPolygon[]) {
      const [left, top, right, bottom] = boundingBox;
      const isInBounds = left < maxX && right > minX && top < maxY && bottom > minY;
      if (isInBounds && Math.max(right - left, bottom - top) >= 2 * minStep) {
        const rings = packedRings.map(ring => decodeRing(ring, tile, minStep, borders));
        if (rings[0].length >= 4) {
          polygons.push({ countryCode, rings: rings.filter(ring => ring.length >= 4) });
        }
      }
    }
  }

  for (let row = range.top; row < range.bottom; row++) {
    for (let column = range.left; column < range.right; column++) {
      decodeTile({ column, row, columnCount });
    }
  }
  return { polygons, borders };
}

import { bboxClip } from '@turf/bbox-clip';
import { sumBy } from 'es-toolkit';
import type { BBox, Position } from 'geojson';
import simplify from 'simplify-js';

import type { Coordinates } from '../../src/domain/geo/coordinates';
import {
  getTileId,
  type GridPoint,
  MAX_TILE_SIZE,
  MIN_TILE_SIZE,
  type PackedPolygon,
  type PackedRing,
  toGridPoint,
  WORLD_WIDTH,
} from '../../src/domain/places/borderIndex';
import type { PackedTable } from '../../src/domain/places/packedTable';
import { packTable, type TableEntry } from './packTable';
import type { CountryPolygon } from './readCountryPolygons';

/** Before simplification. */
const MAX_TILE_VERTEX_COUNT = 1200;
/** How far a simplified edge may be off, in grid units. */
const TOLERANCE = { inhabitedBorder: 2, remoteBorder: 12, seaLimit: 24 };
/** Keeps a simplified edge along the side of a tile outside the tile. */
const TILE_BUFFER = 2 * TOLERANCE.seaLimit;

/** Its coordinates are those of its southwest corner. */
interface Tile extends GridPoint {
  size: number;
  polygons: CountryPolygon[];
  places: GridPoint[];
}

function clipRings(coordinates: Position[][], box: BBox): Position[][] {
  return bboxClip({ type: 'Polygon', coordinates }, box).geometry.coordinates as Position[][];
}

function createQuarter(parent: Tile, column: number, row: number): Tile {
  const size = parent.size / 2;
  const x = parent.x + column * size;
  const y = parent.y + row * size;
  const box: BBox = [
    x - TILE_BUFFER,
    y - TILE_BUFFER,
    x + size + TILE_BUFFER,
    y + size + TILE_BUFFER,
  ];
  const polygons = parent.polygons
    .map(({ countryCode, rings }) => ({ countryCode, rings: clipRings(rings, box) }))
    .filter(({ rings }) => rings.length > 0);
  const tileId = getTileId({ x, y }, size);
  const places = parent.places.filter(place => getTileId(place, size) === tileId);
  return { x, y, size, polygons, places };
}

function packRing(ring: Position[], tolerance: number): PackedRing {
  const points = ring.map(([x, y]) => ({ x: Math.round(x), y: Math.round(y) }));
  return simplify(points, tolerance, true).flatMap(({ x, y }, index, vertices) => {
    const previous = vertices[index - 1] ?? { x: 0, y: 0 };
    return [x - previous.x, y - previous.y];
  });
}

function getTolerance({ polygons, places }: Tile): number {
  if (polygons.length === 1) {
    return TOLERANCE.seaLimit;
  }
  return places.length > 0 ? TOLERANCE.inhabitedBorder : TOLERANCE.remoteBorder;
}

function packTile(tile: Tile): TableEntry[] {
  const vertexCount = sumBy(tile.polygons, ({ rings }) => sumBy(rings, ring => ring.length));
  const maxSize = vertexCount > MAX_TILE_VERTEX_COUNT ? MIN_TILE_SIZE : MAX_TILE_SIZE;
  if (tile.size > maxSize) {
    const quarters = [0, 1].flatMap(row => [0, 1].map(column => createQuarter(tile, column, row)));
    // The root tile is a square, and its upper half lies beyond the North Pole.
    return quarters.filter(({ y }) => y < WORLD_WIDTH / 2).flatMap(packTile);
  }
  const tolerance = getTolerance(tile);
  const polygons = tile.polygons.map(({ countryCode, rings }): PackedPolygon => [
    countryCode,
    rings.map(ring => packRing(ring, tolerance)),
  ]);
  return [[getTileId(tile, tile.size), polygons]];
}

function toGridPosition([lon, lat]: Position): Position {
  const { x, y } = toGridPoint({ lat, lon });
  return [x, y];
}

/** The borders keep more detail around `places`. */
export function packBorders(polygons: CountryPolygon[], places: Coordinates[]): PackedTable {
  const rootTile: Tile = {
    x: 0,
    y: 0,
    size: WORLD_WIDTH,
    polygons: polygons.map(({ countryCode, rings }) => ({
      countryCode,
      rings: rings.map(ring => ring.map(toGridPosition)),
    })),
    places: places.map(toGridPoint),
  };
  return packTable(packTile(rootTile));
}

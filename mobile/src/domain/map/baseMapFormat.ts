/** The width of a tile, in the integer units of its geometry. */
export const TILE_EXTENT = 4096;

/** Polygons are cut this many units outside their tile, so that no seam shows between tiles. */
export const TILE_BUFFER = 32;

/** A closed ring as x, y pairs. Each pair is the difference from the previous vertex. */
export type PackedRing = number[];

export type PackedPolygon = [
  countryCode: string,
  boundingBox: [left: number, top: number, right: number, bottom: number],
  /** The clockwise exterior ring, then the holes. */
  rings: PackedRing[],
];

/** The world's countries, simplified for the zooms up to `maxZoom` and cut into square tiles. */
export interface DetailLevel {
  maxZoom: number;
  columnCount: number;
  /** Row by row. Each is the JSON text of a `PackedPolygon[]`, so only visible tiles are parsed. */
  tiles: string[];
}

/** From the coarsest level to the finest. */
export type BaseMapData = DetailLevel[];

import type { Coordinates } from '../geo/coordinates';
import { EARTH_RADIUS_METERS, RADIANS_PER_DEGREE } from '../geo/distance';
import type { Point } from './plane';

/** MapLibre's width of the world at zoom 0, in points. */
const BASE_WORLD_SIZE = 512;
const MAX_LATITUDE = 85.051_129;

/**
 * Projects to world coordinates: Web Mercator, with the world as the unit square. An x outside
 * [0, 1] lies in a copy of the world across the antimeridian.
 */
export function projectCoordinates({ lat, lon }: Coordinates): Point {
  const sine = Math.sin(Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, lat)) * RADIANS_PER_DEGREE);
  return { x: lon / 360 + 0.5, y: 0.5 - Math.atanh(sine) / (2 * Math.PI) };
}

/** The longitude is not wrapped: it is outside [-180, 180] for a point in a copy of the world. */
export function unprojectPoint({ x, y }: Point): Coordinates {
  const lat = Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE;
  return { lat, lon: (x - 0.5) * 360 };
}

/** Moves `point` to the copy of the world in which it is nearest to `referenceX`. */
export function wrapPoint(point: Point, referenceX: number): Point {
  return { x: point.x - Math.round(point.x - referenceX), y: point.y };
}

export function getWorldSize(zoom: number): number {
  return BASE_WORLD_SIZE * 2 ** zoom;
}

export function getZoom(worldSize: number): number {
  return Math.log2(worldSize / BASE_WORLD_SIZE);
}

/** The ground length of one unit of world coordinates at `lat`. */
export function getWorldLengthMeters(lat: number): number {
  return 2 * Math.PI * EARTH_RADIUS_METERS * Math.cos(lat * RADIANS_PER_DEGREE);
}

import { clamp } from 'es-toolkit';

import type { Coordinates } from '../geo/coordinates';

/** The polygons are cut at the antimeridian, and a point on the cut is in neither half. */
const MAX_POLYGON_LON = 179.9999;

export type Edge = [startLon: number, startLat: number, endLon: number, endLat: number];

/** The edges of one country's polygon that reach into a band of latitude. */
export interface PolygonSlice {
  countryCode: string;
  minLon: number;
  maxLon: number;
  edges: Edge[];
}

/** `PolygonSlice[]` as JSON text for each band, so that a trip parses only those it visits. */
export type PackedBorders = string[];

export interface BorderIndex {
  findPolygonCode(point: Coordinates): string | null;
}

/** Bands are one degree high, and count northward from the South Pole. */
export function getBandIndex(lat: number): number {
  return Math.floor(lat + 90);
}

/** A point is inside when a ray from it to the east crosses an odd number of edges. */
function isInside({ lat, lon }: Coordinates, edges: Edge[]): boolean {
  const crossedEdges = edges.filter(
    ([startLon, startLat, endLon, endLat]) =>
      startLat > lat !== endLat > lat &&
      lon < startLon + ((endLon - startLon) * (lat - startLat)) / (endLat - startLat),
  );
  return crossedEdges.length % 2 === 1;
}

export function createBorderIndex(bands: PackedBorders): BorderIndex {
  const slicesByBandIndex: Partial<Record<number, PolygonSlice[]>> = {};
  return {
    findPolygonCode({ lat, lon: pointLon }) {
      const lon = clamp(pointLon, -MAX_POLYGON_LON, MAX_POLYGON_LON);
      const bandIndex = getBandIndex(lat);
      const slices = (slicesByBandIndex[bandIndex] ??= JSON.parse(
        bands[bandIndex],
      ) as PolygonSlice[]);
      const slice = slices.find(
        ({ minLon, maxLon, edges }) =>
          lon >= minLon && lon <= maxLon && isInside({ lat, lon }, edges),
      );
      return slice?.countryCode ?? null;
    },
  };
}

import type { FeatureCollection } from 'geojson';

import type { DetailLevel } from './baseMapFormat';
import { createFeatureCollection, createLineFeature, createPolygonFeature } from './geoJson';
import { buildGridLines } from './gridLines';
import { getLandGeometry } from './landGeometry';
import { expandRect, type Rect } from './plane';
import type { RouteLine } from './routeLines';
import type { Viewport } from './viewport';

export interface LandOptions {
  bounds: Rect;
  /** In world coordinates, like `bounds`. */
  tolerance: number;
  /** The countries to tint. */
  countryCodes: readonly string[];
}

const MIN_GRID_CELL_SIZE = 40;

/**
 * The land in `bounds`, without detail below `tolerance`. A water feature covers `bounds`, so that
 * the result hides a coarser level that is drawn below it.
 */
export function buildLandFeatures(
  level: DetailLevel,
  { bounds, tolerance, countryCodes }: LandOptions,
): FeatureCollection {
  const { polygons, borders } = getLandGeometry(level, bounds, tolerance);
  const { left, top, right, bottom } = bounds;
  const waterRing = [
    { x: left, y: top },
    { x: right, y: top },
    { x: right, y: bottom },
    { x: left, y: bottom },
    { x: left, y: top },
  ];
  return createFeatureCollection([
    createPolygonFeature([waterRing], 'water'),
    ...polygons.map(({ rings, countryCode }) =>
      createPolygonFeature(rings, countryCodes.includes(countryCode) ? 'visitedLand' : 'land'),
    ),
    createLineFeature(borders, 'border'),
  ]);
}

export function buildGridFeatures({ bounds, zoom }: Viewport): FeatureCollection {
  const gridBounds = expandRect(bounds, 2 * (bounds.bottom - bounds.top));
  const lines = buildGridLines(gridBounds, zoom, MIN_GRID_CELL_SIZE);
  return createFeatureCollection([createLineFeature(lines, 'grid')]);
}

export function buildRouteFeatures(lines: readonly RouteLine[]): FeatureCollection {
  return createFeatureCollection(
    lines.map(({ points, isDashed }) => createLineFeature([points], isDashed ? 'dashed' : 'solid')),
  );
}

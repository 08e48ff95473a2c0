import type { FeatureCollection } from 'geojson';

import type { Coordinates } from '../geo/coordinates';
import type { DetailLevel } from './baseMapFormat';
import {
  createFeatureCollection,
  createLineFeature,
  createPointFeature,
  createPolygonFeature,
} from './geoJson';
import { buildGridLines } from './gridLines';
import { getLandGeometry } from './landGeometry';
import { projectCoordinates } from './mercator';
import { expandRect, type Rect } from './plane';
import type { RouteLine } from './routeLines';
import type { Viewport } from './viewport';

const MIN_GRID_CELL_SIZE = 40;

/** The water covers `bounds`, so that the features hide a coarser level below them. */
export function buildLandFeatures(
  level: DetailLevel,
  bounds: Rect,
  countryCodes: readonly string[],
): FeatureCollection {
  const { polygons, borders } = getLandGeometry(level, bounds, 0);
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
    ...borders.map(border => createLineFeature(border, 'border')),
  ]);
}

export function buildGridFeatures({ bounds, zoom }: Viewport): FeatureCollection {
  const gridBounds = expandRect(bounds, 2 * (bounds.bottom - bounds.top));
  const lines = buildGridLines(gridBounds, zoom, MIN_GRID_CELL_SIZE);
  return createFeatureCollection(lines.map(line => createLineFeature(line, 'grid')));
}

export function buildRouteFeatures(
  stops: readonly Coordinates[],
  lines: readonly RouteLine[],
): FeatureCollection {
  return createFeatureCollection([
    ...lines.map(({ points, isDashed }) =>
      createLineFeature(points, isDashed ? 'dashed' : 'solid'),
    ),
    ...stops.map(stop => createPointFeature(projectCoordinates(stop), 'stop')),
  ]);
}

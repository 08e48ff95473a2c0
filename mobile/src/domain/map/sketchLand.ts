import { partition } from 'es-toolkit';

import type { BaseMapData } from './baseMapFormat';
import { buildGridLines } from './gridLines';
import { getLandGeometry, type LandGeometry, selectDetailLevel } from './landGeometry';
import { getWorldLengthMeters, unprojectPoint } from './mercator';
import { getRectCenter } from './plane';
import { buildLinePath, buildPolygonPath } from './svgPaths';
import type { Viewport } from './viewport';

/** SVG path data, in drawing order over a background of water. Fills use the nonzero rule. */
export interface SketchLand {
  landPath: string;
  visitedLandPath: string;
  borderPath: string;
  /** Is empty unless no coastline or border is in the frame. */
  gridPath: string;
}

/** The coastline is accurate to about a kilometer, and misleads in a frame narrower than this. */
const MIN_COASTLINE_FRAME_METERS = 15_000;
const TOLERANCE_POINTS = 1;
const GRID_CELLS_PER_FRAME = 9;

/** Null for a frame that is too narrow for a coastline. */
export function findSketchGeometry(baseMap: BaseMapData, viewport: Viewport): LandGeometry | null {
  const { bounds, width, height, worldSize, zoom } = viewport;
  const { lat } = unprojectPoint(getRectCenter(bounds));
  const frameMeters = (Math.max(width, height) / worldSize) * getWorldLengthMeters(lat);
  return frameMeters < MIN_COASTLINE_FRAME_METERS
    ? null
    : getLandGeometry(selectDetailLevel(baseMap, zoom), bounds, TOLERANCE_POINTS / worldSize);
}

export function buildLandFills(
  geometry: LandGeometry | null,
  viewport: Viewport,
  countryCodes: readonly string[],
): Pick<SketchLand, 'landPath' | 'visitedLandPath'> {
  if (!geometry) {
    const { width, height } = viewport;
    return { landPath: '', visitedLandPath: `M0 0L${width} 0L${width} ${height}L0 ${height}Z` };
  }
  const [visitedPolygons, otherPolygons] = partition(geometry.polygons, polygon =>
    countryCodes.includes(polygon.countryCode),
  );
  return {
    landPath: buildPolygonPath(viewport, otherPolygons),
    visitedLandPath: buildPolygonPath(viewport, visitedPolygons),
  };
}

export function buildLandLines(
  geometry: LandGeometry | null,
  viewport: Viewport,
): Pick<SketchLand, 'borderPath' | 'gridPath'> {
  const { bounds, width, height, zoom } = viewport;
  const borderPath = buildLinePath(viewport, geometry?.borders ?? []);
  const cellSize = Math.max(width, height) / GRID_CELLS_PER_FRAME;
  const gridPath = borderPath
    ? ''
    : buildLinePath(viewport, buildGridLines(bounds, zoom, cellSize));
  return { borderPath, gridPath };
}

export function layOutSketchLand(
  baseMap: BaseMapData,
  viewport: Viewport,
  countryCodes: readonly string[],
): SketchLand {
  const geometry = findSketchGeometry(baseMap, viewport);
  return {
    ...buildLandFills(geometry, viewport, countryCodes),
    ...buildLandLines(geometry, viewport),
  };
}

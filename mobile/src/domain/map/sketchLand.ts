import type { BaseMapData } from './baseMapFormat';
import { buildGridLines } from './gridLines';
import { getLandGeometry, selectDetailLevel } from './landGeometry';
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

export function layOutSketchLand(
  baseMap: BaseMapData,
  viewport: Viewport,
  countryCodes: readonly string[],
): SketchLand {
  const { bounds, width, height, worldSize, zoom } = viewport;
  const frameSize = Math.max(width, height);
  const buildGridPath = (): string =>
    buildLinePath(viewport, buildGridLines(bounds, zoom, frameSize / GRID_CELLS_PER_FRAME));

  const { lat } = unprojectPoint(getRectCenter(bounds));
  if ((frameSize / worldSize) * getWorldLengthMeters(lat) < MIN_COASTLINE_FRAME_METERS) {
    const framePath = `M0 0L${width} 0L${width} ${height}L0 ${height}Z`;
    return { landPath: '', visitedLandPath: framePath, borderPath: '', gridPath: buildGridPath() };
  }

  const level = selectDetailLevel(baseMap, zoom);
  const { polygons, borders } = getLandGeometry(level, bounds, TOLERANCE_POINTS / worldSize);
  const visitedPolygons = polygons.filter(polygon => countryCodes.includes(polygon.countryCode));
  const otherPolygons = polygons.filter(polygon => !countryCodes.includes(polygon.countryCode));
  const borderPath = buildLinePath(viewport, borders);
  return {
    landPath: buildPolygonPath(viewport, otherPolygons),
    visitedLandPath: buildPolygonPath(viewport, visitedPolygons),
    borderPath,
    gridPath: borderPath ? '' : buildGridPath(),
  };
}

import type { Coordinates } from '../geo/coordinates';
import type { Camera } from './camera';
import { getWorldSize, projectCoordinates, wrapPoint } from './mercator';
import {
  containsPoint,
  expandRect,
  getFrame,
  getPointDistance,
  getRectCenter,
  getBoundingRect,
  getCenteredRect,
  type Point,
  type Rect,
  intersectsSegment,
  type Segment,
  type Size,
} from './plane';

/** What a camera shows in a frame of a given size. */
export interface Viewport extends Size {
  zoom: number;
  /** The width of the world, in points. */
  worldSize: number;
  /** The visible area, in world coordinates. */
  bounds: Rect;
}

const NEARBY_MARGIN = 160;

export function createViewport({ center, zoom }: Camera, { width, height }: Size): Viewport {
  const worldSize = getWorldSize(zoom);
  const bounds = getCenteredRect(projectCoordinates(center), {
    width: width / worldSize,
    height: height / worldSize,
  });
  return { width, height, zoom, worldSize, bounds };
}

function toScreenPoint({ bounds, worldSize }: Viewport, worldPoint: Point): Point {
  return {
    x: (worldPoint.x - bounds.left) * worldSize,
    y: (worldPoint.y - bounds.top) * worldSize,
  };
}

/** The position of `coordinates` in the copy of the world that is nearest to the viewport. */
export function projectToScreen(viewport: Viewport, coordinates: Coordinates): Point {
  const centerX = (viewport.bounds.left + viewport.bounds.right) / 2;
  return toScreenPoint(viewport, wrapPoint(projectCoordinates(coordinates), centerX));
}

/** Whether a short drag could reveal `coordinates`. Each marker is a view, so maps skip the rest. */
export function isNearViewport(viewport: Viewport, coordinates: Coordinates): boolean {
  const frame = expandRect(getFrame(viewport), NEARBY_MARGIN);
  return containsPoint(frame, projectToScreen(viewport, coordinates));
}

/** Whether `viewport` shows about the same area as `camera`. */
export function showsCamera(viewport: Viewport, { center, zoom }: Camera): boolean {
  const offset = getPointDistance(
    projectToScreen(viewport, center),
    getRectCenter(getFrame(viewport)),
  );
  return Math.abs(viewport.zoom - zoom) < 0.5 && offset < viewport.width / 3;
}

/** A copy of `line`, in world coordinates, for each copy of the world in which it is visible. */
export function repeatLine({ bounds }: Viewport, line: readonly Point[]): Point[][] {
  const { left, right } = getBoundingRect(line);
  const firstOffset = Math.ceil(bounds.left - right);
  const copyCount = Math.floor(bounds.right - left) - firstOffset + 1;
  return Array.from({ length: copyCount }, (_, index) =>
    line.map(({ x, y }) => ({ x: x + firstOffset + index, y })),
  );
}

/** The visible segments of `lines`, converted from world to screen coordinates. */
export function getScreenSegments(
  viewport: Viewport,
  lines: readonly { points: Point[] }[],
): Segment[] {
  const segments: Segment[] = [];
  for (const line of lines.flatMap(({ points }) => repeatLine(viewport, points))) {
    for (let index = 1; index < line.length; index++) {
      const start = line[index - 1];
      const end = line[index];
      if (intersectsSegment(viewport.bounds, [start, end])) {
        segments.push([toScreenPoint(viewport, start), toScreenPoint(viewport, end)]);
      }
    }
  }
  return segments;
}

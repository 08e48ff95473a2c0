import type { Coordinates } from '../geo/coordinates';
import { getWorldSize, getZoom, projectCoordinates, unprojectPoint, wrapPoint } from './mercator';
import {
  getBoundingRect,
  getFrame,
  getRectCenter,
  type Padding,
  type Point,
  type Rect,
  type Size,
} from './plane';

export interface Camera {
  center: Coordinates;
  zoom: number;
}

export interface FitOptions {
  size: Size;
  padding: Padding;
  /** Also the zoom for bounds without extent, such as those of one stop. */
  maxZoom: number;
  minZoom?: number;
}

/** In world coordinates, about 200 m. */
const MAX_PLACE_EXTENT = 5e-6;

const INHABITED_BOUNDS = getBoundingRect([
  projectCoordinates({ lat: 70, lon: -165 }),
  projectCoordinates({ lat: -55, lon: 180 }),
]);

/**
 * The narrowest rectangle that holds `worldPoints`, across the antimeridian where that is
 * narrower. Without points it is the inhabited world.
 */
export function getBounds(worldPoints: readonly Point[]): Rect {
  if (worldPoints.length === 0) {
    return INHABITED_BOUNDS;
  }
  const sortedXs = Float64Array.from(worldPoints, ({ x }) => x - Math.floor(x)).sort();
  let previousX = sortedXs[sortedXs.length - 1] - 1;
  let widestGap = { start: 0, end: 0 };
  for (const x of sortedXs) {
    if (x - previousX > widestGap.end - widestGap.start) {
      widestGap = { start: previousX, end: x };
    }
    previousX = x;
  }
  const right = Math.max(widestGap.end, widestGap.start + 1);
  return { ...getBoundingRect(worldPoints), left: widestGap.end, right };
}

/** Whether `bounds` is so small that its region says more than its content. */
export function isSinglePlace({ left, top, right, bottom }: Rect): boolean {
  return Math.max(right - left, bottom - top) < MAX_PLACE_EXTENT;
}

/** The camera that centers `bounds`, in world coordinates, inside the padding. */
export function fitBounds(bounds: Rect, options: FitOptions): Camera {
  const { size, padding, maxZoom, minZoom = -Infinity } = options;
  const frame = getFrame(size, padding);
  const fittingWorldSize = Math.min(
    Math.max(frame.right - frame.left, 1) / (bounds.right - bounds.left),
    Math.max(frame.bottom - frame.top, 1) / (bounds.bottom - bounds.top),
  );
  const zoom = Math.max(minZoom, Math.min(maxZoom, getZoom(fittingWorldSize)));
  const boundsCenter = getRectCenter(bounds);
  const frameCenter = getRectCenter(frame);
  const center = {
    x: boundsCenter.x + (size.width / 2 - frameCenter.x) / getWorldSize(zoom),
    y: boundsCenter.y + (size.height / 2 - frameCenter.y) / getWorldSize(zoom),
  };
  return { center: unprojectPoint(wrapPoint(center, 0.5)), zoom };
}

export function fitCamera(points: readonly Coordinates[], options: FitOptions): Camera {
  return fitBounds(getBounds(points.map(projectCoordinates)), options);
}

/** MapLibre stops zooming out at 0, or earlier if the world no longer fills the map's height. */
export function getMinMapZoom(size: Size): number {
  return Math.max(0, getZoom(size.height));
}

import { clamp } from 'es-toolkit';

import type { Coordinates } from '../geo/coordinates';
import { type Camera, fitBounds, getBounds, getMinMapZoom } from '../map/camera';
import { getWorldSize, projectCoordinates, unprojectPoint, wrapPoint } from '../map/mercator';
import {
  addPadding,
  getFrame,
  getRectCenter,
  getRectSize,
  type Padding,
  type Rect,
  translateRect,
} from '../map/plane';
import type { MapFrame } from '../map/routeCamera';
import type { Viewport } from '../map/viewport';

/** Keeps the outermost markers in view, and clear of the buttons in the bottom corners. */
const MARKER_PADDING: Padding = { left: 44, top: 44, right: 48, bottom: 76 };
const MAX_OVERVIEW_ZOOM = 3;
const MAX_TRIP_ZOOM = 11;
export const MAX_CLUSTER_ZOOM = 17;
/** Europe and Africa, for a map without trips. */
const DEFAULT_BOUNDS = getBounds(
  [
    { lat: 62, lon: -20 },
    { lat: -10, lon: 50 },
  ].map(projectCoordinates),
);

interface ZoomRange {
  minZoom?: number;
  maxZoom: number;
}

/** Like MapLibre, this keeps the poles out of view, so that labels match what the map shows. */
function fitMarkerBounds(bounds: Rect, { size, padding }: MapFrame, zoomRange: ZoomRange): Camera {
  const { center, zoom } = fitBounds(bounds, {
    size,
    padding: addPadding(padding, MARKER_PADDING),
    minZoom: getMinMapZoom(size),
    ...zoomRange,
  });
  const { x, y } = projectCoordinates(center);
  const halfHeight = size.height / getWorldSize(zoom) / 2;
  return { center: unprojectPoint({ x, y: clamp(y, halfHeight, 1 - halfHeight) }), zoom };
}

/** Takes `b` from the copy of the world in which it is nearest to `a`. */
function mergeBounds(a: Rect, b: Rect): Rect {
  const nearest = translateRect(b, {
    x: Math.round(getRectCenter(a).x - getRectCenter(b).x),
    y: 0,
  });
  return {
    left: Math.min(a.left, nearest.left),
    top: Math.min(a.top, nearest.top),
    right: Math.max(a.right, nearest.right),
    bottom: Math.max(a.bottom, nearest.bottom),
  };
}

/**
 * An upright phone shows less than half of the world's width. So this starts with the first of
 * `tripBounds`, and adds each later one that still fits.
 */
export function getOverviewCamera(tripBounds: readonly Rect[], frame: MapFrame): Camera {
  const markerFrame = getFrame(frame.size, addPadding(frame.padding, MARKER_PADDING));
  const maxWidth = getRectSize(markerFrame).width / getWorldSize(getMinMapZoom(frame.size));
  let bounds = tripBounds.at(0) ?? DEFAULT_BOUNDS;
  for (const nextBounds of tripBounds) {
    const mergedBounds = mergeBounds(bounds, nextBounds);
    if (getRectSize(mergedBounds).width <= maxWidth) {
      bounds = mergedBounds;
    }
  }
  return fitMarkerBounds(bounds, frame, { maxZoom: MAX_OVERVIEW_ZOOM });
}

export function getTripCamera(bounds: Rect, frame: MapFrame): Camera {
  return fitMarkerBounds(bounds, frame, { maxZoom: MAX_TRIP_ZOOM });
}

/** Fits `points`, at least one level closer than `zoom`. */
export function getClusterCamera(
  points: readonly Coordinates[],
  frame: MapFrame,
  zoom: number,
): Camera {
  const bounds = getBounds(points.map(projectCoordinates));
  return fitMarkerBounds(bounds, frame, { minZoom: zoom + 1, maxZoom: MAX_CLUSTER_ZOOM });
}

export function getViewportCenter(viewport: Viewport): Coordinates {
  return unprojectPoint(wrapPoint(getRectCenter(viewport.bounds), 0.5));
}

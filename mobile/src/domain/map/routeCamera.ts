import type { Coordinates } from '../geo/coordinates';
import { type Camera, fitBounds, fitCamera, getMinMapZoom, isSinglePlace } from './camera';
import { getSeparationZoom, type MarkerGroup } from './markerGroups';
import { getWorldLengthMeters, getZoom, unprojectPoint } from './mercator';
import { addPadding, getRectCenter, type Padding, type Rect, type Size } from './plane';
import { createViewport } from './viewport';

export interface MapFrame {
  size: Size;
  /** The edges of the map that other views cover. */
  padding: Padding;
}

/** Stop markers that are closer than this many points merge. */
export const MIN_MARKER_DISTANCE = 64;
/** A camera that splits markers leaves them this many points apart. */
const SPLIT_MARKER_DISTANCE = 84;

/** Keeps the photo, badge and label of the outermost stops in view. */
const MARKER_PADDING: Padding = { left: 46, top: 42, right: 54, bottom: 50 };
const MAX_ZOOM = 16;
/** Shows a stop that has no close neighbor with its coast and nearby towns. */
const REGION_METERS_PER_POINT = 200;
/** The map always reaches this far under the view that covers it, for that view's round corners. */
const MIN_COVERED_HEIGHT = 32;

function getRegionZoom({ lat }: Coordinates): number {
  return getZoom(getWorldLengthMeters(lat) / REGION_METERS_PER_POINT);
}

function padFrame({ size, padding }: MapFrame): MapFrame {
  return { size, padding: addPadding(padding, MARKER_PADDING) };
}

/**
 * MapLibre shows nothing beyond the poles, which would push a route between continents under the
 * bottom padding. This shortens the map until the route can be centered in its uncovered part.
 */
export function trimMapFrame(routeBounds: Rect, frame: MapFrame): MapFrame {
  const { size, padding } = frame;
  const camera = fitBounds(routeBounds, { ...padFrame(frame), maxZoom: MAX_ZOOM });
  const { bounds, worldSize } = createViewport(camera, size);
  const worldBottom = (1 - Math.max(0, bounds.top)) * worldSize;
  const excessHeight = Math.min(size.height - worldBottom, padding.bottom - MIN_COVERED_HEIGHT);
  const trimmedHeight = Math.max(0, Math.ceil(excessHeight));
  return {
    size: { ...size, height: size.height - trimmedHeight },
    padding: { ...padding, bottom: padding.bottom - trimmedHeight },
  };
}

export function getRouteCamera(routeBounds: Rect, frame: MapFrame): Camera {
  const center = unprojectPoint(getRectCenter(routeBounds));
  return fitBounds(routeBounds, {
    ...padFrame(frame),
    minZoom: getMinMapZoom(frame.size),
    maxZoom: isSinglePlace(routeBounds) ? getRegionZoom(center) : MAX_ZOOM,
  });
}

/** Centers `stop` at a zoom from `minZoom` up at which it has a marker of its own, if any has. */
export function getStopCamera(
  stop: Coordinates,
  stops: readonly Coordinates[],
  frame: MapFrame,
  minZoom: number,
): Camera {
  const zoom = stops
    .map(other => getSeparationZoom(stop, other, SPLIT_MARKER_DISTANCE))
    .filter(separationZoom => separationZoom <= MAX_ZOOM)
    .reduce((a, b) => Math.max(a, b), Math.max(minZoom, getRegionZoom(stop)));
  return fitCamera([stop], { ...padFrame(frame), maxZoom: zoom });
}

/** The camera that splits a merged marker, or null if its stops are too close to be split. */
export function getGroupCamera(group: MarkerGroup<Coordinates>, frame: MapFrame): Camera | null {
  const splitZoom = group.items
    .map(stop => getSeparationZoom(group.anchor, stop, SPLIT_MARKER_DISTANCE))
    .reduce((a, b) => Math.min(a, b));
  if (splitZoom > MAX_ZOOM) {
    return null;
  }
  return fitCamera(group.items, { ...padFrame(frame), minZoom: splitZoom, maxZoom: MAX_ZOOM });
}

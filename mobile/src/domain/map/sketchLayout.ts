import type { Coordinates } from '../geo/coordinates';
import { fitBounds, isSinglePlace } from './camera';
import { type Label, layOutLabel } from './labelLayout';
import { groupMarkers, type MarkerGroup } from './markerGroups';
import { getZoom } from './mercator';
import { expandRect, getCenteredRect, getFrame, type Point, type Size } from './plane';
import { buildMarkerRouteLines, getRouteBounds, type RouteLine } from './routeLines';
import { buildLinePath } from './svgPaths';
import {
  createViewport,
  getScreenSegments,
  projectToScreen,
  repeatLine,
  type Viewport,
} from './viewport';

export interface SketchPoint extends Coordinates {
  label?: string;
}

export interface SketchOptions extends Size {
  points: readonly SketchPoint[];
  /** The countries to tint. */
  countryCodes: readonly string[];
  showLabels?: boolean;
}

/** Lengths are in the unit of the sketch's width and height. Paths are SVG path data. */
export interface SketchRoute {
  /** Pass it to `projectToScreen` to position anything else, such as the current stop. */
  viewport: Viewport;
  solidRoutePath: string;
  dashedRoutePath: string;
  routeWidth: number;
  /** Points whose dots would overlap share one dot. */
  dots: Point[];
  dotRadius: number;
  labels: Label[];
}

/** A route's markers and the lines between them, in world coordinates. */
interface RouteGeometry {
  viewport: Viewport;
  dotRadius: number;
  groups: MarkerGroup<SketchPoint>[];
  lines: RouteLine[];
}

/** In world coordinates, about 900 km. */
const REGION_EXTENT = 0.022;
const MARGIN_RATIO = 0.18;

export function fitSketchViewport(points: readonly Coordinates[], size: Size): Viewport {
  const bounds = getRouteBounds(points);
  const margin = Math.min(size.width, size.height) * MARGIN_RATIO;
  const camera = fitBounds(isSinglePlace(bounds) ? expandRect(bounds, REGION_EXTENT / 2) : bounds, {
    size,
    padding: { left: margin, top: margin, right: margin, bottom: margin },
    // The frame never shows a place twice.
    minZoom: getZoom(size.width),
    maxZoom: Infinity,
  });
  return createViewport(camera, size);
}

function buildRoutePath(viewport: Viewport, lines: RouteLine[]): string {
  const visibleLines = lines.flatMap(line => repeatLine(viewport, line.points));
  return buildLinePath(viewport, visibleLines);
}

export function layOutRouteLabels({ viewport, dotRadius, groups, lines }: RouteGeometry): Label[] {
  const dotSize = { width: dotRadius * 3, height: dotRadius * 3 };
  const targets = groups.map(({ anchor }) =>
    getCenteredRect(projectToScreen(viewport, anchor), dotSize),
  );
  const obstacles = [...targets];
  const fontSize = Math.max(10, Math.round(dotRadius * 2.8));
  const segments = getScreenSegments(viewport, lines);
  const space = { frame: getFrame(viewport), obstacles, segments };
  const labelsByText = new Map<string, Label>();
  groups.forEach((group, index) => {
    const text = group.items.find(point => point.label)?.label;
    if (!text || labelsByText.has(text)) {
      return;
    }
    const request = { text, fontSize, target: targets[index], canCrossLines: true };
    const label = layOutLabel(request, space);
    if (label) {
      labelsByText.set(text, label);
      obstacles.push(label.rect);
    }
  });
  return [...labelsByText.values()];
}

export function getRouteGeometry(
  points: readonly SketchPoint[],
  viewport: Viewport,
): RouteGeometry {
  // Symbols grow slower than the frame, so that a thumbnail and a page both look balanced.
  const dotRadius = 1.5 + Math.sqrt(Math.min(viewport.width, viewport.height)) / 6.5;
  const groups = groupMarkers(points, { zoom: viewport.zoom, minDistance: dotRadius * 3.6 });
  return { viewport, dotRadius, groups, lines: buildMarkerRouteLines(points, groups) };
}

export function buildSketchRoute(geometry: RouteGeometry, labels: Label[]): SketchRoute {
  const { viewport, dotRadius, groups, lines } = geometry;
  const solidLines = lines.filter(line => !line.isDashed);
  const dashedLines = lines.filter(line => line.isDashed);
  return {
    viewport,
    solidRoutePath: buildRoutePath(viewport, solidLines),
    dashedRoutePath: buildRoutePath(viewport, dashedLines),
    routeWidth: dotRadius * 0.58,
    dots: groups.map(({ anchor }) => projectToScreen(viewport, anchor)),
    dotRadius,
    labels,
  };
}

/** The part of a sketch that needs no base map. */
export function layOutSketchRoute(options: Omit<SketchOptions, 'countryCodes'>): SketchRoute {
  const { points, width, height, showLabels } = options;
  if (!(width > 0 && height > 0)) {
    throw new RangeError(`width and height must be positive, got ${width} and ${height}`);
  }
  const geometry = getRouteGeometry(points, fitSketchViewport(points, { width, height }));
  return buildSketchRoute(geometry, showLabels ? layOutRouteLabels(geometry) : []);
}

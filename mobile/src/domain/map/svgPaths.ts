import { geoClipRectangle } from 'd3-geo';
import { noop } from 'es-toolkit';

import { clipRing } from './clipRing';
import type { LandPolygon } from './landGeometry';
import { containsPoint, type Point, type Rect } from './plane';
import type { Viewport } from './viewport';

function clipLines(lines: readonly Point[][], rect: Rect): Point[][] {
  const clippedLines: Point[][] = [];
  const clip = geoClipRectangle(rect.left, rect.top, rect.right, rect.bottom);
  const stream = clip({
    lineStart: () => clippedLines.push([]),
    point: (x, y) => clippedLines[clippedLines.length - 1].push({ x, y }),
    lineEnd: noop,
    polygonStart: noop,
    polygonEnd: noop,
  });
  for (const line of lines) {
    if (line.every(point => containsPoint(rect, point))) {
      clippedLines.push(line);
      continue;
    }
    stream.lineStart();
    line.forEach(({ x, y }) => stream.point(x, y));
    stream.lineEnd();
  }
  return clippedLines;
}

/** Hermes formats two integers faster than one fraction. `value` must not be negative. */
function formatCoordinate(value: number): string {
  const tenths = Math.round(value * 10);
  return `${Math.floor(tenths / 10)}.${tenths % 10}`;
}

function formatLine({ bounds, worldSize }: Viewport, worldPoints: readonly Point[]): string {
  const vertices = worldPoints.map(
    ({ x, y }) =>
      `${formatCoordinate((x - bounds.left) * worldSize)} ${formatCoordinate((y - bounds.top) * worldSize)}`,
  );
  return `M${vertices.join('L')}`;
}

/** SVG path data for the visible parts of `lines`, which are in world coordinates. */
export function buildLinePath(viewport: Viewport, lines: readonly Point[][]): string {
  return clipLines(lines, viewport.bounds)
    .map(line => formatLine(viewport, line))
    .join('');
}

export function buildPolygonPath(viewport: Viewport, polygons: readonly LandPolygon[]): string {
  return polygons
    .flatMap(({ rings }) => rings.map(ring => clipRing(ring, viewport.bounds)))
    .filter(ring => ring.length > 0)
    .map(ring => `${formatLine(viewport, ring)}Z`)
    .join('');
}

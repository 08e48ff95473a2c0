import { geoClipRectangle, type GeoStream } from 'd3-geo';

import type { LandPolygon } from './landGeometry';
import type { Point } from './plane';
import type { Viewport } from './viewport';

/** Paths are clipped outside the frame, so that no line cap shows at its edge. */
const CLIP_MARGIN = 4;

/** Returns the SVG path data of what `draw` streams, clipped and rounded to 0.1 points. */
function buildPath(viewport: Viewport, draw: (stream: GeoStream) => void): string {
  const commands: string[] = [];
  let command = 'M';
  let lineEnding = '';
  const pathStream: GeoStream = {
    point: (x, y) => {
      commands.push(`${command}${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`);
      command = 'L';
    },
    lineStart: () => (command = 'M'),
    lineEnd: () => commands.push(lineEnding),
    polygonStart: () => (lineEnding = 'Z'),
    polygonEnd: () => (lineEnding = ''),
  };
  const right = viewport.width + CLIP_MARGIN;
  const bottom = viewport.height + CLIP_MARGIN;
  draw(geoClipRectangle(-CLIP_MARGIN, -CLIP_MARGIN, right, bottom)(pathStream));
  return commands.join('');
}

function streamLine(stream: GeoStream, viewport: Viewport, worldPoints: readonly Point[]): void {
  const { bounds, worldSize } = viewport;
  stream.lineStart();
  for (const { x, y } of worldPoints) {
    stream.point((x - bounds.left) * worldSize, (y - bounds.top) * worldSize);
  }
  stream.lineEnd();
}

export function buildLinePath(viewport: Viewport, lines: readonly Point[][]): string {
  return buildPath(viewport, stream => lines.forEach(line => streamLine(stream, viewport, line)));
}

export function buildPolygonPath(viewport: Viewport, polygons: readonly LandPolygon[]): string {
  return buildPath(viewport, stream => {
    for (const { rings } of polygons) {
      stream.polygonStart();
      // A d3 stream takes a ring without its closing vertex.
      rings.forEach(ring => streamLine(stream, viewport, ring.slice(0, -1)));
      stream.polygonEnd();
    }
  });
}

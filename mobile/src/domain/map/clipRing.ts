import { containsPoint, type Point, type Rect } from './plane';

/** Keeps the part of a closed ring in which `direction * (point[axis] - limit)` is not negative. */
function clipToHalfPlane(
  ring: Point[],
  axis: keyof Point,
  limit: number,
  direction: number,
): Point[] {
  const clippedRing: Point[] = [];
  let start = ring[ring.length - 1];
  for (const end of ring) {
    const isStartInside = direction * (start[axis] - limit) >= 0;
    const isEndInside = direction * (end[axis] - limit) >= 0;
    if (isStartInside !== isEndInside) {
      const ratio = (limit - start[axis]) / (end[axis] - start[axis]);
      clippedRing.push({
        x: start.x + (end.x - start.x) * ratio,
        y: start.y + (end.y - start.y) * ratio,
      });
    }
    if (isEndInside) {
      clippedRing.push(end);
    }
    start = end;
  }
  return clippedRing;
}

/**
 * Sutherland–Hodgman clipping. d3-geo's clipper depends on winding order, and fills the whole frame
 * when simplification has turned a small island inside out.
 */
export function clipRing(ring: Point[], rect: Rect): Point[] {
  if (ring.every(point => containsPoint(rect, point))) {
    return ring;
  }
  let clippedRing = clipToHalfPlane(ring, 'x', rect.left, 1);
  clippedRing = clipToHalfPlane(clippedRing, 'x', rect.right, -1);
  clippedRing = clipToHalfPlane(clippedRing, 'y', rect.top, 1);
  return clipToHalfPlane(clippedRing, 'y', rect.bottom, -1);
}

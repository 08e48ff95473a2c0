import { getWorldSize } from './mercator';
import type { Point, Rect } from './plane';

/**
 * A square grid over `bounds`, in world coordinates. It gives a sense of scale and movement where
 * the base map has nothing to draw. A cell is one to two times `minCellSize` points wide.
 */
export function buildGridLines(bounds: Rect, zoom: number, minCellSize: number): Point[][] {
  const { left, top, right, bottom } = bounds;
  const step = minCellSize / getWorldSize(Math.floor(zoom));
  const lines: Point[][] = [];
  for (let x = Math.ceil(left / step) * step; x < right; x += step) {
    lines.push([
      { x, y: top },
      { x, y: bottom },
    ]);
  }
  for (let y = Math.ceil(top / step) * step; y < bottom; y += step) {
    lines.push([
      { x: left, y },
      { x: right, y },
    ]);
  }
  return lines;
}

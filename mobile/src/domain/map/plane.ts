/** x grows to the right and y grows downward. */
export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Rect {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export type Segment = [start: Point, end: Point];

/** The distance from each edge of a frame. */
export type Padding = Rect;

const NO_PADDING: Padding = { left: 0, top: 0, right: 0, bottom: 0 };

export function addPadding(a: Padding, b: Padding): Padding {
  return {
    left: a.left + b.left,
    top: a.top + b.top,
    right: a.right + b.right,
    bottom: a.bottom + b.bottom,
  };
}

export function getFrame({ width, height }: Size, padding: Padding = NO_PADDING): Rect {
  return { ...padding, right: width - padding.right, bottom: height - padding.bottom };
}

export function getCenteredRect({ x, y }: Point, { width, height }: Size): Rect {
  return { left: x - width / 2, top: y - height / 2, right: x + width / 2, bottom: y + height / 2 };
}

export function getRectCenter({ left, top, right, bottom }: Rect): Point {
  return { x: (left + right) / 2, y: (top + bottom) / 2 };
}

export function getRectSize({ left, top, right, bottom }: Rect): Size {
  return { width: right - left, height: bottom - top };
}

export function translateRect({ left, top, right, bottom }: Rect, { x, y }: Point): Rect {
  return { left: left + x, top: top + y, right: right + x, bottom: bottom + y };
}

export function expandRect({ left, top, right, bottom }: Rect, margin: number): Rect {
  return { left: left - margin, top: top - margin, right: right + margin, bottom: bottom + margin };
}

export function getBoundingRect(points: readonly Point[]): Rect {
  const rect = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (const { x, y } of points) {
    rect.left = Math.min(rect.left, x);
    rect.top = Math.min(rect.top, y);
    rect.right = Math.max(rect.right, x);
    rect.bottom = Math.max(rect.bottom, y);
  }
  return rect;
}

export function intersectsRect(a: Rect, b: Rect): boolean {
  return a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;
}

export function intersectsSegment(rect: Rect, [start, end]: Segment): boolean {
  const isBeside = Math.max(start.x, end.x) < rect.left || Math.min(start.x, end.x) > rect.right;
  if (isBeside || Math.max(start.y, end.y) < rect.top || Math.min(start.y, end.y) > rect.bottom) {
    return false;
  }
  // The only other axis that can separate the two is the segment's normal.
  const normal = { x: start.y - end.y, y: end.x - start.x };
  const center = getRectCenter(rect);
  const { width, height } = getRectSize(rect);
  const centerDistance = (center.x - start.x) * normal.x + (center.y - start.y) * normal.y;
  return 2 * Math.abs(centerDistance) <= width * Math.abs(normal.x) + height * Math.abs(normal.y);
}

export function containsRect(outer: Rect, { left, top, right, bottom }: Rect): boolean {
  return left >= outer.left && top >= outer.top && right <= outer.right && bottom <= outer.bottom;
}

export function containsPoint(rect: Rect, { x, y }: Point): boolean {
  return x >= rect.left && x <= rect.right && y >= rect.top && y <= rect.bottom;
}

export function getPointDistance(a: Point, b: Point): number {
  return Math.hypot(a.x - b.x, a.y - b.y);
}

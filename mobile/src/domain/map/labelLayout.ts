import {
  containsRect,
  getCenteredRect,
  getRectCenter,
  intersectsRect,
  type Point,
  type Rect,
  type Size,
} from './plane';

export type LabelSide = 'right' | 'bottom' | 'left' | 'top';

export interface LabelRequest {
  text: string;
  fontSize: number;
  /** The symbol that the label names. */
  target: Rect;
  /** The far ends of the lines that leave `target`. The label avoids their directions. */
  lineEnds?: readonly Point[];
}

/** `x`, `y` and `textAnchor` are the attributes of an SVG text: `y` is the baseline. */
export interface Label extends Point {
  text: string;
  fontSize: number;
  textAnchor: 'start' | 'middle' | 'end';
  rect: Rect;
}

const SIDES: LabelSide[] = ['right', 'bottom', 'left', 'top'];
const DIRECTIONS: Record<LabelSide, Point> = {
  right: { x: 1, y: 0 },
  bottom: { x: 0, y: 1 },
  left: { x: -1, y: 0 },
  top: { x: 0, y: -1 },
};
const TEXT_ANCHORS = { right: 'start', bottom: 'middle', left: 'end', top: 'middle' } as const;

/** A line crosses a side's label above this cosine. A label above or below spans a wider angle. */
const CROSSING_COSINES = { right: 0.9, bottom: 0.5, left: 0.9, top: 0.5 };
const MAX_TEXT_LENGTH = 26;
const TEXT_INSET = 3;
const TARGET_GAP = 1;

/** An upper estimate for the app's semibold font, so that layout needs no font metrics. */
export function estimateTextWidth(text: string, fontSize: number): number {
  const narrowCount = text.match(/[ijlI .,'’]/g)?.length ?? 0;
  const wideCount = text.match(/[mwA-Z…]/g)?.length ?? 0;
  const fullWidthCount = text.match(/[MW\u2e80-\uffef]/g)?.length ?? 0;
  return (
    fontSize * (text.length * 0.59 - narrowCount * 0.3 + wideCount * 0.25 + fullWidthCount * 0.4)
  );
}

function truncateText(text: string): string {
  const characters = Array.from(text);
  if (characters.length <= MAX_TEXT_LENGTH) {
    return text;
  }
  const prefix = characters.slice(0, MAX_TEXT_LENGTH - 1).join('');
  return `${prefix.trimEnd()}…`;
}

function sortSides({ target, lineEnds = [] }: LabelRequest): LabelSide[] {
  const center = getRectCenter(target);
  const isCrossed = (side: LabelSide): boolean =>
    lineEnds.some(end => {
      const deltaX = end.x - center.x;
      const deltaY = end.y - center.y;
      const dotProduct = deltaX * DIRECTIONS[side].x + deltaY * DIRECTIONS[side].y;
      return dotProduct > CROSSING_COSINES[side] * Math.hypot(deltaX, deltaY);
    });
  return [...SIDES.filter(side => !isCrossed(side)), ...SIDES.filter(isCrossed)];
}

function getLabelRect(target: Rect, size: Size, side: LabelSide): Rect {
  const { x, y } = getRectCenter(target);
  const offsetX = (target.right - target.left + size.width) / 2 + TARGET_GAP;
  const offsetY = (target.bottom - target.top + size.height) / 2 + TARGET_GAP;
  const center = { x: x + DIRECTIONS[side].x * offsetX, y: y + DIRECTIONS[side].y * offsetY };
  return getCenteredRect(center, size);
}

/** Puts a label on the best side of its target that is inside `frame` and free of `obstacles`. */
export function layOutLabel(
  request: LabelRequest,
  frame: Rect,
  obstacles: readonly Rect[],
): Label | null {
  const { fontSize, target } = request;
  const text = truncateText(request.text);
  const textWidth = Math.ceil(estimateTextWidth(text, fontSize));
  const size = { width: textWidth + 2 * TEXT_INSET, height: Math.ceil(fontSize * 1.5) };
  for (const side of sortSides(request)) {
    const rect = getLabelRect(target, size, side);
    if (containsRect(frame, rect) && !obstacles.some(other => intersectsRect(other, rect))) {
      const center = getRectCenter(rect);
      const x = center.x - (DIRECTIONS[side].x * textWidth) / 2;
      const y = center.y + fontSize * 0.33;
      return { text, fontSize, x, y, textAnchor: TEXT_ANCHORS[side], rect };
    }
  }
  return null;
}

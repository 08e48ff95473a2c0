import { clamp } from 'es-toolkit';

import {
  containsRect,
  getCenteredRect,
  getRectCenter,
  intersectsRect,
  intersectsSegment,
  type Point,
  type Rect,
  type Segment,
  type Size,
} from './plane';

type LabelSide = 'right' | 'bottom' | 'left' | 'top';

export interface LabelRequest {
  text: string;
  fontSize: number;
  /** The symbol that the label names. */
  target: Rect;
  /** Whether the label may lie on a line when no side is free of lines. */
  canCrossLines: boolean;
}

export interface LabelSpace {
  frame: Rect;
  obstacles: readonly Rect[];
  segments: readonly Segment[];
}

/** `x`, `y` and `textAnchor` are the attributes of an SVG text: `y` is the baseline. */
export interface Label extends Point {
  text: string;
  fontSize: number;
  textAnchor: 'start' | 'middle' | 'end';
  rect: Rect;
}

interface LabelPosition {
  side: LabelSide;
  /** Moves a label above or below its target to the right, in label widths. */
  shift?: number;
}

/** In order of preference. */
const POSITIONS: LabelPosition[] = [
  { side: 'right' },
  { side: 'bottom' },
  { side: 'left' },
  { side: 'top' },
  { side: 'bottom', shift: 0.35 },
  { side: 'bottom', shift: -0.35 },
];
const DIRECTIONS: Record<LabelSide, Point> = {
  right: { x: 1, y: 0 },
  bottom: { x: 0, y: 1 },
  left: { x: -1, y: 0 },
  top: { x: 0, y: -1 },
};
const TEXT_ANCHORS = { right: 'start', bottom: 'middle', left: 'end', top: 'middle' } as const;

/** From the middle of a line of text to its baseline, in font sizes. */
const BASELINE_OFFSET = 0.33;
const MAX_TEXT_LENGTH = 26;
const TEXT_INSET = 3;
const TARGET_GAP = 1;

/** An upper estimate for the app's semibold font, so that layout needs no font metrics. */
function estimateTextWidth(text: string, fontSize: number): number {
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

function getLabelRect(target: Rect, size: Size, position: LabelPosition, frame: Rect): Rect {
  const { side, shift = 0 } = position;
  const { x, y } = getRectCenter(target);
  const offsetX = (target.right - target.left + size.width) / 2 + TARGET_GAP;
  const offsetY = (target.bottom - target.top + size.height) / 2 + TARGET_GAP;
  const center = { x: x + DIRECTIONS[side].x * offsetX, y: y + DIRECTIONS[side].y * offsetY };
  if (DIRECTIONS[side].x === 0 && containsRect(frame, target)) {
    // Near the frame's edge, a label above or below its target shifts inward.
    const inset = size.width / 2 + TARGET_GAP;
    center.x = clamp(x + shift * size.width, frame.left + inset, frame.right - inset);
  }
  return getCenteredRect(center, size);
}

/** Puts a label on the first side of its target that has room, or returns null if none has. */
export function layOutLabel(request: LabelRequest, space: LabelSpace): Label | null {
  const { fontSize, target, canCrossLines } = request;
  const text = truncateText(request.text);
  const textWidth = Math.ceil(estimateTextWidth(text, fontSize));
  const size = { width: textWidth + 2 * TEXT_INSET, height: Math.floor(fontSize * 1.5) };
  const candidates = POSITIONS.map(position => ({
    side: position.side,
    rect: getLabelRect(target, size, position, space.frame),
  }))
    .filter(({ rect }) => containsRect(space.frame, rect))
    .filter(({ rect }) => !space.obstacles.some(obstacle => intersectsRect(obstacle, rect)));
  const candidate =
    candidates.find(({ rect }) => !space.segments.some(line => intersectsSegment(rect, line))) ??
    (canCrossLines ? candidates[0] : undefined);
  if (!candidate) {
    return null;
  }
  const { side, rect } = candidate;
  const center = getRectCenter(rect);
  const x = center.x - (DIRECTIONS[side].x * textWidth) / 2;
  const y = center.y + fontSize * BASELINE_OFFSET;
  return { text, fontSize, x, y, textAnchor: TEXT_ANCHORS[side], rect };
}

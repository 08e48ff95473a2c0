import type { Point, Size } from '../map/plane';
import type { Frame, TextAppearance, TextElement } from './printPage';
import { isRightToLeft, measureTextWidth } from './textMetrics';
import { measureWords, wrapWords } from './wrapText';

const DEFAULT_LEADING = 1.22;
const SHRINK_FACTOR = 0.95;
/** Text loses its line breaks rather than become smaller than this. */
const MIN_LEGIBLE_FONT_SIZE = 8;
const ALIGNMENT_SHARES = { left: 0, center: 0.5, right: 1 };
const ENDS_IN_LETTER_OR_DIGIT = /[a-z0-9\u00c0-\u024f]$/i;

/** `fontSize` is the largest that the text may have. */
export interface TextStyle extends TextAppearance {
  /** Line height, in em. */
  leading?: number;
}

export interface TextBlock extends Size {
  lines: string[];
  appearance: TextAppearance;
}

function splitParagraphs(text: string): string[] {
  const paragraphs = text.normalize('NFC').trim().split('\n');
  return paragraphs.map(paragraph => paragraph.replace(/[\s\p{Control}]+/gu, ' '));
}

/** Wraps `text` at the largest font size at which all of it fits in `box`. Nothing is cut off. */
export function fitText(text: string, style: TextStyle, box: Size): TextBlock {
  const { leading = DEFAULT_LEADING, ...appearance } = style;
  const align = style.align ?? (isRightToLeft(text) ? 'right' : 'left');
  const paragraphs = splitParagraphs(text);
  const wordsByParagraph = paragraphs.map(paragraph => measureWords(paragraph, style));
  const fullStopWidthEm = style.fullStopColor ? measureTextWidth('.', style) : 0;

  for (let { fontSize } = style; ; fontSize *= SHRINK_FACTOR) {
    if (fontSize < MIN_LEGIBLE_FONT_SIZE && paragraphs.length > 1) {
      return fitText(paragraphs.join(' '), style, box);
    }
    const maxWidthEm = box.width / fontSize - fullStopWidthEm;
    const lines = wordsByParagraph.flatMap(words => wrapWords(words, maxWidthEm));
    const height = lines.length * fontSize * leading;
    if (height <= box.height) {
      return { lines, appearance: { ...appearance, fontSize, align }, width: box.width, height };
    }
  }
}

/** `position` is the top left corner of the block. */
export function positionText(block: TextBlock, position: Point): TextElement[] {
  const { lines, appearance, width } = block;
  const height = block.height / lines.length;
  const elements = lines.map((text, index): TextElement => {
    const hasFullStop = index === lines.length - 1 && ENDS_IN_LETTER_OR_DIGIT.test(text);
    return {
      ...appearance,
      kind: 'text',
      text,
      frame: { x: position.x, y: position.y + index * height, width, height },
      fullStopColor: hasFullStop ? appearance.fullStopColor : undefined,
    };
  });
  return elements.filter(element => element.text !== '');
}

/** Where a renderer draws a line that it measured at `size`. */
export function alignInFrame({ frame, align = 'left' }: TextElement, size: Size): Frame {
  return {
    ...size,
    x: frame.x + (frame.width - size.width) * ALIGNMENT_SHARES[align],
    y: frame.y + (frame.height - size.height) / 2,
  };
}

/** One line at its full font size, which ends in an ellipsis when it is wider than `width`. */
export function layOutLine(
  text: string,
  appearance: TextAppearance,
  { x, y, width }: Point & { width: number },
): TextElement {
  const { fontSize } = appearance;
  const maxWidthEm = width / fontSize - measureTextWidth('…', appearance);
  const lines = wrapWords(measureWords(splitParagraphs(text).join(' '), appearance), maxWidthEm);
  return {
    ...appearance,
    kind: 'text',
    text: lines.length > 1 ? `${lines[0]}…` : lines[0],
    frame: { x, y, width, height: fontSize * DEFAULT_LEADING },
  };
}

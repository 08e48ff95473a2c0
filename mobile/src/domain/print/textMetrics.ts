import { sumBy } from 'es-toolkit';

import fontMetrics from '../../generated/fontMetrics.json';
import type { FontFamily } from '../../theme/fonts';
import type { TextAppearance } from './printPage';

const CHARACTER_WIDTHS: Record<FontFamily, Record<string, number | undefined>> = fontMetrics;

/** A flag, or a character with its marks, modifiers and joined emoji. Hermes has no Segmenter. */
const GRAPHEME_PATTERN =
  /\p{Regional_Indicator}{2}|.(?:[\p{Mark}\p{Emoji_Modifier}\u{e0020}-\u{e007f}]|\u200d.)*/gu;
const EMOJI_PATTERN = /\p{Extended_Pictographic}|\p{Regional_Indicator}/u;
const FULL_WIDTH_PATTERN = /[\u2e80-\uffef]/;
/** Matches when Hebrew, Arabic or a related script comes before any Latin letter. */
const RIGHT_TO_LEFT_PATTERN = /^[^a-z]*[\u0590-\u08ff]/i;

/** In em, for characters that a system font draws. */
const ESTIMATED_WIDTHS = { emoji: 1.3, fullWidth: 1, rightToLeft: 0.56, other: 0.68 };

export type TextFont = Pick<TextAppearance, 'fontFamily' | 'tracking'>;

export function isRightToLeft(text: string): boolean {
  return RIGHT_TO_LEFT_PATTERN.test(text);
}

export function splitGraphemes(text: string): string[] {
  return text.match(GRAPHEME_PATTERN) ?? [];
}

export function hasAllGlyphs(text: string, fontFamily: FontFamily): boolean {
  return Array.from(text).every(character => character in CHARACTER_WIDTHS[fontFamily]);
}

function estimateWidth(grapheme: string): number {
  if (EMOJI_PATTERN.test(grapheme)) {
    return ESTIMATED_WIDTHS.emoji;
  }
  if (FULL_WIDTH_PATTERN.test(grapheme)) {
    return ESTIMATED_WIDTHS.fullWidth;
  }
  return isRightToLeft(grapheme) ? ESTIMATED_WIDTHS.rightToLeft : ESTIMATED_WIDTHS.other;
}

/** In em, without kerning. */
export function measureTextWidth(text: string, { fontFamily, tracking = 0 }: TextFont): number {
  const widths = CHARACTER_WIDTHS[fontFamily];
  return sumBy(splitGraphemes(text), grapheme => {
    const width = widths[grapheme];
    return width === undefined ? estimateWidth(grapheme) : width + tracking;
  });
}

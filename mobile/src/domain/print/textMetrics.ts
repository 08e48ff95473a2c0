import { sumBy } from 'es-toolkit';

import fontMetrics from '../../generated/fontMetrics.json';
import type { FontFamily } from '../../theme/fonts';

const CHARACTER_WIDTHS: Record<FontFamily, Record<string, number | undefined>> = fontMetrics;

/** A flag, or a character with its marks, modifiers and joined emoji. Hermes has no Segmenter. */
const GRAPHEME_PATTERN =
  /\p{Regional_Indicator}{2}|.(?:[\p{Mark}\p{Emoji_Modifier}\u{e0020}-\u{e007f}]|\u200d.)*/gu;
const EMOJI_PATTERN = /\p{Extended_Pictographic}|\p{Regional_Indicator}/u;
const FULL_WIDTH_PATTERN = /[\u2e80-\uffef]/;

/** In em, for characters that a system font draws. */
const ESTIMATED_WIDTHS = { emoji: 1.3, fullWidth: 1, other: 0.68 };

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
  return FULL_WIDTH_PATTERN.test(grapheme) ? ESTIMATED_WIDTHS.fullWidth : ESTIMATED_WIDTHS.other;
}

/** In em, without kerning. */
export function measureTextWidth(text: string, fontFamily: FontFamily): number {
  const widths = CHARACTER_WIDTHS[fontFamily];
  return sumBy(splitGraphemes(text), grapheme => widths[grapheme] ?? estimateWidth(grapheme));
}

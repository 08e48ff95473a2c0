import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { create as createFont } from 'fontkit';

import { type FontFamily, fonts } from '../src/theme/fonts';

const FONT_DIRECTORY = path.join(__dirname, '../assets/fonts');
const OUTPUT_PATH = path.join(__dirname, '../src/generated/fontMetrics.json');

/** The advance width, in em, of every character that the font has a glyph for. */
function readCharacterWidths(family: FontFamily): Record<string, number> {
  const font = createFont(readFileSync(path.join(FONT_DIRECTORY, `${family}.ttf`)));
  if (!('characterSet' in font)) {
    throw new Error(`${family}.ttf must hold one font, got a collection`);
  }
  return Object.fromEntries(
    font.characterSet
      .filter(codePoint => font.hasGlyphForCodePoint(codePoint))
      .map(codePoint => [
        String.fromCodePoint(codePoint),
        font.glyphForCodePoint(codePoint).advanceWidth / font.unitsPerEm,
      ]),
  );
}

const entries = Object.values(fonts).map(family => [family, readCharacterWidths(family)]);

mkdirSync(path.dirname(OUTPUT_PATH), { recursive: true });
writeFileSync(OUTPUT_PATH, JSON.stringify(Object.fromEntries(entries)));

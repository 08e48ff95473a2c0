import { invariant } from 'es-toolkit';
import { create as parseFont, type Font, registerFormat } from 'fontkit/core';
import { TTFFont } from 'fontkit/formats/TTFFont';

import type { Checkpoint } from '../../../domain/mapInBatches';
import type { Graphics } from '../../../platform/graphics';
import { type FontFamily, fonts } from '../../../theme/fonts';

// fontkit's main entry would also load every other format, and shapers for other scripts.
registerFormat(TTFFont);

/** The mono font's contextual alternates are coding ligatures, which take Hermes 10 ms a word. */
export function getFontFeatures(family: FontFamily): Record<string, boolean> | undefined {
  return family === fonts.mono ? { calt: false } : undefined;
}

export async function loadFont(
  graphics: Graphics,
  family: FontFamily,
  checkpoint: Checkpoint,
): Promise<Font> {
  const font = parseFont(await graphics.readFont(family));
  invariant('layout' in font, `family must name one font, got the collection ${family}`);
  await checkpoint();
  // The first layout parses the font's tables, which is a step of its own.
  font.layout('a', getFontFeatures(family));
  await checkpoint();
  return font;
}

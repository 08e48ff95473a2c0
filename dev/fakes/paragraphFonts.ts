import type { SkTypeface } from '@shopify/react-native-skia';
import { memoize, partition } from 'es-toolkit';

import type { ParagraphFonts, SkiaApi } from '../../mobile/src/platform/graphics';
import { type FontFamily, fonts } from '../../mobile/src/theme/fonts';

export const EMOJI_PATTERN = /\p{Extended_Pictographic}|\p{Regional_Indicator}/u;
const INVISIBLE_PATTERN = /[\p{Control}\p{Default_Ignorable_Code_Point}]/gu;

export interface FontSource {
  readFont: (family: FontFamily) => Promise<Uint8Array>;
  /** Resolves with the installed family that best covers `character`. */
  findSystemFamily: (character: string) => Promise<string>;
  readSystemFont: (family: string) => Promise<Uint8Array>;
}

/** CanvasKit has no system fonts to fall back to, so this registers those that a text needs. */
export async function createParagraphFontLoader(
  skia: SkiaApi,
  source: FontSource,
): Promise<(text: string) => Promise<ParagraphFonts>> {
  const provider = skia.TypefaceFontProvider.Make();

  function registerFont(family: string, bytes: Uint8Array): SkTypeface {
    const typeface = skia.Typeface.MakeFreeTypeFaceFromData(skia.Data.fromBytes(bytes));
    if (typeface === null) throw new Error(`Skia cannot read the font family ${family}`);
    provider.registerFont(typeface, family);
    return typeface;
  }

  const bundledTypefaces = await Promise.all(
    Object.values(fonts).map(async family => registerFont(family, await source.readFont(family))),
  );
  const findSystemFamily = memoize(source.findSystemFamily);
  const loadSystemTypeface = memoize(async (family: string) =>
    registerFont(family, await source.readSystemFont(family)),
  );

  return async text => {
    const fallbackTypefaces = new Map<string, SkTypeface>();
    for (const character of listCharacters(text)) {
      const hasGlyph = (typeface: SkTypeface): boolean => typeface.getGlyphIDs(character, 1)[0] > 0;
      if (bundledTypefaces.every(hasGlyph) || [...fallbackTypefaces.values()].some(hasGlyph)) {
        continue;
      }
      const family = await findSystemFamily(character);
      fallbackTypefaces.set(family, await loadSystemTypeface(family));
    }
    return { provider, fallbackFamilies: [...fallbackTypefaces.keys()] };
  };
}

/**
 * The order decides between fonts that share glyphs. Emoji come first, because text fonts have
 * monochrome ones, and code point order puts the wide CJK fonts after those of the alphabets.
 */
function listCharacters(text: string): string[] {
  const characters = [...new Set(text.replace(INVISIBLE_PATTERN, ''))].sort();
  return partition(characters, character => EMOJI_PATTERN.test(character)).flat();
}

import type { SkImage, Skia, SkTypefaceFontProvider } from '@shopify/react-native-skia';

import type { FontFamily } from '../theme/fonts';

export type SkiaApi = typeof Skia;

export interface ImageSource {
  uri: string;
  width: number;
  height: number;
}

export interface ParagraphFonts {
  /** Holds every bundled font under its `FontFamily` name. */
  provider: SkTypefaceFontProvider;
  /** Families for other scripts and emoji. Empty where Skia falls back to system fonts itself. */
  fallbackFamilies: string[];
}

export interface Graphics {
  loadSkia(): Promise<SkiaApi>;
  /**
   * Decodes a library photo, upright. The long side is about `maxSidePixels`, or the photo's own
   * when that is shorter. The caller disposes of the image.
   */
  decodeImage(source: ImageSource, maxSidePixels: number): Promise<SkImage>;
  readFont(family: FontFamily): Promise<Uint8Array>;
  /** Fonts that cover every character of `text`. */
  loadParagraphFonts(text: string): Promise<ParagraphFonts>;
}

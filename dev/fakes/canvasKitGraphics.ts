import type { CanvasKit } from 'canvaskit-wasm';
import { once } from 'es-toolkit';

import type { Graphics, ImageSource, SkiaApi } from '../../mobile/src/platform/graphics';
import { createParagraphFontLoader, type FontSource } from './paragraphFonts';

/** What differs between Node and the browser. */
export interface GraphicsHost extends FontSource {
  loadCanvasKit: () => Promise<CanvasKit>;
  /** Resolves with an upright JPEG whose long side is at most `maxSidePixels`. */
  readJpeg: (source: ImageSource, maxSidePixels: number) => Promise<Uint8Array>;
}

/** React Native Skia's API over CanvasKit, its WebAssembly build, which loads on first use. */
export function createCanvasKitGraphics(host: GraphicsHost): Graphics {
  const loadSkia = once(async (): Promise<SkiaApi> => {
    const { JsiSkApi } = await import('@shopify/react-native-skia/lib/commonjs/skia/web');
    return JsiSkApi(await host.loadCanvasKit()) as unknown as SkiaApi;
  });
  const getFontLoader = once(async () => createParagraphFontLoader(await loadSkia(), host));

  return {
    loadSkia,
    readFont: host.readFont,
    async decodeImage(source, maxSidePixels) {
      const [skia, bytes] = await Promise.all([
        loadSkia(),
        host.readJpeg(source, Math.ceil(maxSidePixels)),
      ]);
      const image = skia.Image.MakeImageFromEncoded(skia.Data.fromBytes(bytes));
      if (image === null) throw new Error(`Skia cannot decode uri ${source.uri}`);
      return image;
    },
    async loadParagraphFonts(text) {
      const loadFonts = await getFontLoader();
      return loadFonts(text);
    },
  };
}

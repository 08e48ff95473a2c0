import { MainBundlePath, readFile, readFileAssets } from '@dr.pogodin/react-native-fs';
import { Skia, type SkImage, type SkTypefaceFontProvider } from '@shopify/react-native-skia';
import { Platform } from 'react-native';
import { toByteArray } from 'react-native-quick-base64';

import { type FontFamily, fonts } from '../../theme/fonts';
import type { Graphics, ImageSource } from '../graphics';
import { exportJpeg } from './exportJpeg';
import { nativeFileSystem } from './nativeFileSystem';

/** Skia reads neither HEIC nor library URIs, so the system converts the photo first. */
async function decodeImage(source: ImageSource, maxSidePixels: number): Promise<SkImage> {
  const jpegPath = await exportJpeg(source, maxSidePixels);
  try {
    // Skia.Data.fromURI never settles for a missing file on Android.
    const data = Skia.Data.fromBase64(await readFile(jpegPath, 'base64'));
    const image = Skia.Image.MakeImageFromEncoded(data);
    data.dispose();
    if (!image) {
      throw new Error(`Could not decode the image at ${source.uri}`);
    }
    return image;
  } finally {
    await nativeFileSystem.removePath(jpegPath);
  }
}

async function readFont(family: FontFamily): Promise<Uint8Array> {
  const assetPath = `fonts/${family}.ttf`;
  const base64 =
    Platform.OS === 'ios'
      ? await readFile(`${MainBundlePath}/${assetPath}`, 'base64')
      : await readFileAssets(assetPath, 'base64');
  return toByteArray(base64);
}

async function createFontProvider(): Promise<SkTypefaceFontProvider> {
  const provider = Skia.TypefaceFontProvider.Make();
  for (const family of Object.values(fonts)) {
    const data = Skia.Data.fromBytes(await readFont(family));
    const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(data);
    if (!typeface) {
      throw new Error(`Could not decode the font ${family}`);
    }
    provider.registerFont(typeface, family);
  }
  return provider;
}

export function createNativeGraphics(): Graphics {
  let provider: SkTypefaceFontProvider | undefined;

  return {
    loadSkia: async () => Skia,
    decodeImage,
    readFont,
    async loadParagraphFonts() {
      provider ??= await createFontProvider();
      return { provider, fallbackFamilies: [] };
    },
  };
}

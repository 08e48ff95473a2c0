import { readFile, readFileAssets, unlink } from '@dr.pogodin/react-native-fs';
import { Skia } from '@shopify/react-native-skia';
import { Platform } from 'react-native';

import { fonts } from '../../theme/fonts';
import { createNativeGraphics } from './nativeGraphics';

jest.mock('./exportJpeg', () => ({ exportJpeg: async () => '/cache/photo.jpg' }));
jest.mock('react-native-quick-base64', () => ({
  toByteArray: (base64: string) => Buffer.from(base64, 'base64'),
}));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  MainBundlePath: '/Wayprint.app',
  exists: async () => true,
  readFile: jest.fn(async () => 'AQID'),
  readFileAssets: jest.fn(async () => 'AQID'),
  unlink: jest.fn(),
}));
jest.mock('@shopify/react-native-skia', () => ({
  Skia: {
    Data: { fromBase64: () => ({ dispose: jest.fn() }), fromBytes: () => ({}) },
    Image: { MakeImageFromEncoded: jest.fn(() => ({})) },
    Typeface: { MakeFreeTypeFaceFromData: () => ({}) },
    TypefaceFontProvider: { Make: () => ({ registerFont: jest.fn() }) },
  },
}));

const photo = { uri: 'ph://A/L0/001', width: 4000, height: 3000 };

beforeEach(() => jest.clearAllMocks());
afterEach(() => jest.restoreAllMocks());

it('removes the temporary JPEG after decoding', async () => {
  await createNativeGraphics().decodeImage(photo, 1000);

  expect(unlink).toHaveBeenCalledWith('/cache/photo.jpg');
});

it('rejects a photo that Skia cannot decode', async () => {
  jest.mocked(Skia.Image.MakeImageFromEncoded).mockReturnValueOnce(null);

  await expect(createNativeGraphics().decodeImage(photo, 1000)).rejects.toThrow(photo.uri);
});

it('reads a font from the app bundle on iOS', async () => {
  await createNativeGraphics().readFont(fonts.mono);

  expect(readFile).toHaveBeenCalledWith('/Wayprint.app/fonts/JetBrainsMono-Medium.ttf', 'base64');
});

it('reads a font from the assets on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await createNativeGraphics().readFont(fonts.mono);

  expect(readFileAssets).toHaveBeenCalledWith('fonts/JetBrainsMono-Medium.ttf', 'base64');
});

it('registers every bundled font under its family name', async () => {
  const { provider } = await createNativeGraphics().loadParagraphFonts('Lisbon');

  const families = jest.mocked(provider.registerFont).mock.calls.map(([, family]) => family);
  expect(families).toEqual(Object.values(fonts));
});

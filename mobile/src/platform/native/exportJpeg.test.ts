import { copyAssetsFileIOS } from '@dr.pogodin/react-native-fs';
import ImageEditor from '@react-native-community/image-editor';
import { Platform } from 'react-native';

import { exportJpeg } from './exportJpeg';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  copyAssetsFileIOS: jest.fn(async (_uri: string, path: string) => path),
}));
jest.mock('@react-native-community/image-editor', () => ({
  cropImage: jest.fn(async () => ({ path: '/cache/cropped.jpg' })),
}));

afterEach(() => jest.restoreAllMocks());

describe('on iOS', () => {
  const photo = { uri: 'ph://A/L0/001', width: 3000, height: 4000 };
  const getRequestedSize = () => jest.mocked(copyAssetsFileIOS).mock.lastCall?.slice(2, 4);

  it('scales the long side to the limit', async () => {
    await exportJpeg(photo, 1000);

    expect(getRequestedSize()).toEqual([750, 1000]);
  });

  it('does not enlarge a photo', async () => {
    await exportJpeg(photo, 5000);

    expect(getRequestedSize()).toEqual([3000, 4000]);
  });

  it('fits an unmeasured photo inside the limit', async () => {
    await exportJpeg({ ...photo, width: 0, height: 0 }, 1000);

    expect(getRequestedSize()).toEqual([1000, 1000]);
  });

  it('writes each export to its own file', async () => {
    expect(await exportJpeg(photo, 1000)).not.toBe(await exportJpeg(photo, 1000));
  });
});

describe('on Android', () => {
  const photo = { uri: 'content://media/external/images/media/7', width: 4000, height: 3000 };
  const cropImage = jest.mocked(ImageEditor.cropImage);

  beforeEach(() => void jest.replaceProperty(Platform, 'OS', 'android'));

  it('scales the whole photo to the limit', async () => {
    await exportJpeg(photo, 1000);

    expect(cropImage.mock.lastCall?.[1]).toMatchObject({
      size: { width: 4000, height: 3000 },
      displaySize: { width: 1000, height: 750 },
    });
  });

  it('exports at full size when scaling fails', async () => {
    cropImage.mockRejectedValueOnce(new Error('x + width must be <= bitmap.width()'));

    expect(await exportJpeg(photo, 1000)).toBe('/cache/cropped.jpg');
    expect(cropImage.mock.lastCall?.[1]).not.toHaveProperty('displaySize');
  });
});

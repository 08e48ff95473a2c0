import { PixelRatio, Platform, type View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { nativeFileSystem } from './nativeFileSystem';
import { nativeViewCapture } from './nativeViewCapture';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));
jest.mock('./nativeFileSystem', () => ({
  nativeFileSystem: { cacheDirectory: '/cache', moveFile: jest.fn() },
}));

const view = {} as View;
const sizePixels = { width: 1080, height: 1350 };

describe.each([
  { os: 'ios', result: '/tmp/shot.png', expectedSize: { width: 360, height: 450 } },
  { os: 'android', result: 'file:///tmp/shot.png', expectedSize: sizePixels },
] as const)('on $os', ({ os, result, expectedSize }) => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', os);
    jest.spyOn(PixelRatio, 'get').mockReturnValue(3);
    jest.mocked(captureRef).mockResolvedValue(result);
  });

  it("requests the size in the platform's unit", async () => {
    await nativeViewCapture.captureView(view, sizePixels);

    expect(captureRef).toHaveBeenLastCalledWith(view, { format: 'png', ...expectedSize });
  });

  it('moves the image into the cache directory', async () => {
    const path = await nativeViewCapture.captureView(view, sizePixels);

    expect(path).toMatch(/^\/cache\/.+\.png$/);
    expect(nativeFileSystem.moveFile).toHaveBeenLastCalledWith('/tmp/shot.png', path);
  });
});

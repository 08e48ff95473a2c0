import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { v4 as createUuid } from 'uuid';

import type { ViewCapture } from '../viewCapture';
import { toFilePath } from './fileUrl';
import { nativeFileSystem } from './nativeFileSystem';

export const nativeViewCapture: ViewCapture = {
  async captureView(view, sizePixels) {
    // iOS takes the size in points, and Android in pixels.
    const pixelsPerUnit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
    const temporaryUrl = await captureRef(view, {
      format: 'png',
      width: sizePixels.width / pixelsPerUnit,
      height: sizePixels.height / pixelsPerUnit,
    });

    // Android can write to the external cache, which the share sheet cannot read.
    const path = `${nativeFileSystem.cacheDirectory}/${createUuid()}.png`;
    await nativeFileSystem.moveFile(toFilePath(temporaryUrl), path);
    return path;
  },
};

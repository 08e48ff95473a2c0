import { randomUUID } from 'node:crypto';

import type { FileSystem } from '../../mobile/src/platform/fileSystem';
import type { ViewCapture } from '../../mobile/src/platform/viewCapture';

/** Node cannot render a view, so the PNG is blank and only its size is right. */
export function createFakeViewCapture(fileSystem: FileSystem): ViewCapture {
  return {
    async captureView(_view, sizePixels) {
      const { default: sharp } = await import('sharp');
      const image = sharp({ create: { ...sizePixels, channels: 3, background: 'white' } });
      const path = `${fileSystem.cacheDirectory}/capture-${randomUUID()}.png`;
      await fileSystem.writeBytes(path, await image.png().toBuffer());
      return path;
    },
  };
}

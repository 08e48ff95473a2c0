import { fileURLToPath } from 'node:url';

import type { Graphics } from '../../mobile/src/platform/graphics';
import { createCanvasKitGraphics } from './canvasKitGraphics';
import { nodeFontSource } from './nodeFonts';

// Every device of a process shares one CanvasKit instance, which is slow to start.
const sharedGraphics = createCanvasKitGraphics({
  ...nodeFontSource,
  async loadCanvasKit() {
    const { default: initCanvasKit } = await import('canvaskit-wasm/full');
    return initCanvasKit();
  },
  async readJpeg(source, maxSidePixels) {
    const { convertToJpeg } = await import('../library/convertToJpeg');
    return convertToJpeg(fileURLToPath(source.uri), maxSidePixels);
  },
});

/** Decodes assets whose `uri` is a `file:` URL, and rejects for any other. */
export function createNodeGraphics(): Graphics {
  return { ...sharedGraphics };
}

import wasmUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';

import type { Graphics } from '../../../mobile/src/platform/graphics';
import { createCanvasKitGraphics } from '../../fakes/canvasKitGraphics';
import type { FakePhotoLibrary } from '../../fakes/photoLibrary';
import { fetchBytes, fetchJson, getAssetRoute } from './deviceClient';

export function createBrowserGraphics(photoLibrary: FakePhotoLibrary): Graphics {
  return createCanvasKitGraphics({
    async loadCanvasKit() {
      const { default: initCanvasKit } = await import('canvaskit-wasm/full');
      return initCanvasKit({ locateFile: () => wasmUrl });
    },
    async readJpeg({ uri }, maxSidePixels) {
      // The server still has the file of a photo that was removed from the simulated phone.
      if (!photoLibrary.getAssets().some(asset => asset.uri === uri)) {
        throw new Error(`uri ${uri} is not in the photo library`);
      }
      return fetchBytes(getAssetRoute(uri), { maxSidePixels: String(maxSidePixels) });
    },
    readFont: family => fetchBytes(`/fonts/${family}`),
    findSystemFamily: character => fetchJson('GET', '/system-font/family', { character }),
    readSystemFont: family => fetchBytes('/system-font', { family }),
  });
}

import type { FileSystem } from '../../../mobile/src/platform/fileSystem';
import type { ViewCapture } from '../../../mobile/src/platform/viewCapture';

export function createBrowserViewCapture(fileSystem: FileSystem): ViewCapture {
  return {
    async captureView(view, { width, height }) {
      const { toBlob } = await import('html-to-image');
      // In react-native-web, the ref of a view is its DOM element.
      const element = view as unknown as HTMLElement;
      const png = await toBlob(element, {
        canvasWidth: width,
        canvasHeight: height,
        pixelRatio: 1,
      });
      if (png === null) throw new Error(`cannot capture the view at ${width}x${height} pixels`);
      const path = `${fileSystem.cacheDirectory}/capture-${Date.now()}.png`;
      await fileSystem.writeBytes(path, new Uint8Array(await png.arrayBuffer()));
      return path;
    },
  };
}

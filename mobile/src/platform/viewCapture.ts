import type { View } from 'react-native';

export interface ViewCapture {
  /**
   * Renders a mounted view that has `collapsable={false}` to a PNG file in the cache directory,
   * and resolves with its path.
   */
  captureView(view: View, sizePixels: { width: number; height: number }): Promise<string>;
}

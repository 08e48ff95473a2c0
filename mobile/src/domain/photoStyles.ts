import type { PhotoStyle } from './records';

export const PHOTO_STYLES: PhotoStyle[] = ['normal', 'bw', 'sepia'];

const LUMINANCE_WEIGHTS = [0.2126, 0.7152, 0.0722];

/** Each of red, green and blue becomes the luminance times its gain. */
function createMonochromeMatrix(gains: number[]): number[] {
  const colorRows = gains.map(gain => [...LUMINANCE_WEIGHTS.map(weight => weight * gain), 0, 0]);
  return [...colorRows, [0, 0, 0, 1, 0]].flat();
}

/** Row-major 4x5 matrices over sRGB values, as Skia takes them. */
export const PHOTO_STYLE_MATRICES: Record<Exclude<PhotoStyle, 'normal'>, number[]> = {
  bw: createMonochromeMatrix([1, 1, 1]),
  // CSS `sepia(1)` has gains of up to 1.35, which leave no detail in clouds or snow.
  sepia: createMonochromeMatrix([1.16, 1.02, 0.79]),
};

import type { PhotoStyle } from './records';

export const PHOTO_STYLES: PhotoStyle[] = ['normal', 'bw', 'sepia'];

/**
 * Row-major 4x5 matrices over sRGB values, as Skia and SVG's `feColorMatrix` take them. The
 * coefficients are those of CSS `grayscale(1)` and `sepia(1)`.
 */
export const PHOTO_STYLE_MATRICES: Record<PhotoStyle, number[]> = {
  normal: [
    [1, 0, 0, 0, 0],
    [0, 1, 0, 0, 0],
    [0, 0, 1, 0, 0],
    [0, 0, 0, 1, 0],
  ].flat(),
  bw: [
    [0.2126, 0.7152, 0.0722, 0, 0],
    [0.2126, 0.7152, 0.0722, 0, 0],
    [0.2126, 0.7152, 0.0722, 0, 0],
    [0, 0, 0, 1, 0],
  ].flat(),
  sepia: [
    [0.393, 0.769, 0.189, 0, 0],
    [0.349, 0.686, 0.168, 0, 0],
    [0.272, 0.534, 0.131, 0, 0],
    [0, 0, 0, 1, 0],
  ].flat(),
};

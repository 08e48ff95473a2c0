import type { Size } from '../map/plane';
import type { Frame } from './printPage';

const POINTS_PER_INCH = 72;
const MILLIMETERS_PER_INCH = 25.4;
const PIXELS_PER_INCH = 300;

export const PIXELS_PER_POINT = PIXELS_PER_INCH / POINTS_PER_INCH;
const MAX_IMAGE_SIDE_PIXELS = 2480;

export function convertMillimeters(millimeters: number): number {
  return (millimeters * POINTS_PER_INCH) / MILLIMETERS_PER_INCH;
}

/** In points, rounded as PDF viewers and printers expect. */
export const A4: Size = { width: 595.28, height: 841.89 };
export const A5: Size = { width: 419.53, height: 595.28 };
export const A6: Size = { width: 297.64, height: 419.53 };
export const A6_LANDSCAPE: Size = { width: A6.height, height: A6.width };

export const PRINT_SHOP_BLEED = convertMillimeters(3);

/** The pixels that fill `size` at 300 dpi, within the limit on an image's long side. */
export function getPrintPixelSize({ width, height }: Size): Size {
  const scale = Math.min(PIXELS_PER_POINT, MAX_IMAGE_SIDE_PIXELS / Math.max(width, height));
  return { width: Math.round(width * scale), height: Math.round(height * scale) };
}

/** A negative `margin` gives a frame that extends past the page. */
export function getInsetFrame({ width, height }: Size, margin: number): Frame {
  return { x: margin, y: margin, width: width - 2 * margin, height: height - 2 * margin };
}

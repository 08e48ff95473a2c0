import type { ClipOp } from '@shopify/react-native-skia';

import type { Label } from '../../domain/map/labelLayout';
import { loadBaseMap } from '../../domain/map/loadBaseMap';
import { layOutSketchLand } from '../../domain/map/sketchLand';
import { buildRouteShapes } from '../../domain/print/routeShapes';
import { buildHorizontalPath } from '../../domain/print/shapes';
import type { ShowSketch } from '../../domain/tv/showSketches';
import type { Graphics } from '../../platform/graphics';
import { darkColors as colors } from '../../theme/colors';
import { fonts } from '../../theme/fonts';
import { type DrawingContext, type EncodedImage, renderImage } from '../images/renderImage';
import { drawText, measureText, type TextBlockStyle } from '../images/text';
import { drawShapes } from '../share/drawShapes';

const INTERSECT: ClipOp.Intersect = 1;
const CORNER_RADIUS = 12;
const LABEL_BACKGROUND_OPACITY = 0.7;
const PIXELS_PER_UNIT = 3;

/** The background keeps a label legible where the route crosses it. */
async function drawLabel(context: DrawingContext, { text, rect, fontSize }: Label): Promise<void> {
  const width = rect.right - rect.left;
  const height = rect.bottom - rect.top;
  const style: TextBlockStyle = {
    fontFamily: fonts.semiBold,
    fontSize,
    lineHeight: height,
    color: colors.textPrimary,
    // The layout only estimates the width.
    maxWidth: 2 * width,
    maxLines: 1,
  };
  const textWidth = (await measureText(context.graphics, text, style)).width;
  const x = rect.left + (width - textWidth) / 2;
  const start = { x: x + height / 4, y: rect.top + height / 2 };
  const path = buildHorizontalPath(start, textWidth - height / 2);
  drawShapes(context, [
    { path, color: colors.water, strokeWidth: height, opacity: LABEL_BACKGROUND_OPACITY },
  ]);
  await drawText(context, text, { x, y: rect.top }, style);
}

/** Draws at the origin in the sketch's units, and leaves the canvas clipped to the rounded frame. */
export async function drawSketch(context: DrawingContext, sketch: ShowSketch): Promise<void> {
  const { skia, canvas } = context;
  const { viewport } = sketch.route;
  const land = layOutSketchLand(await loadBaseMap(), viewport, sketch.countryCodes);
  const frame = skia.XYWHRect(0, 0, viewport.width, viewport.height);
  canvas.clipRRect(skia.RRectXY(frame, CORNER_RADIUS, CORNER_RADIUS), INTERSECT, true);
  canvas.drawColor(skia.Color(colors.water));
  drawShapes(context, [
    { path: land.landPath, color: colors.land },
    { path: land.visitedLandPath, color: colors.visitedLand },
    { path: land.borderPath + land.gridPath, color: colors.coastline, strokeWidth: 0.4 },
    ...buildRouteShapes(sketch.route, colors.accent, colors.water),
  ]);
  for (const label of sketch.route.labels) {
    await drawLabel(context, label);
  }
}

export function renderSketch(graphics: Graphics, sketch: ShowSketch): Promise<EncodedImage> {
  const width = sketch.route.viewport.width * PIXELS_PER_UNIT;
  const height = sketch.route.viewport.height * PIXELS_PER_UNIT;
  return renderImage(graphics, { width, height, format: 'png' }, context => {
    context.canvas.scale(PIXELS_PER_UNIT, PIXELS_PER_UNIT);
    return drawSketch(context, sketch);
  });
}

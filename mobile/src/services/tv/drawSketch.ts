import type { ClipOp } from '@shopify/react-native-skia';

import type { Label } from '../../domain/map/labelLayout';
import { loadBaseMap } from '../../domain/map/loadBaseMap';
import { layOutSketchLand } from '../../domain/map/sketchLand';
import { buildRouteShapes } from '../../domain/print/routeShapes';
import { type ShowSketch, SKETCH_SIZE } from '../../domain/tv/showSketches';
import type { Graphics } from '../../platform/graphics';
import { darkColors as colors } from '../../theme/colors';
import { fonts } from '../../theme/fonts';
import { type DrawingContext, type EncodedImage, renderImage } from '../images/renderImage';
import { drawText } from '../images/text';
import { drawShapes } from '../share/drawShapes';

const INTERSECT: ClipOp.Intersect = 1;
const CORNER_RADIUS = 12;
/** Keeps the sketch sharp on the closing slide, where it is largest. */
const PIXELS_PER_UNIT = 5;

async function drawLabel(context: DrawingContext, { text, rect, fontSize }: Label): Promise<void> {
  const position = { x: (rect.left + rect.right - SKETCH_SIZE.width) / 2, y: rect.top };
  await drawText(context, text, position, {
    fontFamily: fonts.semiBold,
    fontSize,
    lineHeight: rect.bottom - rect.top,
    color: colors.textPrimary,
    maxWidth: SKETCH_SIZE.width,
    align: 'center',
    maxLines: 1,
  });
}

/** Draws at the origin in `SKETCH_SIZE`, and leaves the canvas clipped to the rounded frame. */
export async function drawSketch(context: DrawingContext, sketch: ShowSketch): Promise<void> {
  const { skia, canvas } = context;
  const land = layOutSketchLand(await loadBaseMap(), sketch.route.viewport, sketch.countryCodes);
  const frame = skia.XYWHRect(0, 0, SKETCH_SIZE.width, SKETCH_SIZE.height);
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
  const width = SKETCH_SIZE.width * PIXELS_PER_UNIT;
  const height = SKETCH_SIZE.height * PIXELS_PER_UNIT;
  return renderImage(graphics, { width, height, format: 'png' }, context => {
    context.canvas.scale(PIXELS_PER_UNIT, PIXELS_PER_UNIT);
    return drawSketch(context, sketch);
  });
}

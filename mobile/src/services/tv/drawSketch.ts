import type { ClipOp } from '@shopify/react-native-skia';

import { buildLandShapes } from '../../domain/print/landShapes';
import { layOutLand } from '../../domain/print/routeMap';
import { buildRouteShapes } from '../../domain/print/routeShapes';
import type { ShowSketch } from '../../domain/tv/showSketches';
import type { Graphics } from '../../platform/graphics';
import { darkColors as colors } from '../../theme/colors';
import { drawMapLabel } from '../images/drawMapLabel';
import { drawShapes } from '../images/drawShapes';
import { type DrawingContext, type EncodedImage, renderImage } from '../images/renderImage';

const INTERSECT: ClipOp.Intersect = 1;
const CORNER_RADIUS = 12;
const LABEL_COLORS = {
  textColor: colors.textPrimary,
  background: { color: colors.water, opacity: 0.7 },
};
const PIXELS_PER_UNIT = 3;

/** Draws at the origin in the sketch's units, and leaves the canvas clipped to the rounded frame. */
export async function drawSketch(context: DrawingContext, sketch: ShowSketch): Promise<void> {
  const { skia, canvas, checkpoint } = context;
  const { viewport } = sketch.route;
  const land = await layOutLand(sketch.route, sketch, checkpoint);
  const frame = skia.XYWHRect(0, 0, viewport.width, viewport.height);
  canvas.clipRRect(skia.RRectXY(frame, CORNER_RADIUS, CORNER_RADIUS), INTERSECT, true);
  canvas.drawColor(skia.Color(colors.water));
  drawShapes(context, [
    ...buildLandShapes(land, colors, 0.4),
    ...buildRouteShapes(sketch.route, colors.accent, colors.water),
  ]);
  for (const label of sketch.route.labels) {
    await drawMapLabel(context, label, LABEL_COLORS);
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

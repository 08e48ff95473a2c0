import type { PaintStyle, StrokeCap, StrokeJoin } from '@shopify/react-native-skia';
import { invariant } from 'es-toolkit';

import type { Shape } from '../../domain/print/printPage';
import type { DrawingContext } from './renderImage';

const STROKE_STYLE: PaintStyle.Stroke = 1;
const ROUND_CAP: StrokeCap.Round = 1;
const ROUND_JOIN: StrokeJoin.Round = 1;

export function drawShapes({ skia, canvas, track }: DrawingContext, shapes: Shape[]): void {
  for (const shape of shapes.filter(({ path }) => path !== '')) {
    const path = skia.Path.MakeFromSVGString(shape.path);
    invariant(path, `path must be SVG path data, got ${shape.path.slice(0, 40)}`);
    const paint = track(skia.Paint());
    paint.setColor(skia.Color(shape.color));
    paint.setAlphaf(shape.opacity ?? 1);
    if (shape.strokeWidth !== undefined) {
      paint.setStyle(STROKE_STYLE);
      paint.setStrokeWidth(shape.strokeWidth);
      paint.setStrokeCap(ROUND_CAP);
      paint.setStrokeJoin(ROUND_JOIN);
    }
    if (shape.dash) {
      paint.setPathEffect(track(skia.PathEffect.MakeDash(shape.dash)));
    }
    canvas.drawPath(track(path), paint);
  }
}

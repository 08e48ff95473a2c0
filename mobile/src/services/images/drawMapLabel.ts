import type { Label } from '../../domain/map/labelLayout';
import { getRectCenter, getRectSize } from '../../domain/map/plane';
import { buildHorizontalPath } from '../../domain/print/shapes';
import { fonts } from '../../theme/fonts';
import { drawShapes } from './drawShapes';
import type { DrawingContext } from './renderImage';
import { drawText, measureText, type TextBlockStyle } from './text';

interface LabelColors {
  textColor: string;
  background: { color: string; opacity: number };
}

/** A stroke with round caps forms the background that keeps the text legible over the route. */
export async function drawMapLabel(
  context: DrawingContext,
  { text, rect, fontSize }: Label,
  { textColor, background }: LabelColors,
): Promise<void> {
  const { width, height } = getRectSize(rect);
  const style: TextBlockStyle = {
    fontFamily: fonts.semiBold,
    fontSize,
    lineHeight: height,
    color: textColor,
    // The layout only estimates the width.
    maxWidth: 2 * width,
    maxLines: 1,
  };
  const textWidth = (await measureText(context.graphics, text, style)).width;
  const center = getRectCenter(rect);
  const x = center.x - textWidth / 2;
  const length = Math.max(1, textWidth - height / 2);
  const path = buildHorizontalPath({ x: center.x - length / 2, y: center.y }, length);
  drawShapes(context, [{ ...background, path, strokeWidth: height }]);
  await drawText(context, text, { x, y: rect.top }, style);
}

import { sumBy } from 'es-toolkit';

import { buildLandShapes } from '../../domain/print/landShapes';
import { layOutLand, layOutRoute } from '../../domain/print/routeMap';
import { buildRouteShapes } from '../../domain/print/routeShapes';
import { buildRectanglePath } from '../../domain/print/shapes';
import { fitText } from '../../domain/print/textBlock';
import { SHARE_SIGNATURE, type TripShare } from '../../domain/share/tripShare';
import { getTitleSuffix } from '../../domain/titleSuffix';
import { formatTripTotals } from '../../domain/trips/formatTripTotals';
import type { Graphics } from '../../platform/graphics';
import { lightColors as colors } from '../../theme/colors';
import { fonts } from '../../theme/fonts';
import { drawMapLabel } from '../images/drawMapLabel';
import { drawShapes } from '../images/drawShapes';
import { type DrawingContext, type EncodedImage, renderImage } from '../images/renderImage';
import { drawText, measureText, type TextBlockStyle } from '../images/text';

// Lengths are in points.
const WIDTH = 360;
const HEIGHT = 450;
const PIXELS_PER_POINT = 3;
const MARGIN = 20;
const PANEL_PADDING = 15;
const LINE_GAP = 3;
const MAX_TITLE_HEIGHT = 60;

const maxWidth = WIDTH - 2 * MARGIN;
const TITLE_STYLE = {
  fontFamily: fonts.bold,
  fontSize: 24,
  leading: 1.16,
  tracking: -0.03,
  color: colors.textPrimary,
};
const SIGNATURE_STYLE = { fontFamily: fonts.bold, fontSize: 15, maxWidth };
const DETAIL_STYLE = { fontFamily: fonts.mono, fontSize: 11, maxWidth };
const LABEL_COLORS = {
  textColor: colors.textPrimary,
  background: { color: colors.surface, opacity: 0.92 },
};

interface Panel {
  color: string;
  /** From top to bottom. */
  blocks: { text: string; style: TextBlockStyle }[];
}

/** A long title is set smaller, so that it leaves room for the map. */
function getTitleStyle(title: string): TextBlockStyle {
  const { fontFamily, color, leading, tracking } = TITLE_STYLE;
  const box = { width: maxWidth, height: MAX_TITLE_HEIGHT };
  const { fontSize } = fitText(title, TITLE_STYLE, box).appearance;
  return {
    fontFamily,
    fontSize,
    color,
    maxWidth,
    lineHeight: fontSize * leading,
    letterSpacing: fontSize * tracking,
    fullStopColor: getTitleSuffix(title) === '' ? undefined : colors.accent,
  };
}

async function measurePanel(graphics: Graphics, { blocks }: Panel): Promise<number> {
  const metrics = await Promise.all(
    blocks.map(({ text, style }) => measureText(graphics, text, style)),
  );
  return sumBy(metrics, ({ height }) => height + LINE_GAP) + 2 * PANEL_PADDING;
}

/** The background reaches the bottom of the card, so panels are drawn from top to bottom. */
async function drawPanel(context: DrawingContext, panel: Panel, top: number): Promise<void> {
  const path = buildRectanglePath({ x: 0, y: top, width: WIDTH, height: HEIGHT - top });
  drawShapes(context, [{ path, color: panel.color }]);
  let y = top + PANEL_PADDING;
  for (const { text, style } of panel.blocks) {
    y += (await drawText(context, text, { x: MARGIN, y }, style)).height + LINE_GAP;
  }
}

async function drawMap(context: DrawingContext, share: TripShare, height: number): Promise<void> {
  const { checkpoint } = context;
  const route = await layOutRoute(
    share.stops,
    { width: WIDTH, height, showLabels: true },
    checkpoint,
  );
  const land = await layOutLand(route, share.trip, checkpoint);
  context.canvas.clear(context.skia.Color(colors.water));
  drawShapes(context, [
    ...buildLandShapes(land, colors, 0.5),
    ...buildRouteShapes(route, colors.accent, colors.surface),
  ]);
  for (const label of route.labels) {
    await drawMapLabel(context, { ...label, fontSize: label.fontSize - 1 }, LABEL_COLORS);
  }
}

/** The last image of a share. It repeats `storeUrl`, because some receivers drop the text. */
export function renderRouteCard(
  graphics: Graphics,
  share: TripShare,
  storeUrl: string,
): Promise<EncodedImage> {
  const totals = formatTripTotals(share.trip, share.distanceUnit);
  const titlePanel: Panel = {
    color: colors.surface,
    blocks: [
      { text: share.trip.title, style: getTitleStyle(share.trip.title) },
      { text: totals, style: { ...DETAIL_STYLE, color: colors.textMuted } },
    ],
  };
  const linkPanel: Panel = {
    color: colors.accent,
    blocks: [
      { text: SHARE_SIGNATURE, style: { ...SIGNATURE_STYLE, color: colors.onAccent } },
      { text: storeUrl, style: { ...DETAIL_STYLE, color: colors.onAccent } },
    ],
  };
  const pixelSize = { width: WIDTH * PIXELS_PER_POINT, height: HEIGHT * PIXELS_PER_POINT };

  return renderImage(graphics, { ...pixelSize, format: 'jpeg', quality: 94 }, async context => {
    const linkTop = HEIGHT - (await measurePanel(graphics, linkPanel));
    const titleTop = linkTop - (await measurePanel(graphics, titlePanel));
    context.canvas.scale(PIXELS_PER_POINT, PIXELS_PER_POINT);
    await drawMap(context, share, titleTop);
    await drawPanel(context, titlePanel, titleTop);
    await drawPanel(context, linkPanel, linkTop);
  });
}

import { sumBy } from 'es-toolkit';

import { buildLandShapes } from '../../domain/print/landShapes';
import { layOutLand, layOutRoute } from '../../domain/print/routeMap';
import { buildRouteShapes } from '../../domain/print/routeShapes';
import { buildRectanglePath } from '../../domain/print/shapes';
import { SHARE_SIGNATURE, type TripShare } from '../../domain/share/tripShare';
import { formatTripTotals } from '../../domain/trips/formatTripTotals';
import type { Graphics } from '../../platform/graphics';
import { lightColors as colors } from '../../theme/colors';
import { fonts } from '../../theme/fonts';
import { drawMapLabel } from '../images/drawMapLabel';
import { drawShapes } from '../images/drawShapes';
import { type DrawingContext, type EncodedImage, renderImage } from '../images/renderImage';
import { drawText, measureText, type TextBlockStyle } from '../images/text';
import { createCheckpoint } from '../scheduling';

// Lengths are in points.
const WIDTH = 360;
const HEIGHT = 450;
const PIXELS_PER_POINT = 3;
const MARGIN = 20;
const PANEL_PADDING = 15;
const LINE_GAP = 3;

const maxWidth = WIDTH - 2 * MARGIN;
const TITLE_STYLE = {
  fontFamily: fonts.bold,
  fontSize: 24,
  lineHeight: 28,
  letterSpacing: -0.7,
  maxWidth,
  maxLines: 4,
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
  const checkpoint = createCheckpoint();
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
      { text: share.trip.title, style: { ...TITLE_STYLE, color: colors.textPrimary } },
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

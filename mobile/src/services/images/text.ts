import type { FontWeight, SkParagraph, TextAlign, TextDirection } from '@shopify/react-native-skia';

import type { Point, Size } from '../../domain/map/plane';
import { isRightToLeft } from '../../domain/print/textMetrics';
import type { Graphics } from '../../platform/graphics';
import { type FontFamily, fonts } from '../../theme/fonts';
import { runWithDisposal, type TrackResource } from './disposal';
import type { DrawingContext } from './renderImage';
import { type MaskedImage, renderMaskedImage } from './renderMaskedImage';

const DEFAULT_LINE_HEIGHT_RATIO = 1.3;
const ALIGN_LEFT: TextAlign.Left = 0;
const SKIA_DIRECTIONS: { rtl: TextDirection.RTL; ltr: TextDirection.LTR } = { rtl: 0, ltr: 1 };
/** The system font that draws another script then matches the weight of the bundled one. */
const FONT_WEIGHTS: Record<FontFamily, FontWeight> = {
  [fonts.regular]: 400,
  [fonts.mono]: 500,
  [fonts.semiBold]: 600,
  [fonts.bold]: 700,
};

/** Lengths are in pixels. */
export interface TextBlockStyle {
  fontFamily: FontFamily;
  fontSize: number;
  color: string;
  maxWidth: number;
  lineHeight?: number;
  letterSpacing?: number;
  /** Appends a full stop in this color. */
  fullStopColor?: string;
  /** Longer text ends with an ellipsis. */
  maxLines?: number;
}

function getTextSize(paragraph: SkParagraph): Size {
  return { width: Math.max(0, paragraph.getLongestLine()), height: paragraph.getHeight() };
}

/** Draws wrapped text in a block of `style.maxWidth` whose top left corner is `position`. */
export async function drawText(
  { graphics, canvas, track }: DrawingContext,
  text: string,
  position: Point,
  style: TextBlockStyle,
): Promise<Size> {
  const paragraph = await layOutText(graphics, text, style, track);
  paragraph.paint(canvas, position.x, position.y);
  return getTextSize(paragraph);
}

export function measureText(
  graphics: Graphics,
  text: string,
  style: TextBlockStyle,
): Promise<Size> {
  return runWithDisposal(async track =>
    getTextSize(await layOutText(graphics, text, style, track)),
  );
}

/** Renders wrapped text to a transparent image that is `style.maxWidth` wide. */
export function renderText(
  graphics: Graphics,
  text: string,
  style: TextBlockStyle,
): Promise<MaskedImage> {
  return runWithDisposal(async track => {
    const paragraph = await layOutText(graphics, text, style, track);
    const size = { width: style.maxWidth, height: Math.max(1, Math.ceil(paragraph.getHeight())) };
    return renderMaskedImage(graphics, { ...size, matteColor: style.color }, canvas =>
      paragraph.paint(canvas, 0, 0),
    );
  });
}

async function layOutText(
  graphics: Graphics,
  text: string,
  style: TextBlockStyle,
  track: TrackResource,
): Promise<SkParagraph> {
  const { fontSize, lineHeight = fontSize * DEFAULT_LINE_HEIGHT_RATIO, maxLines } = style;
  const skia = await graphics.loadSkia();
  const { provider, fallbackFamilies } = await graphics.loadParagraphFonts(text);
  const paragraphStyle = {
    textAlign: ALIGN_LEFT,
    textDirection: SKIA_DIRECTIONS[isRightToLeft(text) ? 'rtl' : 'ltr'],
    ...(maxLines && { maxLines, ellipsis: '…' }),
  };
  const textStyle = {
    fontFamilies: [style.fontFamily, ...fallbackFamilies],
    fontStyle: { weight: FONT_WEIGHTS[style.fontFamily] },
    fontSize,
    heightMultiplier: lineHeight / fontSize,
    halfLeading: true,
    letterSpacing: style.letterSpacing ?? 0,
  };

  const builder = track(skia.ParagraphBuilder.Make(paragraphStyle, provider));
  builder.pushStyle({ ...textStyle, color: skia.Color(style.color) });
  // Skia draws a missing-glyph box for a carriage return or a tab.
  builder.addText(text.replace(/\r\n?/g, '\n').replace(/\t/g, ' '));
  if (style.fullStopColor) {
    builder.pushStyle({ ...textStyle, color: skia.Color(style.fullStopColor) });
    builder.addText('.');
  }
  const paragraph = track(builder.build());
  paragraph.layout(style.maxWidth);
  return paragraph;
}

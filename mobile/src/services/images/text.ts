import type { SkParagraph, TextAlign, TextDirection } from '@shopify/react-native-skia';

import type { Point, Size } from '../../domain/map/plane';
import type { Graphics } from '../../platform/graphics';
import type { FontFamily } from '../../theme/fonts';
import { runWithDisposal, type TrackResource } from './disposal';
import { type DrawingContext, type EncodedImage, renderImage } from './renderImage';

const DEFAULT_LINE_HEIGHT_RATIO = 1.3;
const SKIA_ALIGNMENTS: { left: TextAlign.Left; right: TextAlign.Right; center: TextAlign.Center } =
  { left: 0, right: 1, center: 2 };
const SKIA_DIRECTIONS: { rtl: TextDirection.RTL; ltr: TextDirection.LTR } = { rtl: 0, ltr: 1 };
/** Matches when Hebrew, Arabic or a related script comes before any Latin letter. */
const RIGHT_TO_LEFT_PATTERN = /^[^a-z]*[\u0590-\u08ff]/i;

/** Lengths are in pixels. */
export interface TextBlockStyle {
  fontFamily: FontFamily;
  fontSize: number;
  color: string;
  maxWidth: number;
  lineHeight?: number;
  letterSpacing?: number;
  align?: 'left' | 'center' | 'right';
  /** Longer text ends with an ellipsis. */
  maxLines?: number;
}

/** `width` is that of the longest line. */
export interface TextBlockMetrics extends Size {
  lineCount: number;
  isTruncated: boolean;
}

/** Draws wrapped text in a block of `style.maxWidth` whose top left corner is `position`. */
export async function drawText(
  { graphics, canvas, track }: DrawingContext,
  text: string,
  position: Point,
  style: TextBlockStyle,
): Promise<TextBlockMetrics> {
  const { paragraph, metrics } = await layOutText(graphics, text, style, track);
  paragraph.paint(canvas, position.x, position.y);
  return metrics;
}

export function measureText(
  graphics: Graphics,
  text: string,
  style: TextBlockStyle,
): Promise<TextBlockMetrics> {
  return runWithDisposal(async track => (await layOutText(graphics, text, style, track)).metrics);
}

/** Renders wrapped text to a transparent PNG that is `style.maxWidth` wide. */
export function renderText(
  graphics: Graphics,
  text: string,
  style: TextBlockStyle,
): Promise<EncodedImage> {
  return runWithDisposal(async track => {
    const { paragraph, metrics } = await layOutText(graphics, text, style, track);
    const size = { width: style.maxWidth, height: Math.max(1, Math.ceil(metrics.height)) };
    return renderImage(graphics, { ...size, format: 'png' }, ({ canvas }) =>
      paragraph.paint(canvas, 0, 0),
    );
  });
}

async function layOutText(
  graphics: Graphics,
  text: string,
  style: TextBlockStyle,
  track: TrackResource,
): Promise<{ paragraph: SkParagraph; metrics: TextBlockMetrics }> {
  const {
    fontSize,
    lineHeight = fontSize * DEFAULT_LINE_HEIGHT_RATIO,
    maxLines = Infinity,
  } = style;
  const [skia, fonts] = await Promise.all([graphics.loadSkia(), graphics.loadParagraphFonts(text)]);
  // Skia draws a missing-glyph box for a carriage return or a tab.
  const printableText = text.replace(/\r\n?/g, '\n').replace(/\t/g, ' ');

  function buildParagraph(truncation?: { maxLines: number; ellipsis: string }): SkParagraph {
    const paragraphStyle = {
      textAlign: SKIA_ALIGNMENTS[style.align ?? 'left'],
      textDirection: SKIA_DIRECTIONS[RIGHT_TO_LEFT_PATTERN.test(text) ? 'rtl' : 'ltr'],
      ...truncation,
    };
    const builder = track(skia.ParagraphBuilder.Make(paragraphStyle, fonts.provider));
    builder.pushStyle({
      fontFamilies: [style.fontFamily, ...fonts.fallbackFamilies],
      fontSize,
      color: skia.Color(style.color),
      heightMultiplier: lineHeight / fontSize,
      halfLeading: true,
      letterSpacing: style.letterSpacing ?? 0,
    });
    builder.addText(printableText);
    const paragraph = track(builder.build());
    paragraph.layout(style.maxWidth);
    return paragraph;
  }

  const wholeParagraph = buildParagraph();
  const lineCount = wholeParagraph.getLineMetrics().length;
  const isTruncated = lineCount > maxLines;
  const paragraph = isTruncated ? buildParagraph({ maxLines, ellipsis: '…' }) : wholeParagraph;
  return {
    paragraph,
    metrics: {
      width: Math.max(0, paragraph.getLongestLine()),
      height: paragraph.getHeight(),
      lineCount: Math.min(lineCount, maxLines),
      isTruncated,
    },
  };
}

import { hasLongHeading, type Slide } from '../../domain/tv/showFormat';
import { darkColors as colors } from '../../theme/colors';
import { fonts } from '../../theme/fonts';
import type { DrawingContext } from '../images/renderImage';
import { drawText, measureText, type TextBlockMetrics, type TextBlockStyle } from '../images/text';

const BLOCK_GAP = 10;

/** In pixels. */
export interface TextArea {
  left: number;
  bottom: number;
  maxWidth: number;
  /** That of the caption. The other sizes are multiples of it, as in viewer/page.css. */
  fontSize: number;
}

/** Draws from the bottom up, so that a long caption pushes the heading higher. */
export async function drawSlideText(
  context: DrawingContext,
  slide: Slide,
  { left, bottom, maxWidth, fontSize }: TextArea,
): Promise<void> {
  const headingSize = fontSize * (hasLongHeading(slide) ? 1.5 : 2.25);
  const captionStyle = { fontFamily: fonts.regular, fontSize, color: colors.onPhoto, maxWidth };
  const headingStyle = {
    ...captionStyle,
    fontFamily: fonts.bold,
    fontSize: headingSize,
    lineHeight: headingSize * 1.16,
    letterSpacing: headingSize * -0.03,
  };
  const overlineStyle = {
    fontFamily: fonts.mono,
    fontSize: fontSize * 0.75,
    color: colors.accentText,
    maxWidth,
  };
  let y = bottom + BLOCK_GAP;

  async function drawBlock(text: string, style: TextBlockStyle): Promise<TextBlockMetrics> {
    y -= (await measureText(context.graphics, text, style)).height + BLOCK_GAP;
    return drawText(context, text, { x: left, y }, style);
  }

  if (slide.caption !== '') {
    await drawBlock(slide.caption.replace(/\s+/g, ' '), captionStyle);
  }
  const heading = await drawBlock(slide.heading, headingStyle);
  // The metrics locate the end of a single line only.
  if (heading.lineCount === 1 && slide.headingSuffix !== '') {
    const position = { x: left + heading.width, y };
    await drawText(context, slide.headingSuffix, position, {
      ...headingStyle,
      color: colors.accent,
    });
  }
  await drawBlock(slide.overline, overlineStyle);
}

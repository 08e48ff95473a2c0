import type { Point } from '../../domain/map/plane';
import { hasLongHeading, type Slide } from '../../domain/tv/showFormat';
import type { Graphics } from '../../platform/graphics';
import { darkColors as colors } from '../../theme/colors';
import { fonts } from '../../theme/fonts';
import { measureText, type TextBlockStyle } from '../images/text';

const BLOCK_GAP = 10;

/** In pixels. */
export interface TextArea {
  left: number;
  bottom: number;
  maxWidth: number;
  /** That of the caption. The other sizes are multiples of it, as in viewer/page.css. */
  fontSize: number;
}

interface TextBlock {
  text: string;
  position: Point;
  style: TextBlockStyle;
}

/** Stacks the blocks from the bottom up, so that a long caption pushes the heading higher. */
export async function layOutSlideText(
  graphics: Graphics,
  slide: Slide,
  { left, bottom, maxWidth, fontSize }: TextArea,
): Promise<TextBlock[]> {
  const headingSize = fontSize * (hasLongHeading(slide) ? 1.5 : 2.25);
  const captionStyle = { fontFamily: fonts.regular, fontSize, color: colors.onPhoto, maxWidth };
  const headingStyle = {
    ...captionStyle,
    fontFamily: fonts.bold,
    fontSize: headingSize,
    lineHeight: headingSize * 1.16,
    letterSpacing: headingSize * -0.03,
    fullStopColor: slide.headingSuffix === '' ? undefined : colors.accent,
  };
  const overlineStyle = {
    fontFamily: fonts.mono,
    fontSize: fontSize * 0.75,
    color: colors.accentText,
    maxWidth,
  };
  const blocks: TextBlock[] = [];
  let y = bottom + BLOCK_GAP;

  async function stackBlock(text: string, style: TextBlockStyle): Promise<void> {
    const metrics = await measureText(graphics, text, style);
    y -= metrics.height + BLOCK_GAP;
    blocks.push({ text, position: { x: left, y }, style });
  }

  if (slide.caption !== '') {
    await stackBlock(slide.caption.replace(/\s+/g, ' '), captionStyle);
  }
  await stackBlock(slide.heading, headingStyle);
  await stackBlock(slide.overline, overlineStyle);
  return blocks;
}

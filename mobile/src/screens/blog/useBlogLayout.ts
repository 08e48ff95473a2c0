import { sumBy } from 'es-toolkit';
import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Size } from '../../domain/map/plane';
import { useIsPro } from '../../hooks/useIsPro';
import { MAX_FONT_SCALE, textVariants } from '../../theme';

export const CARD_MARGIN = 12;
export const CARD_PADDING = 14;
export const CAPTION_PADDING = { paddingTop: 11, paddingBottom: 13 };
export const HEADER_HEIGHT = 86;
const MINI_MAP_SIZE = 78;
const MINI_MAP_SIZE_WITH_WEATHER = 96;
const MEAN_CHARACTER_WIDTH = 7.8;
/** The share of the photo frame that a long caption may take. */
const MAX_CAPTION_RATIO = 0.28;

type PhotoFrame = Size & { top: number };

export interface BlogLayout {
  screen: Size;
  fontScale: number;
  /** The area between the header and a card with one line of caption. */
  photoFrame: PhotoFrame;
  maxCaptionLineCount: number;
  cardBottom: number;
  miniMapSize: number;
  hasWeatherRow: boolean;
}

/** Estimates the lines of `caption`, so that a slide has its final layout before it is in view. */
export function getPhotoFrame(layout: BlogLayout, caption: string): PhotoFrame {
  const { photoFrame, fontScale, maxCaptionLineCount } = layout;
  const lineWidth = photoFrame.width - 2 * (CARD_MARGIN + CARD_PADDING);
  const lineCount = sumBy(caption.split('\n'), paragraph =>
    Math.max(1, Math.ceil((paragraph.length * MEAN_CHARACTER_WIDTH * fontScale) / lineWidth)),
  );
  const extraLineCount = Math.min(lineCount, maxCaptionLineCount) - 1;
  const extraHeight = extraLineCount * textVariants.body.lineHeight * fontScale;
  return { ...photoFrame, height: photoFrame.height - extraHeight };
}

/** `summaryHeight` is that of the card's row with the mini-map, once it is measured. */
export function useBlogLayout(
  { width, height }: Size,
  summaryHeight: number | undefined,
): BlogLayout {
  const insets = useSafeAreaInsets();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const hasWeatherRow = useIsPro();

  return useMemo(() => {
    const miniMapSize = hasWeatherRow ? MINI_MAP_SIZE_WITH_WEATHER : MINI_MAP_SIZE;
    const top = insets.top + HEADER_HEIGHT;
    const cardBottom = Math.max(insets.bottom, CARD_MARGIN);
    const lineHeight = textVariants.body.lineHeight * fontScale;
    const captionHeight = CAPTION_PADDING.paddingTop + lineHeight + CAPTION_PADDING.paddingBottom;
    const cardHeight = CARD_PADDING + (summaryHeight ?? miniMapSize) + captionHeight;
    const frameHeight = height - top - CARD_MARGIN - cardHeight - cardBottom;
    return {
      screen: { width, height },
      fontScale,
      photoFrame: { top, width, height: frameHeight },
      maxCaptionLineCount: 1 + Math.floor((frameHeight * MAX_CAPTION_RATIO) / lineHeight),
      cardBottom,
      miniMapSize,
      hasWeatherRow,
    };
  }, [width, height, insets, fontScale, hasWeatherRow, summaryHeight]);
}

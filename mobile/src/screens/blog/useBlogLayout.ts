import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Size } from '../../domain/map/plane';
import { useIsPro } from '../../hooks/useIsPro';
import { MAX_FONT_SCALE, MIN_TOUCH_TARGET } from '../../theme';

export const CARD_MARGIN = 12;
export const CARD_PADDING = 14;
const HEADER_HEIGHT = 86;
const MINI_MAP_SIZE = 78;
const MINI_MAP_SIZE_WITH_WEATHER = 96;

export interface BlogLayout {
  screen: Size;
  /** The area between the header and the card, which a photo is fitted to. */
  photoFrame: Size & { top: number };
  cardBottom: number;
  miniMapSize: number;
  hasWeatherRow: boolean;
}

/** Reserves one line for the caption. A longer one covers part of the frame and moves no photo. */
export function useBlogLayout({ width, height }: Size): BlogLayout {
  const insets = useSafeAreaInsets();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const hasWeatherRow = useIsPro();

  return useMemo(() => {
    const miniMapSize = hasWeatherRow ? MINI_MAP_SIZE_WITH_WEATHER : MINI_MAP_SIZE;
    const top = insets.top + HEADER_HEIGHT;
    const cardBottom = Math.max(insets.bottom, CARD_MARGIN);
    const cardHeight = CARD_PADDING + miniMapSize * Math.max(1, fontScale) + MIN_TOUCH_TARGET;
    const frameHeight = height - top - CARD_MARGIN - cardHeight - cardBottom;
    return {
      screen: { width, height },
      photoFrame: { top, width, height: frameHeight },
      cardBottom,
      miniMapSize,
      hasWeatherRow,
    };
  }, [width, height, insets, fontScale, hasWeatherRow]);
}

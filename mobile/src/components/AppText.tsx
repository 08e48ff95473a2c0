import type { ReactElement } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';

import {
  type ColorName,
  MAX_FONT_SCALE,
  MAX_HEADING_FONT_SCALES,
  type TextVariant,
  textVariants,
  useTheme,
} from '../theme';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
  'aria-live'?: 'polite' | 'assertive';
}

export function AppText({
  variant = 'body',
  color = 'textPrimary',
  align,
  style,
  'aria-live': liveRegion,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  const { lineHeight, ...fontStyle } = textVariants[variant];
  return (
    <Text
      maxFontSizeMultiplier={MAX_HEADING_FONT_SCALES[variant] ?? MAX_FONT_SCALE}
      // Unlike View, Text ignores aria-live.
      accessibilityLiveRegion={liveRegion}
      style={[
        { ...fontStyle, color: colors[color], textAlign: align },
        // iOS shrinks the text to 4 points when rounding leaves its frame below a fixed line height.
        !textProps.adjustsFontSizeToFit && { lineHeight },
        style,
      ]}
      {...textProps}
    />
  );
}

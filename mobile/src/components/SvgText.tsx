import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { type FontWeight, Text, type TextProps } from 'react-native-svg';

import { type FontFamily, fonts } from '../theme';

const FONT_WEIGHTS: Record<FontFamily, FontWeight> = {
  [fonts.regular]: '400',
  [fonts.mono]: '500',
  [fonts.semiBold]: '600',
  [fonts.bold]: '700',
};

/** On iOS, react-native-svg draws a font's regular style unless it gets the weight too. */
export function SvgText(props: TextProps & { fontFamily: FontFamily }): ReactElement {
  return <Text fontWeight={Platform.select({ ios: FONT_WEIGHTS[props.fontFamily] })} {...props} />;
}

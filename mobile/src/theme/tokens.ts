import type { TextStyle } from 'react-native';

import { fonts } from './fonts';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 18, xl: 24, xxl: 32 } as const;

export const radii = { thumbnail: 12, input: 16, card: 22, sheet: 30, pill: 999 } as const;

/** Values for the `boxShadow` style. */
export const shadows = {
  card: '0 2px 6px rgba(6, 12, 9, 0.06)',
  floating: '0 10px 30px rgba(6, 12, 9, 0.13)',
} as const;

export const durationsMs = { press: 120, tabIndicator: 280 } as const;

export const MIN_TOUCH_TARGET = 44;
export const ICON_STROKE_WIDTH = 1.9;
export const MAX_FONT_SCALE = 2;
/** For text that shares a row with other content, or lies over a map or a photo. */
export const MAX_COMPACT_FONT_SCALE = 1.4;

export const textVariants = {
  largeTitle: { fontFamily: fonts.bold, fontSize: 30, lineHeight: 36, letterSpacing: -0.9 },
  title: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 29, letterSpacing: -0.7 },
  figure: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 24, letterSpacing: -0.4 },
  heading: { fontFamily: fonts.semiBold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 20 },
  footnote: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18 },
  smallLabel: { fontFamily: fonts.semiBold, fontSize: 11, lineHeight: 14 },
  mono: { fontFamily: fonts.mono, fontSize: 12, lineHeight: 17, letterSpacing: -0.2 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textVariants;

/** Headings grow less than `MAX_FONT_SCALE`, so that their words still fit a line. */
export const MAX_HEADING_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  largeTitle: 1.4,
  title: 1.4,
  figure: 1.55,
  heading: 1.8,
};

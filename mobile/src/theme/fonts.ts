/**
 * Each name is both the font's PostScript name, which iOS looks up, and its file name, which
 * Android looks up. The weight is part of the family, so styles never set `fontWeight`.
 */
export const fonts = {
  regular: 'BricolageGrotesque-Regular',
  semiBold: 'BricolageGrotesque-SemiBold',
  bold: 'BricolageGrotesque-Bold',
  mono: 'JetBrainsMono-Medium',
} as const;

export type FontFamily = (typeof fonts)[keyof typeof fonts];

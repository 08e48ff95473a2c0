import { darkColors, lightColors } from './colors';

/** Paper is white in dark mode too. */
export const printColors = {
  paper: '#ffffff',
  text: lightColors.textPrimary,
  mutedText: lightColors.textMuted,
  accent: lightColors.accent,
  rule: lightColors.disabled,
  onPhoto: lightColors.onPhoto,
  /** Neutral, so that it tints neither a sepia nor a black-and-white photo. */
  scrim: '#000000',
} as const;

export const travelCardColors = {
  background: darkColors.water,
  text: darkColors.onPhoto,
  mutedText: darkColors.textSecondary,
  accent: darkColors.accent,
  rule: darkColors.border,
} as const;

/** Lifts a page off the screen's background. */
export const PAPER_SHADOW = '0 1px 2px rgba(6, 12, 9, 0.12), 0 4px 12px rgba(6, 12, 9, 0.1)';

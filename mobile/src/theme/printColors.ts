import type { PhotoStyle } from '../domain/records';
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

export interface MapPalette {
  water: string;
  land: string;
  visitedLand: string;
  coastline: string;
  accent: string;
}

/** A photo style's color matrix would give water and land the same shade. */
export const mapPalettes: Record<PhotoStyle, MapPalette> = {
  normal: lightColors,
  bw: {
    water: '#d4d4d4',
    land: '#e6e6e6',
    visitedLand: '#f6f6f6',
    coastline: '#b0b0b0',
    accent: '#222222',
  },
  sepia: {
    water: '#e2d3b3',
    land: '#efe4cb',
    visitedLand: '#faf2df',
    coastline: '#c2ad86',
    accent: '#6b4a26',
  },
};

export const travelCardColors = {
  background: darkColors.water,
  text: darkColors.onPhoto,
  mutedText: darkColors.textSecondary,
  accent: darkColors.accent,
  rule: darkColors.border,
} as const;

/** Lifts a page off the screen's background. */
export const PAPER_SHADOW = '0 1px 2px rgba(6, 12, 9, 0.12), 0 4px 12px rgba(6, 12, 9, 0.1)';

import type { Colors } from './colors';

export interface MetalPalette {
  gradient: readonly [highlight: string, middle: string, shadow: string];
  engraving: string;
  bezel: string;
}

/** The colors of the picture on a medal. */
export interface FacePalette {
  sky: readonly [top: string, horizon: string];
  light: string;
  accent: string;
  dark: string;
}

/** A medal stands in for an object, so the earned palettes ignore dark mode. */
export const goldPalette: MetalPalette = {
  gradient: ['#fbe7a1', '#e5b94e', '#b9801c'],
  engraving: '#a06c14',
  bezel: '#fffaea',
};

export const facePalettes = {
  sunset: { sky: ['#d9503f', '#f9b25f'], light: '#fff5df', accent: '#a93a38', dark: '#4f1d2c' },
  daylight: { sky: ['#2571c4', '#7cc6ee'], light: '#fffaf0', accent: '#e4683f', dark: '#153a63' },
  twilight: { sky: ['#4a3a9c', '#ee8f9b'], light: '#fff1e2', accent: '#f6b94d', dark: '#2a1c52' },
  night: { sky: ['#101f4d', '#3f6fb5'], light: '#fff3cf', accent: '#f2b443', dark: '#0a1330' },
  lagoon: { sky: ['#0c7f8c', '#79d6c3'], light: '#fffbe9', accent: '#f4ad42', dark: '#0a3f4a' },
  forest: { sky: ['#2f8fc9', '#a5dcdf'], light: '#ffffff', accent: '#2c8a62', dark: '#14473a' },
  rose: { sky: ['#c2417a', '#fbb4a0'], light: '#fff3ec', accent: '#8f2c5f', dark: '#4a1438' },
  amber: { sky: ['#e58a1f', '#fbdc86'], light: '#fffaea', accent: '#b4561f', dark: '#572a14' },
  jade: { sky: ['#1f8a5b', '#c4e58f'], light: '#fffde8', accent: '#f2b443', dark: '#0f3b2a' },
  ice: { sky: ['#1b3f7a', '#5fb0d8'], light: '#ffffff', accent: '#b3e3f3', dark: '#12305a' },
} as const satisfies Record<string, FacePalette>;

export type FacePaletteName = keyof typeof facePalettes;

export function getLockedMetalPalette(colors: Colors): MetalPalette {
  return {
    gradient: [colors.border, colors.border, colors.border],
    engraving: colors.disabled,
    bezel: colors.surfaceMuted,
  };
}

export const lockedFacePalettes = {
  light: { sky: ['#bcc5c0', '#d3dad6'], light: '#f8faf9', accent: '#a3ada8', dark: '#8f9994' },
  dark: { sky: ['#30383c', '#414b4f'], light: '#7f898c', accent: '#596366', dark: '#22282b' },
} as const satisfies Record<string, FacePalette>;

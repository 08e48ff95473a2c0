export const lightColors = {
  background: '#eef2f0',
  surface: '#ffffff',
  surfaceMuted: '#f3f6f4',
  border: '#e2e8e5',
  textPrimary: '#18211d',
  textSecondary: '#4c5751',
  textMuted: '#636d68',
  disabled: '#b3bcb7',
  accent: '#08805a',
  onAccent: '#ffffff',
  accentText: '#086b4b',
  accentSurface: '#dff0e7',
  warningText: '#8a5a00',
  warningSurface: '#fcf1d8',
  dangerText: '#b3261e',
  dangerSurface: '#fdeceb',
  water: '#cfe2e8',
  land: '#f1f4ee',
  visitedLand: '#cfe8d5',
  coastline: '#b4c6c0',
  /** Text and outlines drawn over a photo. */
  onPhoto: '#ffffff',
  /** Darkens a photo under text. */
  scrim: '#060c09',
  /** Dims the screen behind a dialog. */
  backdrop: 'rgba(6, 12, 9, 0.5)',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  background: '#14171a',
  surface: '#1c2124',
  surfaceMuted: '#252c2f',
  border: '#2e363a',
  textPrimary: '#eef1f0',
  textSecondary: '#b4bcb8',
  textMuted: '#929b96',
  disabled: '#4d5659',
  accent: '#3fc592',
  onAccent: '#0b1f17',
  accentText: '#5fd4a6',
  accentSurface: '#173529',
  warningText: '#f2c261',
  warningSurface: '#3a2f14',
  dangerText: '#ff8a80',
  dangerSurface: '#3d1f1d',
  water: '#10181c',
  land: '#2a3431',
  visitedLand: '#21483a',
  coastline: '#3c4c47',
  onPhoto: '#ffffff',
  scrim: '#060c09',
  backdrop: 'rgba(0, 0, 0, 0.65)',
};

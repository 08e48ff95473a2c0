import type { ColorName } from '../theme';

export const TONE_COLORS = {
  primary: { background: 'accent', foreground: 'onAccent' },
  accent: { background: 'accentSurface', foreground: 'accentText' },
  neutral: { background: 'surface', foreground: 'textPrimary' },
  warning: { background: 'warningSurface', foreground: 'warningText' },
  danger: { background: 'dangerSurface', foreground: 'dangerText' },
} as const satisfies Record<string, { background: ColorName; foreground: ColorName }>;

export type Tone = keyof typeof TONE_COLORS;

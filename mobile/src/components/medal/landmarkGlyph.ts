import type { FacePaletteName } from '../../theme/medalColors';

export type GlyphLayer = [color: 'light' | 'accent' | 'dark', ...paths: string[]];

export interface LandmarkGlyph {
  palette: FacePaletteName;
  /** Light strokes behind the layers, such as cables and spokes. */
  lines?: string;
  /** From back to front. */
  layers: GlyphLayer[];
}

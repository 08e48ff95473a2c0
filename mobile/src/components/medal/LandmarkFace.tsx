import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import type { LandmarkKind } from '../../domain/places/landmarkIndex';
import { useTheme } from '../../theme';
import { facePalettes, lockedFacePalettes } from '../../theme/medalColors';
import { BUILT_GLYPHS } from './builtGlyphs';
import { FaceScene } from './FaceScene';
import type { LandmarkGlyph } from './landmarkGlyph';
import { NATURAL_GLYPHS } from './naturalGlyphs';

const GLYPHS: Record<LandmarkKind, LandmarkGlyph> = { ...BUILT_GLYPHS, ...NATURAL_GLYPHS };
const STAR_PATH = 'M32 52l1 2.4 2.6.2-2 1.7.6 2.5-2.2-1.3-2.2 1.3.6-2.5-2-1.7 2.6-.2Z';

interface LandmarkFaceProps {
  kind: LandmarkKind;
  size: number;
  isLocked: boolean;
}

export function LandmarkFace({ kind, size, isLocked }: LandmarkFaceProps): ReactElement {
  const { scheme } = useTheme();
  const glyph = GLYPHS[kind];
  const palette = isLocked ? lockedFacePalettes[scheme] : facePalettes[glyph.palette];
  return (
    <FaceScene size={size} palette={palette}>
      {glyph.lines !== undefined && (
        <Path
          d={glyph.lines}
          fill="none"
          stroke={palette.light}
          strokeWidth={1.4}
          strokeLinecap="round"
        />
      )}
      {glyph.layers.map(([color, ...paths], index) => (
        <Path key={index} d={paths.join('')} fill={palette[color]} />
      ))}
      <Path d={STAR_PATH} fill={palette.light} />
    </FaceScene>
  );
}

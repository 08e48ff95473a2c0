import { type ReactElement, type ReactNode, useId } from 'react';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import type { FacePalette } from '../../theme/medalColors';
import { FACE_SIZE, HORIZON_Y } from './pathShapes';

interface FaceSceneProps {
  size: number;
  palette: FacePalette;
  children: ReactNode;
}

/** Draws `children` on a sky and a dark ground. */
export function FaceScene({ size, palette, children }: FaceSceneProps): ReactElement {
  const gradientId = useId();
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${FACE_SIZE} ${FACE_SIZE}`}>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={palette.sky[0]} />
          <Stop offset="1" stopColor={palette.sky[1]} />
        </LinearGradient>
      </Defs>
      <Rect width={FACE_SIZE} height={FACE_SIZE} fill={palette.dark} />
      {/* The sky ends above the horizon, so that no seam shows under a dark shape. */}
      <Rect width={FACE_SIZE} height={HORIZON_Y - 0.6} fill={`url(#${gradientId})`} />
      {children}
    </Svg>
  );
}

import type { ReactElement } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { type ColorScheme, themes } from '../../theme';

export const PREVIEW_SIZE = { width: 100, height: 176 };

const ROUTE_POINTS = [
  { cx: 26, cy: 72 },
  { cx: 48, cy: 50 },
  { cx: 74, cy: 64 },
];
const ROW_TOPS = [102, 126];

/** A miniature of the app in `scheme`. It fills its parent. */
export function SchemePreview({ scheme }: { scheme: ColorScheme }): ReactElement {
  const { colors } = themes[scheme];
  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${PREVIEW_SIZE.width} ${PREVIEW_SIZE.height}`}>
      <Rect {...PREVIEW_SIZE} fill={colors.background} />
      <Rect x={9} y={15} width={32} height={7} rx={3.5} fill={colors.textPrimary} />
      <Circle cx={46} cy={19.8} r={2.2} fill={colors.accent} />
      <Rect x={8} y={31} width={84} height={65} rx={9} fill={colors.water} />
      <Path
        d="M15 70c-1-12 11-12 15-21s16-12 25-7 25 3 29 15-2 22-15 22-16 9-30 8-23-6-24-17z"
        fill={colors.visitedLand}
        stroke={colors.coastline}
        strokeWidth={0.8}
      />
      <Path
        d={`M${ROUTE_POINTS.map(({ cx, cy }) => `${cx} ${cy}`).join('L')}`}
        fill="none"
        stroke={colors.accent}
        strokeWidth={2}
      />
      {ROUTE_POINTS.map(point => (
        <Circle
          key={point.cx}
          {...point}
          r={4}
          fill={colors.accent}
          stroke={colors.surface}
          strokeWidth={1.6}
        />
      ))}
      {ROW_TOPS.map(top => (
        <G key={top} transform={`translate(8 ${top})`}>
          <Rect width={84} height={20} rx={7} fill={colors.surface} />
          <Rect x={5} y={5} width={10} height={10} rx={3.5} fill={colors.accentSurface} />
          <Rect x={20} y={8} width={44} height={4} rx={2} fill={colors.disabled} />
        </G>
      ))}
      <Rect x={22} y={154} width={56} height={14} rx={7} fill={colors.surface} />
      <Rect x={24} y={156} width={20} height={10} rx={5} fill={colors.accent} />
    </Svg>
  );
}

import { range } from 'es-toolkit';
import { type ReactElement, type ReactNode, useId } from 'react';
import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { drawingColors as colors } from '../theme/drawingColors';

interface SceneProps {
  skyColors: readonly [string, string];
  children: ReactNode;
}

/** A 100 by 100 canvas that is cropped to fill its parent, like a photo. */
function Scene({ skyColors, children }: SceneProps): ReactElement {
  const skyId = useId();
  return (
    <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="xMidYMid slice">
      <Defs>
        <LinearGradient id={skyId} x1="0" y1="0" x2="0" y2="0.8">
          <Stop offset={0} stopColor={skyColors[0]} />
          <Stop offset={1} stopColor={skyColors[1]} />
        </LinearGradient>
      </Defs>
      <Rect width={100} height={100} fill={`url(#${skyId})`} />
      {children}
    </Svg>
  );
}

interface ArcadeProps {
  x: number;
  baseY: number;
  archCount: number;
  pitch: number;
  height: number;
  fill: string;
}

function Arcade({ x, baseY, archCount, pitch, height, fill }: ArcadeProps): ReactElement {
  const radius = pitch * 0.29;
  const pierHeight = height - radius;
  const arches = range(archCount).map(
    index =>
      `M${x + index * pitch} ${baseY}v${-pierHeight}a1 1 0 0 1 ${2 * radius} 0v${pierHeight}z`,
  );
  return <Path d={arches.join('')} fill={fill} />;
}

export function RomeDrawing(): ReactElement {
  const arcade = { x: 13, pitch: 8.7, height: 10, fill: colors.terracotta };
  return (
    <Scene skyColors={colors.eveningSky}>
      <Circle cx={78} cy={30} r={11} fill={colors.sun} />
      <Path d="M10 84V32q22-9 46-7l5 9h4l4 10q12 1 21 6v34z" fill={colors.sandstone} />
      <Path d="M69 44q12 1 21 6v34H69z" fill={colors.terracotta} opacity={0.2} />
      <Path d="M10 41.5h57M10 55.5h80M10 70h80" stroke={colors.marble} strokeWidth={1.4} />
      <Path d="M16 35h40" stroke={colors.terracotta} strokeWidth={3.5} strokeDasharray="2.5 6.2" />
      <Arcade {...arcade} baseY={54} archCount={6} />
      <Arcade {...arcade} baseY={68.5} archCount={9} />
      <Arcade {...arcade} baseY={83} archCount={9} />
      <Path d="M0 83h100v17H0z" fill={colors.grass} />
      <Path d="M44 83h12l18 17H26z" fill={colors.marble} />
      <Path d="M2 90q-2-20 4-38 6 18 4 38zM89 92q-2-18 4-32 6 14 4 32z" fill={colors.cypress} />
    </Scene>
  );
}

export function PisaDrawing(): ReactElement {
  return (
    <Scene skyColors={colors.daySky}>
      <Path
        d="M8 30a6 6 0 0 1 8-6 8 8 0 0 1 15 1 4 4 0 0 1 4 5zM74 52a5 5 0 0 1 7-5 6 6 0 0 1 12 5z"
        fill={colors.marble}
      />
      <Path d="M8 62a9 11 0 0 1 18 0z" fill={colors.terracotta} />
      <Path d="M0 86V68h8v-6h18v6h8v18z" fill={colors.marble} />
      <Arcade x={2} baseY={82} archCount={5} pitch={6.3} height={9} fill={colors.marbleShade} />
      <G transform="rotate(6 54 88)">
        <Path d="M42 90V22h4V12h16v10h4v68z" fill={colors.marble} />
        <Arcade
          x={47.7}
          baseY={20.5}
          archCount={3}
          pitch={4.8}
          height={6}
          fill={colors.marbleShade}
        />
        {range(31, 90, 9).map(baseY => (
          <G key={baseY}>
            <Rect x={41} y={baseY - 9} width={26} height={1.2} fill={colors.sandstone} />
            <Arcade
              x={43.4}
              baseY={baseY}
              archCount={5}
              pitch={4.6}
              height={6.5}
              fill={colors.marbleShade}
            />
          </G>
        ))}
      </G>
      <Path d="M0 85q50-3 100 1v14H0z" fill={colors.grass} />
      <Path d="M78 87q-2-14 3-26 5 12 3 26zM87 88q-2-11 3-20 5 9 3 20z" fill={colors.cypress} />
    </Scene>
  );
}

export function VeniceDrawing(): ReactElement {
  return (
    <Scene skyColors={colors.dawnSky}>
      <Circle cx={34} cy={40} r={10} fill={colors.sun} />
      <Path d="M13 70V32h9v38zM0 70V56h13v14zM84 70V54h16v16z" fill={colors.terracotta} />
      <Path d="M13 26l4.5-13L22 26z" fill={colors.cypress} />
      <Path d="M22 70V58h20v12z" fill={colors.sandstone} />
      <Path d="M46 43a15 17 0 0 1 30 0z" fill={colors.marbleShade} />
      <Path
        d="M12.5 26h10v6h-10zM38 70V54h7V43h32v11h7v16zM58.5 27v-6l2.5-5 2.5 5v6z"
        fill={colors.marble}
      />
      <Arcade x={47.5} baseY={52} archCount={5} pitch={5.9} height={6} fill={colors.marbleShade} />
      <Arcade x={41.5} baseY={70} archCount={5} pitch={8.5} height={11} fill={colors.marbleShade} />
      <Path d="M0 70h100v30H0z" fill={colors.lagoon} />
      <Path
        d="M44 74h34M56 78h26M8 75h14M70 92h18"
        stroke={colors.marble}
        strokeLinecap="round"
        opacity={0.5}
      />
      <Path
        d="M12 79q8 9 26 8t24-9q-2 14-24 14T12 79zM47 87l1-10h3l1 9z"
        fill={colors.silhouette}
      />
      <Circle cx={49.5} cy={74.6} r={1.9} fill={colors.silhouette} />
      <Path d="M48 78l13 18" stroke={colors.silhouette} strokeWidth={0.8} />
    </Scene>
  );
}

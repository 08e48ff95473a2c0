import { range, round } from 'es-toolkit';
import { memo, type ReactElement, useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import type { AwardKind } from '../../domain/records';
import { useTheme } from '../../theme';
import { getLockedMetalPalette, goldPalette } from '../../theme/medalColors';

const CENTER = 50;
const BEAD_RADIUS = 39.6;
const BEAD_SPACING = (2 * Math.PI * BEAD_RADIUS) / 60;

/** The diameter of the picture, relative to the medal's. */
export const FACE_RATIO = 0.68;

function formatPolarPoint(turns: number, radius: number): string {
  const angle = turns * 2 * Math.PI;
  return `${round(CENTER + radius * Math.sin(angle), 2)} ${round(CENTER - radius * Math.cos(angle), 2)}`;
}

/** Each lobe is a curve between two notches, pulled outward to `controlRadius`. */
function drawRosette(lobeCount: number, notchRadius: number, controlRadius: number): string {
  const lobes = range(lobeCount).map(index => {
    const control = formatPolarPoint(index / lobeCount, controlRadius);
    return `Q${control} ${formatPolarPoint((index + 0.5) / lobeCount, notchRadius)}`;
  });
  return `M${formatPolarPoint(-0.5 / lobeCount, notchRadius)}${lobes.join('')}Z`;
}

const RIM_PATHS: Record<AwardKind, string> = {
  country: drawRosette(24, 44.5, 54.5),
  city: drawRosette(10, 49.5, 44.5),
  landmark: drawRosette(12, 43.5, 56.5),
};

interface MedalRimProps {
  kind: AwardKind;
  size: number;
  isLocked: boolean;
}

export const MedalRim = memo(function MedalRim({
  kind,
  size,
  isLocked,
}: MedalRimProps): ReactElement {
  const { colors } = useTheme();
  const gradientId = useId();
  const metal = isLocked ? getLockedMetalPalette(colors) : goldPalette;
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" style={StyleSheet.absoluteFill}>
      <Defs>
        <LinearGradient id={gradientId} x1="0.15" y1="0" x2="0.85" y2="1">
          {metal.gradient.map((color, index) => (
            <Stop key={index} offset={index / 2} stopColor={color} />
          ))}
        </LinearGradient>
      </Defs>
      <Path
        d={RIM_PATHS[kind]}
        fill={`url(#${gradientId})`}
        stroke={metal.engraving}
        strokeOpacity={0.4}
        strokeWidth={0.8}
        strokeLinejoin="round"
      />
      <Circle
        cx={CENTER}
        cy={CENTER}
        r={BEAD_RADIUS}
        fill="none"
        stroke={metal.bezel}
        strokeWidth={1.4}
        strokeLinecap="round"
        strokeDasharray={[0.1, BEAD_SPACING - 0.1]}
      />
      <Circle
        cx={CENTER}
        cy={CENTER}
        r={36.4}
        fill={metal.bezel}
        stroke={metal.engraving}
        strokeOpacity={0.5}
        strokeWidth={0.8}
      />
    </Svg>
  );
});

import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import type { BaseMapMarker } from '../../components/map/baseMapMarker';
import { SvgText } from '../../components/SvgText';
import { formatCount } from '../../domain/format';
import type { MarkerGroup } from '../../domain/map/markerGroups';
import type { Pin } from '../../domain/records';
import { fonts, useTheme } from '../../theme';

/** The tip of the pin is at the middle of the bottom edge. */
export const PIN_SIZE = 44;
const PIN_PATH = 'M22 42.5C17 36 9 29 9 20a13 13 0 0 1 26 0c0 9-8 16-13 22.5Z';
const PIN_SHAPE = { left: -14, top: -38, right: 14, bottom: 0 };

export function PinMarker({ pinCount = 1 }: { pinCount?: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width={PIN_SIZE} height={PIN_SIZE}>
      <Path
        d={PIN_PATH}
        fill={colors.accent}
        stroke={colors.onPhoto}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      {pinCount === 1 ? (
        <Circle cx={22} cy={20} r={4.5} fill={colors.onAccent} />
      ) : (
        <SvgText
          x={22}
          y={24.5}
          textAnchor="middle"
          fontFamily={fonts.bold}
          fontSize={12}
          fill={colors.onAccent}>
          {pinCount}
        </SvgText>
      )}
    </Svg>
  );
}

export function createPinMarker(
  { anchor, items }: MarkerGroup<Pin>,
  onPress?: () => void,
): BaseMapMarker {
  const isSingle = items.length === 1;
  return {
    id: anchor.id,
    coordinates: anchor,
    element: <PinMarker pinCount={items.length} />,
    offset: [0, -PIN_SIZE / 2],
    shapes: [PIN_SHAPE],
    label: isSingle ? anchor.name : undefined,
    accessibilityLabel: isSingle ? `Pin, ${anchor.name}` : formatCount(items.length, 'pin'),
    onPress,
  };
}

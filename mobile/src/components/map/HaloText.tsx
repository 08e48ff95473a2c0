import type { ReactElement } from 'react';
import { Text } from 'react-native-svg';

import type { Label } from '../../domain/map/labelLayout';
import { type FontFamily, useTheme } from '../../theme';

interface HaloTextProps {
  label: Label;
  color: string;
  fontFamily: FontFamily;
}

/** SVG text with an outline. It is drawn twice, because phones do not support `paint-order`. */
export function HaloText({ label, color, fontFamily }: HaloTextProps): ReactElement {
  const { colors, scheme } = useTheme();
  const { x, y, fontSize, textAnchor, text } = label;
  const textProps = { x, y, fontSize, textAnchor, fontFamily };
  const haloColor = scheme === 'dark' ? colors.water : colors.land;
  return (
    <>
      <Text
        {...textProps}
        fill="none"
        stroke={haloColor}
        strokeOpacity={0.85}
        strokeWidth={fontSize / 4}
        strokeLinejoin="round">
        {text}
      </Text>
      <Text {...textProps} fill={color}>
        {text}
      </Text>
    </>
  );
}

import type { ReactElement } from 'react';

import type { Label } from '../../domain/map/labelLayout';
import { type FontFamily, useTheme } from '../../theme';
import { SvgText } from '../SvgText';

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
      <SvgText
        {...textProps}
        fill="none"
        stroke={haloColor}
        strokeOpacity={0.85}
        strokeWidth={fontSize / 4}
        strokeLinejoin="round">
        {text}
      </SvgText>
      <SvgText {...textProps} fill={color}>
        {text}
      </SvgText>
    </>
  );
}

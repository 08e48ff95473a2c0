import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { type ColorName, ICON_STROKE_WIDTH, useTheme } from '../theme';

/** Import each one from `lucide-react-native/icons/<name>`: the barrel adds 1.6 MB to the app. */
export type IconGlyph = LucideIcon;

interface IconProps {
  glyph: IconGlyph;
  size?: number;
  color?: ColorName;
}

export function Icon({ glyph: Glyph, size = 20, color = 'textPrimary' }: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} strokeWidth={ICON_STROKE_WIDTH} />
    </View>
  );
}

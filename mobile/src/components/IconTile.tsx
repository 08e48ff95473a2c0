import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../theme';
import { Icon, type IconGlyph } from './Icon';
import { type Tone, TONE_COLORS } from './tones';

interface IconTileProps {
  icon: IconGlyph;
  size?: number;
  tone?: Tone;
}

export function IconTile({ icon, size = 36, tone = 'accent' }: IconTileProps): ReactElement {
  const { colors } = useTheme();
  const { background, foreground } = TONE_COLORS[tone];
  const frame = { width: size, height: size, borderRadius: size / 3 };
  return (
    <View style={[styles.tile, frame, { backgroundColor: colors[background] }]}>
      <Icon glyph={icon} size={Math.round(9 + size / 4)} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});

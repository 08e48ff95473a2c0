import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { MAX_COMPACT_FONT_SCALE, radii, spacing, useTheme } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconGlyph } from './Icon';
import { type Tone, TONE_COLORS } from './tones';

interface ChipProps {
  label: string;
  icon?: IconGlyph;
  tone?: Tone;
  style?: StyleProp<ViewStyle>;
}

export function Chip({ label, icon, tone = 'accent', style }: ChipProps): ReactElement {
  const { colors } = useTheme();
  const { background, foreground } = TONE_COLORS[tone];
  return (
    <View style={[styles.chip, { backgroundColor: colors[background] }, style]}>
      {icon && <Icon glyph={icon} size={15} color={foreground} />}
      <AppText
        variant="label"
        color={foreground}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, useTheme } from '../theme';
import { AppText } from './AppText';
import { type Tone, TONE_COLORS } from './tones';

interface NumberBadgeProps {
  value: number;
  tone?: Tone;
}

export function NumberBadge({ value, tone = 'accent' }: NumberBadgeProps): ReactElement {
  const { colors } = useTheme();
  const { background, foreground } = TONE_COLORS[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      <AppText variant="label" color={foreground} maxFontSizeMultiplier={1.3}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 28,
    minHeight: 28,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: radii.pill,
  },
});
